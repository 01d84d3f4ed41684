import { buildReceiptTicket, isRefund, joinParts } from '@muselet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCustomer } from '../../hooks/useCustomers';
import { useSale } from '../../hooks/useSale';
import { canCorrectPayment, canRefund, correctPayment } from '../../stores/refunds';
import type { SaleView } from '../../stores/saleHistory';
import { SaleInvoiceLink } from '../invoices/SaleInvoiceLink';
import { useRegisterGate } from '../registers/useRegisterGate';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import {
  Badge,
  Button,
  Footer,
  ListCard,
  ListRow,
  Notice,
  QueryContent,
  requestConfirmation,
  Row,
  Screen,
  ScrollBody,
  TicketView,
  TwoColumns,
} from '../ui';
import { ReceiptButtons } from './ReceiptButtons';
import { describeSale, describeSaleStatus } from './saleDescriptions';
import { SaleRow } from './SaleRow';

function SaleLinks({ sale }: { sale: SaleView }): ReactNode {
  const { t } = useLocale();
  const { originalSaleId, zNumber } = sale;
  const customer = useCustomer(sale.customerId);
  return (
    <>
      <ListCard>
        {customer && (
          <ListRow
            icon="person-outline"
            title={customer.name}
            hasChevron
            onPress={() => router.push(`/customer/${customer.id}`)}
          />
        )}
        {originalSaleId !== null && (
          <ListRow
            icon="receipt-outline"
            title={t('sales.originalSale')}
            hasChevron
            onPress={() => router.push(`/sales/${originalSaleId}`)}
          />
        )}
        {zNumber === null ? (
          sale.syncState !== 'error' && (
            <ListRow
              icon={sale.isClosed ? 'lock-closed-outline' : 'lock-open-outline'}
              title={sale.isClosed ? t('sales.closedDay') : t('sales.openDay')}
              subtitle={t('sales.readOnly')}
            />
          )
        ) : (
          <ListRow
            icon="lock-closed-outline"
            title={t('zReports.number', { number: zNumber })}
            subtitle={t('sales.readOnly')}
            hasChevron
            onPress={() => router.push(`/z-reports/${zNumber}`)}
          />
        )}
      </ListCard>
      <ListCard title={t('dayReport.refunds')}>
        {sale.refunds.map((refund) => (
          <SaleRow key={refund.id} sale={refund} hasDate note={refund.receiptContext.sellerName} />
        ))}
      </ListCard>
    </>
  );
}

function CorrectionButtons({ sale }: { sale: SaleView }): ReactNode {
  const { t, format } = useLocale();
  const runtime = useShopRuntime();
  const { ensureRegister, setupSheet } = useRegisterGate();

  async function confirmCorrection(): Promise<void> {
    if (!ensureRegister()) return;
    const hasCard = sale.payments.some(({ method }) => method === 'card');
    const isConfirmed = await requestConfirmation({
      title: t('sales.correctTitle'),
      message: joinParts(
        [
          t('sales.correctMessage', { amount: format.money(sale.grossCents) }),
          hasCard && t('sales.correctCardMessage'),
        ],
        ' ',
      ),
      confirmLabel: t('sales.correctConfirm'),
      section: 'reports',
    });
    if (!isConfirmed) return;
    await correctPayment(runtime, sale);
    router.dismissTo('/?sheet=payment');
  }

  return (
    <Footer width="wide">
      <Row align="stretch">
        {canCorrectPayment(sale) && (
          <Button
            label={t('sales.correctPayment')}
            variant="tinted"
            isFlexible
            style={styles.correctButton}
            onPress={confirmCorrection}
          />
        )}
        <Button
          label={t('sales.refund')}
          icon="arrow-undo"
          isFlexible
          onPress={() => ensureRegister() && router.navigate(`/refund/${sale.id}`)}
        />
      </Row>
      {setupSheet}
    </Footer>
  );
}

export function SaleDetailScreen(): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const { id, issue } = useLocalSearchParams<{ id: string; issue?: 'first' }>();
  const query = useSale(id);
  return (
    <Screen section="reports" title={query.data ? describeSale(query.data, locale) : t('sales.sale')}>
      <QueryContent query={query} skeleton="columns">
        {(sale) => (
          <>
            <ScrollBody width="wide">
              <Row isWrapping>
                <Badge
                  tone={sale.status === 'refunded' || isRefund(sale) ? 'danger' : 'accent'}
                  label={describeSaleStatus(sale, locale)}
                />
                <SyncStateBadge syncState={sale.syncState} />
              </Row>
              {sale.anomalies.map((code) => (
                <Notice key={code} tone="warning" message={t(`dayReport.anomalyCodes.${code}`)} />
              ))}
              <TwoColumns
                first={<TicketView ticket={buildReceiptTicket(sale, { language, isDuplicate: false })} />}
                second={
                  <>
                    <ReceiptButtons sale={sale} isFirstIssue={issue === 'first'} />
                    <SaleInvoiceLink sale={sale} />
                    <SaleLinks sale={sale} />
                  </>
                }
              />
            </ScrollBody>
            {canRefund(sale) && <CorrectionButtons sale={sale} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ correctButton: { flex: 1.25 } });
