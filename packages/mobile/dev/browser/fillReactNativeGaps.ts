// Adds the React Native APIs that the app uses and react-native-web lacks.

import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  Linking,
  TextInput,
} from 'react-native';

function ignoreCall(): void {}

export function fillReactNativeGaps(): void {
  // BottomSheetTextInput calls this when it loses focus.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: ignoreCall,
    sendAccessibilityEvent: ignoreCall,
    // react-native-web always answers true.
    isScreenReaderEnabled: async () => false,
  });
  Object.assign(Appearance, { setColorScheme: ignoreCall });
  // A browser has no back button that an app could handle.
  Object.assign(BackHandler, {
    addEventListener: () => ({ remove: ignoreCall }),
  });
  Object.assign(Linking, {
    openSettings: async () => console.info('A phone would open its settings.'),
  });
}
