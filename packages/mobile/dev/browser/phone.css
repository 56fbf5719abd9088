/* Makes a browser page look and measure like a phone's screen. */

:root {
  /* Matches the page around the frame, which otherwise gets a white canvas. */
  color-scheme: light dark;
  --inset-top: 50px;
  --inset-bottom: 30px;
  --status-bar-padding: 4px 28px 0 46px;
  --status-bar-font-size: 16px;
}

/* A small phone has a low status bar and no home bar. */
@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-bar-padding: 0 8px;
    --status-bar-font-size: 12px;
  }

  .home-bar {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

/* Text and TextInput. On a phone they shrink only when their style says so,
   and then also below the width of their longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 10000;
  color: #fff;
  /* Dark on a light screen and light on a dark one. */
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: var(--status-bar-padding);
  font-size: var(--status-bar-font-size);
  font-weight: 600;
}

/* Generated content, so that a test's text query never finds the clock. */
.status-bar::before {
  content: attr(data-time);
}

.status-bar span {
  display: flex;
  align-items: center;
  gap: 5px;
}

.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* react-native-web ignores `thumbColor` while a switch is on, and draws a
   thinner track than a phone does. */
div:has(> input[role='switch']) {
  zoom: 1.25;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
}

div:has(> input[role='switch']) > :nth-child(2) {
  scale: 0.82;
  background-color: white !important;
}

/* A phone keeps the layout of a covered screen; React Navigation drops it here. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* At a fractional zoom, Leaflet's blending draws a light line between tiles. */
.leaflet-container img.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
  mix-blend-mode: normal !important;
}
