@import 'theme.css';

.column {
  display: grid;
  gap: 16px;
  max-width: 480px;
  margin: 0 auto;
  padding: 16px;
}

.masthead {
  padding: 8px 4px 48px;
  border-radius: 0 0 32px 32px;
  background: linear-gradient(135deg, #0b4d64, #002873);
  color: #ffffff;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  font-size: 1.125rem;
  font-weight: 700;
  text-decoration: none;
}

.mark {
  width: 44px;
  border-radius: 14px;
  background: rgb(255 255 255 / 14%);
  color: var(--accent);
  font:
    700 26px/44px Georgia,
    serif;
  text-align: center;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

strong {
  font-weight: 600;
}

main.column {
  margin-top: -56px;
}

footer {
  text-align: center;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.row > :last-child {
  flex-shrink: 0;
}

.tag {
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--surface-variant);
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
}

.tag.accent {
  background: var(--accent-container);
  color: var(--on-accent-container);
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}

th,
td {
  padding: 10px 0;
  font-weight: 400;
  text-align: left;
}

thead th {
  padding-top: 0;
  color: var(--text-secondary);
  font-weight: 600;
}

tbody tr {
  border-top: 1px solid var(--border);
}

tr > :not(:first-child) {
  padding-left: 12px;
  text-align: right;
  white-space: nowrap;
}

tr > :last-child {
  color: var(--on-accent-container);
  font-weight: 700;
}
