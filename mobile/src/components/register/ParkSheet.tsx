import { createTextSchema, MAX_LABEL_LENGTH } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { createOptionalTextField } from '../../utils/formFields';
import { PromptSheet } from '../ui';

export function ParkSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const { parkCart } = useRegisterActions();
  return (
    <PromptSheet
      title={t('register.parkTitle')}
      field={{ label: t('register.orderName'), placeholder: t('register.orderNameExample') }}
      schema={createOptionalTextField(createTextSchema(MAX_LABEL_LENGTH).nullable())}
      submitLabel={t('register.parkOrder')}
      onSubmit={parkCart}
      onClose={onClose}
    />
  );
}
