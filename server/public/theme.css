/* The app's design tokens and controls, shared by the web pages and the PDF viewer. */
@import 'inter/index.css';

:root {
  color-scheme: light dark;
  --primary: #0b4d64;
  --on-primary: #ffffff;
  --primary-container: #e3f0f5;
  --accent: #f59e0b;
  --on-accent: #0f172a;
  --accent-container: #fef3c7;
  --on-accent-container: #92400e;
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-variant: #f1f5f9;
  --border: #e2e8f0;
  --text: #0f172a;
  --text-secondary: #5b6b82;
  --error: #b91c1c;
  --error-container: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #6cc4e4;
    --on-primary: #06222d;
    --primary-container: #16323f;
    --accent-container: #3d2a0b;
    --on-accent-container: #fcd34d;
    --background: #0f0f1a;
    --surface: #1e1e2e;
    --surface-variant: #2a2a3c;
    --border: #3a3a4c;
    --text: #e2e8f0;
    --text-secondary: #a3b0c2;
    --error: #fca5a5;
    --error-container: #4c1519;
  }
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.47 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p {
  margin: 0;
}

h2 {
  font-size: 1.125rem;
  letter-spacing: -0.01em;
}

a {
  color: var(--primary);
}

label {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

label input {
  min-width: 0;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface-variant);
  color: inherit;
  font-family: inherit;
  font-size: 1rem;
}

.card {
  display: grid;
  gap: 16px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(15 23 42 / 8%);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 48px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.65;
}

.button.accent {
  background: var(--accent);
  color: var(--on-accent);
}

.button.destructive {
  border: 1px solid var(--error);
  background: none;
  color: var(--error);
}

.button.outline {
  border: 1px solid var(--primary);
  background: none;
  color: var(--primary);
}

.secondary {
  color: var(--text-secondary);
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 0.875rem;
}

.notice.error {
  background: var(--error-container);
  color: var(--error);
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  margin: 6px 0;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--border);
}

progress::-webkit-progress-value {
  background: var(--primary);
}

progress::-moz-progress-bar {
  background: var(--primary);
}
