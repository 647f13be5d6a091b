#container {
  position: absolute;
  inset: 0;
  overflow: auto;
}

.pdfViewer .page {
  box-shadow: 0 1px 4px rgb(15 23 42 / 25%);
}

#page-indicator {
  position: fixed;
  top: 12px;
  right: 12px;
  padding: 4px 12px;
  border-radius: 999px;
  background: rgb(15 23 42 / 75%);
  color: #ffffff;
  font-size: 0.75rem;
  font-weight: 600;
  pointer-events: none;
}

.panel {
  position: fixed;
  top: 15%;
  right: 24px;
  left: 24px;
}

#loading {
  top: 40%;
  right: 25%;
  left: 25%;
  text-align: center;
}
