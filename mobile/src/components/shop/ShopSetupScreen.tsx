import type { ShopFields } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { getDeviceTimeZone } from '../../utils/deviceTimeZone';
import { Banner, IconButton, Screen } from '../ui';
import { ShopForm } from './ShopForm';

export function ShopSetupScreen(): ReactNode {
  const { t } = useLocale();
  const session = useSession();
  const isFirstShop = useStore(session.store, (state) => state.memberships.length === 0);
  const [requestId] = useState(useServices().createId);
  const initialFields: ShopFields = {
    name: '',
    legalId: '',
    address: null,
    vatNumber: null,
    currency: 'EUR',
    timeZone: getDeviceTimeZone(),
    defaultVatRate: 20,
    footer: t('shop.defaultFooter'),
    replyEmail: null,
    businessType: 'wine_shop',
  };
  return (
    <Screen
      section="register"
      title={t('shop.setupTitle')}
      subtitle={t('shop.setupSubtitle')}
      isTab={isFirstShop}
      hasBottomInset
      actions={
        isFirstShop && (
          <IconButton
            icon="log-out-outline"
            variant="header"
            label={t('menu.signOut')}
            onPress={() => session.signOut()}
          />
        )
      }
    >
      {isFirstShop && <Banner tone="neutral" icon="people-outline" message={t('shop.noMembership')} />}
      <ShopForm
        initialFields={initialFields}
        submitLabel={t('shop.create')}
        onSubmit={(fields) => session.createShop({ ...fields, requestId })}
      />
    </Screen>
  );
}
