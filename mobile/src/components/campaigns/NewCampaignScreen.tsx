import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { Screen } from '../ui';
import { CampaignEditor } from './CampaignEditor';

export function NewCampaignScreen(): ReactNode {
  const { t, language } = useLocale();
  const [id] = useState(useShopRuntime().createId);
  return (
    <Screen section="customers" title={t('campaigns.new')}>
      <CampaignEditor id={id} initialFields={{ subject: '', body: '', segment: { kind: 'all' }, language }} />
    </Screen>
  );
}
