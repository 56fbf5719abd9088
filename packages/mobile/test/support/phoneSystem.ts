// Operates and inspects the mocked system modules and the map stand-in.

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

import { applyChange } from './renderApp';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === 'change') {
        appStateListeners.add(listener);
      }
      return { remove: () => void appStateListeners.delete(listener) };
    });
});

/** Moves the app to the background or back. */
export function setAppState(status: AppStateStatus): Promise<void> {
  return applyChange(() => {
    AppState.currentState = status;
    [...appStateListeners].forEach(listener => listener(status));
  });
}

/** What the screen reader has been told in this test. */
export function listAnnouncements(): string[] {
  return [
    ...jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
    ...jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock
      .calls,
  ].map(([announcement]) => announcement);
}

/** The map (`map`) or an overlay, which are hidden from screen readers. */
export function queryMapElement(testID: string) {
  return screen.queryByTestId(testID, { includeHiddenElements: true });
}
