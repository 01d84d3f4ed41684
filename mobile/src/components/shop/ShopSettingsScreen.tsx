import type { ShopFields } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShop, useShopRuntime } from '../../context/ShopContext';
import { goBack } from '../../utils/navigation';
import { Screen, showToast } from '../ui';
import { ShopForm } from './ShopForm';

export function ShopSettingsScreen(): ReactNode {
  const { t } = useLocale();
  const { api, profile } = useShopRuntime();

  async function saveShop(fields: ShopFields): Promise<void> {
    await profile.save({ shop: await api.request('updateShop', fields) });
    showToast({ message: t('common.saved') });
  }

  return (
    <Screen section="register" title={t('shop.settingsTitle')}>
      <ShopForm
        initialFields={useShop()}
        submitLabel={t('common.save')}
        onSubmit={saveShop}
        onSaved={goBack}
      />
    </Screen>
  );
}
