/* Shared look of the pages around the app: preview controls, gallery index. */

:root {
  color-scheme: light dark;
  --page: light-dark(#e7e8ed, #0e0e10);
  --card: light-dark(#ffffff, #1c1c1e);
  --fill: light-dark(#f2f2f7, #2c2c2e);
  --selected: light-dark(#ffffff, #48484d);
  --text: light-dark(#1c1c1c, #ffffff);
  --secondary-text: light-dark(#626266, #a6a6ad);
  --accent: light-dark(#0761e0, #5aa7ff);
  --accent-fill: light-dark(#eaf2ff, #16304f);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    500 14px/20px 'Inter Variable',
    sans-serif;
}

h1 {
  margin: 0;
  font-size: 22px;
  line-height: 28px;
}

h2 {
  margin: 0;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

p {
  margin: 0;
  color: var(--secondary-text);
}

strong {
  font-weight: 600;
}

a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

button {
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--accent-fill);
  color: var(--accent);
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}

button:disabled {
  background: var(--fill);
  color: var(--secondary-text);
  cursor: default;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--fill);
}

.segments button {
  padding: 4px 10px;
  border-radius: 8px;
  background: none;
  color: var(--secondary-text);
  white-space: nowrap;
}

.segments button[aria-pressed='true'] {
  background: var(--selected);
  color: var(--text);
  box-shadow: 0 1px 3px #0002;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: clamp(670px, 100vh - 50px, 844px);
  border: 9px solid light-dark(#17171a, #39393e);
  border-radius: 55px;
  background: var(--card);
  box-shadow: 0 20px 50px #0003;
}

.phone-frame.small {
  width: 320px;
  height: 568px;
  border-radius: 16px;
}
