// Leaves a form's screen after it was saved.

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Runs as an effect, by which time the screen's `DiscardGuard` is off. */
export function useGoBackWhenSaved(isSaved: boolean) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
}
