import { buildReceiptTicket, type Sale } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Button, Row, showToast } from '../ui';
import { CustomerEmailSheet } from './CustomerEmailSheet';

interface ReceiptButtonsProps {
  sale: Sale;
  /** True right after payment. Every later print or email is marked as a duplicate. */
  isFirstIssue: boolean;
}

export function ReceiptButtons({ sale, isFirstIssue }: ReceiptButtonsProps): ReactNode {
  const { t, language } = useLocale();
  const { printer } = useServices();
  const { outbox, sync, createId } = useShopRuntime();
  const isCompact = useIsCompact();
  const [isDuplicate, setIsDuplicate] = useState(!isFirstIssue);
  const [isAskingEmail, setIsAskingEmail] = useState(false);

  async function printReceipt(): Promise<void> {
    if (await printer.print(buildReceiptTicket(sale, { language, isDuplicate }))) setIsDuplicate(true);
  }

  async function emailReceipt(email: string): Promise<void> {
    await outbox.append({
      type: 'receiptEmail',
      data: { id: createId(), saleId: sale.id, email, language, isDuplicate },
    });
    setIsDuplicate(true);
    showToast({
      message: sync.store.getState().isOffline ? t('sales.emailQueued') : t('sales.emailSent', { email }),
    });
  }

  return (
    <Row>
      <Button
        label={t('common.print')}
        icon={isCompact ? undefined : 'print-outline'}
        variant="tinted"
        isCompact
        isFlexible
        onPress={printReceipt}
      />
      <Button
        label={t('common.email')}
        icon={isCompact ? undefined : 'mail-outline'}
        variant="tinted"
        isCompact
        isFlexible
        onPress={() => setIsAskingEmail(true)}
      />
      {isAskingEmail && (
        <CustomerEmailSheet
          title={t('sales.emailTitle')}
          customerId={sale.customerId}
          onSubmit={emailReceipt}
          onClose={() => setIsAskingEmail(false)}
        />
      )}
    </Row>
  );
}
