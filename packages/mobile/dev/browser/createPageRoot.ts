// The React root of a preview or gallery page.

import '@fontsource-variable/inter/index.css';

import { createRoot, type Root } from 'react-dom/client';

export function createPageRoot(): Root {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with the id "root".');
  }
  return createRoot(container);
}
