// One receipt, with its amounts and a way to share it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeReceipt, type ReceiptLine } from '../../helpers/receipts';
import { useShareReceipt } from '../../hooks/trips/useReceipts';
import { useFormatter } from '../../hooks/useFormatter';
import type { Payment, Receipt } from '../../services/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ErrorNotice } from '../ErrorNotice';
import { LinkButton } from '../LinkButton';
import { SectionTitle } from '../SectionTitle';
import { SplitRow } from '../SplitRow';

type ReceiptCardProps = {
  receipt: Receipt;
  payment: Payment;
};

export function ReceiptCard({ receipt, payment }: ReceiptCardProps) {
  const { t } = useTranslation();
  const { title, net, vat, total } = describeReceipt(
    receipt,
    payment,
    t,
    useFormatter()
  );
  const sharing = useShareReceipt(receipt, payment);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionTitle title={title} />
        <LinkButton
          label={t('trips.receipt.share')}
          accessibleName={t('trips.receipt.shareName', { title })}
          onPress={() => sharing.isPending || sharing.mutate()}
        />
      </View>
      <AmountRow {...net} />
      <AmountRow {...vat} />
      <AmountRow {...total} isTotal />
      <ErrorNotice error={sharing.error} />
    </Card>
  );
}

type AmountRowProps = ReceiptLine & {
  isTotal?: boolean;
};

function AmountRow({ label, value, isTotal = false }: AmountRowProps) {
  const textProps = isTotal
    ? ({ variant: 'bodyStrong' } as const)
    : ({ color: 'secondaryText' } as const);
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      <SplitRow value={<AppText {...textProps}>{value}</AppText>}>
        <AppText {...textProps}>{label}</AppText>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.s,
  },
});
