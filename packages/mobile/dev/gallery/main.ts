// Entry point of the gallery: the index, or with `?state=` the app's screen.

const parameters = new URLSearchParams(location.search);

if (parameters.has('state')) {
  const { startStateViewer } = await import('./startStateViewer');
  await startStateViewer(parameters);
} else {
  const { startIndex } = await import('./startIndex');
  startIndex();
}

export {};
