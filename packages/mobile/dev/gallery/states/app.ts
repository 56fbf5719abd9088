// Gallery states of the app as a whole: launch and unexpected errors.

import type { GalleryState } from '../types';

function BrokenMapView(): never {
  throw new Error('Simulated rendering error.');
}

export const states: GalleryState[] = [
  {
    id: 'app-launch',
    title: 'Launch',
    arrange: ({ backend }) => backend.hangRoute('GET /area'),
  },
  {
    id: 'app-launch-offline',
    title: 'First launch without a connection',
    arrange: ({ backend }) => backend.setOffline(true),
    interact: ({ t, waitForText }) => waitForText(t('common.retry')),
  },
  {
    id: 'app-crash',
    title: 'Unexpected error',
    isErrorExpected: true,
    arrange({ platform }) {
      platform.map = { ...platform.map, View: BrokenMapView };
    },
  },
];
