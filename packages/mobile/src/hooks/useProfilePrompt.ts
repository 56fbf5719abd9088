// Opens the first-profile screen whenever name, phone or terms are missing.

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsProfileIncomplete } from './useUser';

export function useProfilePrompt() {
  const navigation = useNavigation();
  const isProfileIncomplete = useIsProfileIncomplete();

  useEffect(() => {
    if (isProfileIncomplete) {
      navigation.navigate('CompleteProfile');
    }
  }, [navigation, isProfileIncomplete]);
}
