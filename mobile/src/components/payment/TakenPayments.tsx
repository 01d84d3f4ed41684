import { joinParts, sumPayments, type Payment } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { AppText, Badge, Icon, IconButton, ListCard, requestConfirmation, Row } from '../ui';

/** Returns a function that removes tenders after a confirmation, and resolves to whether it did. */
export function useRemovePayments(): (payments: readonly Payment[]) => Promise<boolean> {
  const { t, format } = useLocale();
  const { checkout } = useShopRuntime();
  return async (payments) => {
    const cardCents = sumPayments(payments.filter(({ method }) => method === 'card'));
    const otherCents = sumPayments(payments) - cardCents;
    const isConfirmed = await requestConfirmation({
      title: t('payment.cancelTitle', { count: payments.length }),
      message: joinParts(
        [
          cardCents > 0 && t('payment.cancelCardMessage', { amount: format.money(cardCents) }),
          otherCents > 0 && t('payment.cancelOtherMessage', { amount: format.money(otherCents) }),
        ],
        ' ',
      ),
      confirmLabel: cardCents > 0 ? t('payment.cancelledOnTerminal') : t('payment.cancelPayment'),
      cancelLabel: t('payment.keepPayment'),
      isDestructive: true,
    });
    if (isConfirmed) await checkout.removePayments(payments);
    return isConfirmed;
  };
}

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
