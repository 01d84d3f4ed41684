import { computeChangeCents } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { ReceiptButtons } from '../sales/ReceiptButtons';
import { AppText, Card, Column, Icon, IconButton, Row } from '../ui';

/** Shows the change of the sale just paid, with its receipt buttons. */
export function CompletedSaleCard({ isFloating }: { isFloating?: boolean }): ReactNode {
  const { t, format } = useLocale();
  const { orders } = useShopRuntime();
  const sale = useStore(orders.store, (state) => state.completedSale);
  if (sale === null) return null;

  const changeCents = computeChangeCents(sale.payments);
  return (
    <Card role="status" aria-live="polite" style={isFloating && styles.floating}>
      <Row align="flex-start">
        <Column isFlexible>
          <Row gap="xs">
            <Icon name="checkmark-circle" color={COLORS.success} />
            <AppText variant="labelStrong" color={COLORS.success} isFlexible>
              {t('register.salePaid', { number: sale.number })}
            </AppText>
          </Row>
          <Row align="baseline" isWrapping>
            <AppText color={COLORS.textMuted}>
              {changeCents > 0 ? t('payment.change') : t('common.total')}
            </AppText>
            <AppText variant="amountLarge" color={changeCents > 0 ? COLORS.success : COLORS.text}>
              {format.money(changeCents > 0 ? changeCents : sale.grossCents)}
            </AppText>
          </Row>
        </Column>
        <IconButton
          icon="close"
          tone="neutral"
          label={t('common.close')}
          onPress={() => orders.dismissCompletedSale()}
          style={styles.close}
        />
      </Row>
      <Row>
        <Column isFlexible>
          <ReceiptButtons key={sale.id} sale={sale} isFirstIssue />
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          variant="tinted"
          label={t('register.openSale')}
          onPress={() => router.navigate(`/sales/${sale.id}`)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  floating: { borderRadius: RADIUS.lg, boxShadow: SHADOWS.floating },
  close: { margin: -SPACING.md },
});
