// Entry point of the browser preview. A wide window shows the controls and
// loads this page again in a phone-sized frame; a narrow one shows the app.

const MIN_WIDTH_WITH_CONTROLS = 760;

if (window.innerWidth >= MIN_WIDTH_WITH_CONTROLS) {
  const { startControls } = await import('./controls/startControls');
  startControls();
} else {
  const { startApp } = await import('./startApp');
  await startApp();
}

export {};
