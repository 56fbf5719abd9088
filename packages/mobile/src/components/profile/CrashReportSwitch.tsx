// The consent to crash reports, which is off until the rider gives it.

import Bug from 'lucide-react-native/icons/bug';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppContext';
import { ListGroup } from '../ListGroup';
import { SwitchRow } from '../SwitchRow';
import { Footnote } from './Footnote';

export function CrashReportSwitch() {
  const { t } = useTranslation();
  const { isCrashReportingEnabled, setCrashReportingEnabled } = useAppStore(
    'settings',
    state => state
  );
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Bug}
          title={t('profile.account.crashReports')}
          isOn={isCrashReportingEnabled}
          onChange={setCrashReportingEnabled}
        />
      </ListGroup>
      <Footnote text={t('profile.account.crashReportsDescription')} />
    </>
  );
}
