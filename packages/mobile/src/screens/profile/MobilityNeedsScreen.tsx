// The mobility needs in the rider's profile, which every trip starts with.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { MobilityNeedsFields } from '../../components/MobilityNeedsFields';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useGoBackWhenSaved } from '../../hooks/useGoBackWhenSaved';
import { useUpdateUser, useUser } from '../../hooks/useUser';
import type { MobilityNeeds } from '../../services/types';

export function MobilityNeedsScreen() {
  const { t } = useTranslation();
  const userQuery = useUser();
  const { mutate: updateUser, isPending, isSuccess, error } = useUpdateUser();
  const [editedNeeds, setEditedNeeds] = useState<MobilityNeeds | null>(null);

  useGoBackWhenSaved(isSuccess);

  return (
    <Screen
      title={t('booking.needs.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common.save')}
            isDisabled={!editedNeeds}
            isLoading={isPending}
            onPress={() =>
              editedNeeds && updateUser({ mobilityNeeds: editedNeeds })
            }
          />
        </>
      }
    >
      <AppText color="secondaryText">{t('booking.needs.profileIntro')}</AppText>
      <QueryContent query={userQuery} skeletonShape="cards">
        {user => (
          <MobilityNeedsFields
            needs={editedNeeds ?? user.mobilityNeeds}
            onChange={setEditedNeeds}
          />
        )}
      </QueryContent>
      <DiscardGuard hasUnsavedChanges={editedNeeds !== null && !isSuccess} />
    </Screen>
  );
}
