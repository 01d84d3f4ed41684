import { BUSINESS_TYPES, shopFieldsSchema, type ShopFields } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useGuardedForm } from '../../hooks/useGuardedForm';
import { useVatRateOptions } from '../../hooks/useVatRateOptions';
import { getDeviceTimeZone } from '../../utils/deviceTimeZone';
import { createOptionalTextField } from '../../utils/formFields';
import { Button, Card, Column, Footer, FormChoice, FormTextField, Row, ScrollBody } from '../ui';
import { BusinessIdFields } from './BusinessIdFields';

const shopFormSchema = shopFieldsSchema.extend({
  address: createOptionalTextField(shopFieldsSchema.shape.address),
  vatNumber: createOptionalTextField(shopFieldsSchema.shape.vatNumber),
  replyEmail: createOptionalTextField(shopFieldsSchema.shape.replyEmail),
});

/** The zones of France, overseas departments included, and of its euro neighbours. */
const TIME_ZONES = [
  'Europe/Paris',
  'Europe/Brussels',
  'Europe/Luxembourg',
  'America/Guadeloupe',
  'America/Martinique',
  'America/Cayenne',
  'Indian/Reunion',
  'Indian/Mayotte',
];

interface ShopFormProps {
  initialFields: ShopFields;
  submitLabel: string;
  onSubmit: (fields: ShopFields) => Promise<void>;
  onSaved?: () => void;
}

export function ShopForm({ initialFields, submitLabel, onSubmit, onSaved }: ShopFormProps): ReactNode {
  const { t } = useLocale();
  const defaultValues = {
    ...initialFields,
    address: initialFields.address ?? '',
    vatNumber: initialFields.vatNumber ?? '',
    replyEmail: initialFields.replyEmail ?? '',
  };
  const { control, handleSubmit, liftGuard } = useGuardedForm(shopFormSchema, defaultValues);
  const timeZones = new Set([initialFields.timeZone, getDeviceTimeZone(), ...TIME_ZONES]);

  async function saveShop(fields: ShopFields): Promise<void> {
    await onSubmit(fields);
    liftGuard();
    onSaved?.();
  }

  return (
    <>
      <ScrollBody>
        <Card title={t('shop.identity')} gap="md">
          <FormTextField control={control} name="name" kind="name" label={t('shop.name')} />
          <FormChoice
            control={control}
            name="businessType"
            label={t('shop.businessType')}
            options={BUSINESS_TYPES.map((value) => ({ value, label: t(`shop.businessTypes.${value}`) }))}
          />
          <BusinessIdFields control={control} isLegalIdRequired />
          <FormTextField
            control={control}
            name="address"
            label={t('shop.address')}
            placeholder={t('common.optional')}
            multiline
          />
        </Card>
        <Card title={t('shop.selling')} gap="md">
          <Row align="flex-start" gap="md">
            <Column isFlexible>
              <FormChoice
                control={control}
                name="defaultVatRate"
                label={t('shop.defaultVatRate')}
                options={useVatRateOptions()}
                isPicker
              />
            </Column>
            <Column isFlexible>
              <FormChoice
                control={control}
                name="currency"
                label={t('shop.currency')}
                options={[{ value: 'EUR', label: t('shop.euro') }]}
                isPicker
              />
            </Column>
          </Row>
          <FormChoice
            control={control}
            name="timeZone"
            label={t('shop.timeZone')}
            options={[...timeZones].map((value) => ({
              value,
              label: value.replace(/^.*\//, '').replace(/_/g, ' '),
            }))}
            isPicker
          />
          <FormTextField
            control={control}
            name="footer"
            label={t('shop.footer')}
            hint={t('shop.footerHint')}
            multiline
          />
          <FormTextField
            control={control}
            name="replyEmail"
            kind="email"
            label={t('shop.replyEmail')}
            hint={t('shop.replyEmailHint')}
            placeholder={t('common.optional')}
          />
        </Card>
      </ScrollBody>
      <Footer>
        <Button label={submitLabel} onPress={handleSubmit(saveShop)} />
      </Footer>
    </>
  );
}
