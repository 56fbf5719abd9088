// Asks before the rider goes back from a screen with unsaved text.

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

type DiscardGuardProps = {
  /** Must be false by the time the screen leaves after saving. */
  hasUnsavedChanges: boolean;
};

export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setHeldAction(data.action));

  function handleDiscard() {
    setHeldAction(null);
    if (heldAction) {
      navigation.dispatch(heldAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={heldAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmButton={{
        label: t('common.discard.confirm'),
        onPress: handleDiscard,
      }}
      cancelLabel={t('common.discard.keep')}
      onCancel={() => setHeldAction(null)}
    />
  );
}
