import { emailSchema } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useCustomer } from '../../hooks/useCustomers';
import { PromptSheet } from '../ui';

interface CustomerEmailSheetProps {
  title: string;
  /** Their address, if they have one, is filled in. */
  customerId: string | null;
  onSubmit: (email: string) => Promise<void>;
  onClose: () => void;
}

export function CustomerEmailSheet({ customerId, ...sheetProps }: CustomerEmailSheetProps): ReactNode {
  const { t } = useLocale();
  const initialText = useCustomer(customerId)?.email ?? '';
  return (
    <PromptSheet
      field={{ label: t('sales.customerEmail'), kind: 'email' }}
      initialText={initialText}
      schema={emailSchema}
      submitLabel={t('common.send')}
      {...sheetProps}
    />
  );
}
