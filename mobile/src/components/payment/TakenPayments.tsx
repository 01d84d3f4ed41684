import { type Payment } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText, Badge, Icon, IconButton, ListCard, Row } from '../ui';
import { useRemovePayments } from './useRemovePayments';

/** The tenders of a split payment that have been taken so far. */
export function TakenPayments({ payments }: { payments: readonly Payment[] }): ReactNode {
  const { t, format } = useLocale();
  const removePayments = useRemovePayments();
  return (
    <ListCard>
      {payments.map((payment, index) => {
        const name = t(`common.methods.${payment.method}`);
        return (
          <Row key={index} style={styles.row}>
            <Icon name="checkmark-circle" size={22} color={COLORS.success} />
            <Row isFlexible isWrapping>
              <AppText variant="button">{name}</AppText>
              {payment.method === 'card' && <Badge tone="success" label={t('payment.outcomes.approved')} />}
            </Row>
            <AppText variant="amountStrong">{format.money(payment.amountCents)}</AppText>
            <IconButton
              icon="close"
              tone="neutral"
              label={t('common.removeNamed', { name })}
              onPress={() => removePayments([payment])}
            />
          </Row>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: SPACING.md } });
