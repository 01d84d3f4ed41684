import {
  buildRefund,
  formatItemName,
  getRefundableQty,
  negate,
  PAYMENT_METHODS,
  REFUND_REASONS,
  sumBy,
  type RefundReason,
  type RefundRequest,
} from '@muselet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSale } from '../../hooks/useSale';
import { refundSale } from '../../stores/refunds';
import type { SaleView } from '../../stores/saleHistory';
import {
  AmountRow,
  AppText,
  Button,
  Caption,
  Card,
  ChipChoice,
  Column,
  Footer,
  Notice,
  QueryContent,
  requestConfirmation,
  Row,
  Screen,
  ScrollBody,
  showToast,
  Stepper,
  SwitchField,
} from '../ui';
import { describeSale } from './saleDescriptions';

const SELECTABLE_REASONS = REFUND_REASONS.filter((reason) => reason !== 'payment_correction');
const UNSELLABLE_REASONS: readonly RefundReason[] = ['corked', 'damaged'];
const REFUND_METHODS = PAYMENT_METHODS.filter((method) => method !== 'points');

interface RefundLinesProps {
  sale: SaleView;
  qtyByLineId: Record<string, number>;
  onChange: (qtyByLineId: Record<string, number>) => void;
}

function listRefundableQty(sale: SaleView): Record<string, number> {
  return Object.fromEntries(sale.lines.map((line) => [line.id, getRefundableQty(line, sale.refunds)]));
}

function RefundLines({ sale, qtyByLineId, onChange }: RefundLinesProps): ReactNode {
  const { t } = useLocale();
  return (
    <Card>
      <Row>
        <AppText variant="button" role="heading" isFlexible>
          {t('sales.whatToRefund')}
        </AppText>
        <Button
          label={t('sales.wholeSale')}
          variant="tinted"
          isCompact
          onPress={() => onChange(listRefundableQty(sale))}
        />
      </Row>
      {sale.lines.map((line) => {
        const refundableQty = getRefundableQty(line, sale.refunds);
        return (
          <Row key={line.id}>
            <Column isFlexible>
              <AppText variant="bodyMedium">{formatItemName(line)}</AppText>
              <Caption>{t('sales.refundableQty', { count: refundableQty, total: line.qty })}</Caption>
            </Column>
            <Stepper
              name={formatItemName(line)}
              value={qtyByLineId[line.id] ?? 0}
              max={refundableQty}
              onChange={(qty) => onChange({ ...qtyByLineId, [line.id]: qty })}
            />
          </Row>
        );
      })}
    </Card>
  );
}

function RefundForm({ sale }: { sale: SaleView }): ReactNode {
  const { t, format } = useLocale();
  const runtime = useShopRuntime();
  const isSingleUnit = sumBy(sale.lines, (line) => getRefundableQty(line, sale.refunds)) === 1;
  const [changes, setChanges] = useState<Partial<RefundRequest>>({});
  const liftGuard = useDiscardGuard(Object.keys(changes).length > 0);
  const request: RefundRequest = {
    qtyByLineId: isSingleUnit ? listRefundableQty(sale) : {},
    reason: 'returned',
    shouldRestock: true,
    method: null,
    ...changes,
  };
  const updateRequest = (newChanges: Partial<RefundRequest>): void =>
    setChanges({ ...changes, ...newChanges });
  const preview = buildRefund({ original: sale, refunds: sale.refunds }, request, () => sale.id);
  const amount = format.money(negate(preview.grossCents));

  async function confirmRefund(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sales.refundTitle', { amount }),
      message: t('sales.refundMessage'),
      confirmLabel: t('sales.refund'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const refund = await refundSale(runtime, sale, request);
    showToast({ message: t('sales.refundDone', { amount }) });
    liftGuard();
    router.replace(`/sales/${refund.id}?issue=first`);
  }

  return (
    <>
      <ScrollBody>
        <RefundLines
          sale={sale}
          qtyByLineId={request.qtyByLineId}
          onChange={(qtyByLineId) => updateRequest({ qtyByLineId })}
        />
        <Card gap="md">
          <ChipChoice
            label={t('common.reason')}
            options={SELECTABLE_REASONS.map((value) => ({
              value,
              label: t(`common.refundReasons.${value}`),
            }))}
            value={request.reason}
            onChange={(reason) =>
              updateRequest({ reason, shouldRestock: !UNSELLABLE_REASONS.includes(reason) })
            }
          />
          <SwitchField
            label={t('sales.restock')}
            hint={request.shouldRestock ? t('sales.restockOn') : t('sales.restockOff')}
            value={request.shouldRestock}
            onChange={(shouldRestock) => updateRequest({ shouldRestock })}
          />
        </Card>
        <Card>
          <ChipChoice
            label={t('sales.refundTo')}
            options={[
              { value: null, label: t('sales.originalMethod') },
              ...REFUND_METHODS.map((value) => ({ value, label: t(`common.methods.${value}`) })),
            ]}
            value={request.method}
            onChange={(method) => updateRequest({ method })}
          />
          {preview.payments.map(({ method, amountCents }) => (
            <AmountRow
              key={method}
              label={t(`common.methods.${method}`)}
              value={format.money(amountCents)}
              isStrong
            />
          ))}
          {preview.payments.some(({ method }) => method === 'card') && (
            <Notice tone="warning" icon="card-outline" message={t('sales.cardRefundNotice')} />
          )}
        </Card>
      </ScrollBody>
      <Footer>
        <Button
          label={preview.lines.length === 0 ? t('sales.chooseUnits') : t('sales.refundAmount', { amount })}
          tone="danger"
          isDisabled={preview.lines.length === 0}
          onPress={confirmRefund}
        />
      </Footer>
    </>
  );
}

export function RefundScreen(): ReactNode {
  const locale = useLocale();
  const query = useSale(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      section="reports"
      title={locale.t('sales.statuses.refund')}
      subtitle={query.data && describeSale(query.data, locale)}
    >
      {/* The key resets the chosen quantities if another refund arrives meanwhile. */}
      <QueryContent query={query}>
        {(sale) => <RefundForm key={sale.refunds.length} sale={sale} />}
      </QueryContent>
    </Screen>
  );
}
