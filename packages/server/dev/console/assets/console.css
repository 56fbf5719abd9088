/* The dev console's styles, in the app's colours. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f2f2f7, #1c1c1e);
  --card: light-dark(#ffffff, #2c2c2e);
  --text: light-dark(#1c1c1c, #ffffff);
  --secondary-text: light-dark(#6a6a6a, #a6a6ad);
  --border: light-dark(#e5e5e5, #3f3f43);
  --accent: light-dark(#0761e0, #5aa7ff);
  --accent-background: light-dark(#eaf2ff, #16304f);
  --button: light-dark(#0761e0, #0b6bf0);
  --timeline: light-dark(#bedbff, #2b4c73);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1440px;
  margin: auto;
  padding: 24px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 20px;
}
h1 {
  color: var(--accent);
  font-size: 28px;
  letter-spacing: -0.02em;
}
h1 span {
  color: var(--secondary-text);
  font-weight: 400;
}
h2 {
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
main {
  display: grid;
  grid-template-columns: 360px 1fr 320px;
  gap: 16px;
  align-items: start;
}
@media (width < 1100px) {
  main {
    grid-template-columns: 1fr;
  }
}
.column {
  display: grid;
  gap: 16px;
}
section,
.stack,
.ride {
  display: grid;
  gap: 12px;
}
.stack:not(:has(*)) {
  display: none;
}
section {
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
}
.hint {
  color: var(--secondary-text);
  font-size: 13px;
}
.empty {
  padding: 24px 12px;
  color: var(--secondary-text);
  text-align: center;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
time {
  flex: none;
}

button,
select,
input {
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 13px;
  font-weight: 500;
}
button {
  flex: none;
  cursor: pointer;
}
button:hover:enabled {
  border-color: var(--accent);
}
button:active:enabled {
  opacity: 0.7;
}
button:disabled {
  cursor: default;
  opacity: 0.4;
}
button.primary {
  border-color: var(--button);
  background: var(--button);
  color: #ffffff;
  font-weight: 600;
}
button.copy {
  width: 100%;
  margin-bottom: 4px;
  border-color: transparent;
  background: var(--background);
  font-size: 15px;
  font-weight: 600;
  text-align: left;
}
button.copy::after {
  content: 'Copy';
  float: right;
  color: var(--accent);
  font-size: 13px;
  line-height: 21px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.steps {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.steps button {
  padding: 0;
}
.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--background);
}
.segments button {
  border-color: transparent;
  background: none;
}
.segments [aria-current] {
  background: var(--card);
  color: var(--accent);
  font-weight: 600;
  box-shadow: 0 1px 3px #0002;
}
form {
  display: grid;
  grid-template-columns: 1fr 72px;
  gap: 12px 8px;
}
label {
  display: grid;
  gap: 4px;
  font-size: 13px;
}
input {
  width: 100%;
}
.wide {
  grid-column: 1 / -1;
}

.badge {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--background);
  font-size: 13px;
  font-weight: 600;
}
.accent {
  background: var(--accent-background);
  color: var(--accent);
}
.success {
  background: light-dark(#e6f5e9, #15341d);
  color: light-dark(#157a27, #4adb6e);
}
.warning,
.fault {
  background: light-dark(#fff3dc, #3d2f12);
  color: light-dark(#8a5300, #ffc65c);
}
.error {
  background: light-dark(#fdecea, #44201d);
  color: light-dark(#c8231a, #ff7b72);
}
.fault {
  padding: 8px 8px 8px 12px;
  border-radius: 12px;
  font-size: 13px;
}
.clock {
  font-size: 32px;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.ride {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
}
.plate {
  margin-left: auto;
  padding: 1px 8px;
  border: 1.5px solid var(--text);
  border-left: 10px solid var(--button);
  border-radius: 5px;
  font-size: 13px;
  font-weight: 700;
}
.stops {
  display: grid;
  gap: 8px;
  padding: 0;
  background: linear-gradient(var(--timeline) 0 0) 5px center / 2px 50%
    no-repeat;
  font-size: 16px;
  font-weight: 600;
}
.stops li {
  display: flex;
  align-items: center;
  gap: 10px;
}
.stops li::before {
  content: '';
  flex: none;
  width: 12px;
  height: 12px;
  border: 3px solid var(--accent);
  border-radius: 50%;
  background: var(--card);
  box-sizing: border-box;
}
.stops time {
  margin-left: auto;
  font-weight: 500;
}

.mail + .mail {
  border-top: 1px solid var(--border);
}
.mail summary {
  display: grid;
  gap: 2px;
  padding: 10px 0;
  cursor: pointer;
}
.mail summary:hover strong {
  color: var(--accent);
}
.mail iframe {
  width: 100%;
  height: 420px;
  margin-bottom: 8px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #ffffff;
}
#notice {
  position: fixed;
  bottom: 24px;
  left: 50%;
  padding: 12px 20px;
  border-radius: 14px;
  background: var(--text);
  color: var(--card);
  translate: -50%;
}
