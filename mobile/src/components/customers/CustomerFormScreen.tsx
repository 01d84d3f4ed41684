import { EMPTY_CUSTOMER_FIELDS, phoneSchema, pickChangedFields, type CustomerFields } from '@muselet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShopRuntime } from '../../context/ShopContext';
import { useCustomer, useCustomerListings, usePriceLists } from '../../hooks/useCustomers';
import { useGuardedForm } from '../../hooks/useGuardedForm';
import { attachCustomer } from '../../stores/cartEditing';
import { addCustomer, editCustomer } from '../../stores/customerEditing';
import { findDuplicateCustomer } from '../../stores/customers';
import { describePriceList } from '../../utils/descriptions';
import { goBack } from '../../utils/navigation';
import { BusinessIdFields } from '../shop/BusinessIdFields';
import {
  Button,
  Card,
  Footer,
  FormChoice,
  FormSwitch,
  FormTextField,
  Notice,
  Screen,
  ScrollBody,
  showToast,
} from '../ui';
import { customerFormSchema, toCustomerFormValues, type CustomerFormValues } from './customerFormSchema';

type CustomerFormParameters = {
  /** The customer to edit. Without it, the form creates one. */
  id?: string;
  /** The text of the search that found nobody. */
  typed?: string;
  addTo?: 'cart';
};

function buildFieldsFromSearch(text: string): CustomerFields {
  if (text.includes('@')) return { ...EMPTY_CUSTOMER_FIELDS, email: text };
  return { ...EMPTY_CUSTOMER_FIELDS, [phoneSchema.safeParse(text).success ? 'phone' : 'name']: text };
}

interface DuplicateNoticeProps {
  control: Control<CustomerFormValues, unknown, CustomerFields>;
  customerId: string;
  onOpen: (customerId: string) => void;
}

function DuplicateNotice({ control, customerId, onOpen }: DuplicateNoticeProps): ReactNode {
  const { t } = useLocale();
  const [email, phone] = useWatch({ control, name: ['email', 'phone'] });
  const duplicate = findDuplicateCustomer(useCustomerListings(), customerId, { email, phone });
  if (duplicate === undefined) return null;
  return (
    <Notice tone="warning" message={t('customers.duplicate', { name: duplicate.name })}>
      <Button
        label={t('customers.useExisting', { name: duplicate.name })}
        variant="white"
        tone="warning"
        isCompact
        onPress={() => onOpen(duplicate.id)}
      />
    </Notice>
  );
}

export function CustomerFormScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const runtime = useShopRuntime();
  const isOwner = useIsOwner();
  const priceLists = usePriceLists();
  const { id = null, typed = '', addTo } = useLocalSearchParams<CustomerFormParameters>();
  const [openedCustomer] = useState(useCustomer(isOwner ? id : null));
  const [customerId] = useState(() => openedCustomer?.id ?? runtime.createId());
  const { control, handleSubmit, liftGuard } = useGuardedForm(
    customerFormSchema,
    toCustomerFormValues(openedCustomer ?? buildFieldsFromSearch(typed)),
  );

  function leaveWithCustomer(chosenId: string): void {
    liftGuard();
    if (addTo === 'cart') attachCustomer(runtime, chosenId);
    if (addTo === 'cart' || chosenId === customerId) goBack();
    else router.replace(`/customer/${chosenId}`);
  }

  async function saveCustomer(fields: CustomerFields): Promise<void> {
    await (openedCustomer
      ? editCustomer(runtime, customerId, pickChangedFields(fields, openedCustomer))
      : addCustomer(runtime, customerId, fields));
    showToast({
      message: openedCustomer ? t('common.saved') : t('customers.created', { name: fields.name }),
    });
    leaveWithCustomer(customerId);
  }

  const priceListOptions = [
    { value: null, label: t('priceLists.basePrices') },
    ...priceLists.map((list) => ({ value: list.id, label: describePriceList(list, locale) })),
  ];
  return (
    <Screen section="customers" title={openedCustomer ? t('customers.edit') : t('customers.new')}>
      <ScrollBody>
        <Card gap="md">
          <FormTextField control={control} name="name" kind="name" label={t('common.name')} />
          <FormTextField
            control={control}
            name="email"
            kind="email"
            label={t('common.email')}
            placeholder={t('common.optional')}
          />
          <FormTextField
            control={control}
            name="phone"
            kind="phone"
            label={t('customers.phone')}
            placeholder={t('common.optional')}
          />
          <DuplicateNotice control={control} customerId={customerId} onOpen={leaveWithCustomer} />
          <FormSwitch
            control={control}
            name="marketingConsent"
            label={t('customers.consent')}
            hint={t('customers.consentHint')}
          />
          {isOwner && priceLists.length > 0 && (
            <FormChoice
              control={control}
              name="priceListId"
              label={t('priceLists.priceList')}
              options={priceListOptions}
            />
          )}
          <FormTextField
            control={control}
            name="notes"
            label={t('customers.notes')}
            placeholder={t('customers.notesExample')}
            multiline
          />
        </Card>
        <Card title={t('customers.billing')} gap="md">
          <FormTextField control={control} name="company" kind="name" label={t('customers.company')} />
          <FormTextField
            control={control}
            name="billingAddress"
            label={t('customers.billingAddress')}
            multiline
          />
          <BusinessIdFields control={control} />
        </Card>
      </ScrollBody>
      <Footer>
        <Button label={t('customers.save')} onPress={handleSubmit(saveCustomer)} />
      </Footer>
    </Screen>
  );
}
