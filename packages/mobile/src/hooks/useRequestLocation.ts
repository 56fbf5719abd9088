// Asks for access to the rider's location.

import { Linking } from 'react-native';

import { useAppContext } from './useAppContext';

/** Returns a function that prompts, or opens Settings after an earlier refusal. */
export function useRequestLocation(): () => Promise<void> {
  const { location } = useAppContext().stores;

  return async () => {
    const { permission, requestPermission } = location.getState();
    if (permission === 'granted') {
      return;
    }
    if ((await requestPermission()) === 'denied' && permission === 'denied') {
      await Linking.openSettings();
    }
  };
}
