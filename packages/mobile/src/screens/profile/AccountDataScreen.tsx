// Crash report consent, the data export and account deletion.

import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice } from '../../components/ErrorNotice';
import { LegalPageRow } from '../../components/LegalPageRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { CrashReportSwitch } from '../../components/profile/CrashReportSwitch';
import { DeleteAccountSheet } from '../../components/profile/DeleteAccountSheet';
import { Footnote } from '../../components/profile/Footnote';
import { Screen } from '../../components/Screen';
import { useExportData } from '../../hooks/profile/useAccountData';
import { useTheme } from '../../theme';

export function AccountDataScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dataExport = useExportData();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <Screen title={t('profile.account.title')}>
      <CrashReportSwitch />
      <ListGroup>
        <LegalPageRow page="privacy" />
        <ListRow
          icon={Download}
          title={
            dataExport.isPending
              ? t('profile.account.exporting')
              : t('profile.account.export')
          }
          hasChevron={!dataExport.isPending}
          indicator={
            dataExport.isPending && (
              <ActivityIndicator aria-hidden color={colors.accent} />
            )
          }
          disabled={dataExport.isPending}
          onPress={() => dataExport.mutate()}
        />
      </ListGroup>
      {dataExport.error ? (
        <ErrorNotice error={dataExport.error} />
      ) : (
        <Footnote text={t('profile.account.exportDescription')} />
      )}
      <ListGroup>
        <ListRow
          icon={Trash2}
          title={t('profile.account.delete')}
          titleColor="error"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ListGroup>
      <Footnote text={t('profile.account.deleteDescription')} />
      {isDeleteSheetOpen && (
        <DeleteAccountSheet onClose={() => setIsDeleteSheetOpen(false)} />
      )}
    </Screen>
  );
}
