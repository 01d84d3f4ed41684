import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { Logo } from '../shell/Logo';
import { AppText, Caption, Card, Icon, ListCard, ListRow, Notice, Screen, ScrollBody } from '../ui';

const CREDIT_URLS = {
  productBase: 'https://world.openfoodfacts.org',
  licence: 'https://opendatacommons.org/licenses/odbl/1-0/',
  fonts: 'https://openfontlicense.org',
  icons: 'https://ionic.io/ionicons',
};

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen section="register" title={t('account.aboutTitle')}>
      <ScrollBody>
        <Card align="center" gap="xs">
          <Logo size={96} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText color={COLORS.textMuted} align="center">
            {t('auth.tagline')}
          </AppText>
          <Caption>{t('account.version', { version: Constants.expoConfig?.version })}</Caption>
        </Card>
        <Notice tone="neutral" message={t('account.notCertified')} />
        <ListCard title={t('account.creditsTitle')}>
          {(['productBase', 'licence', 'fonts', 'icons'] as const).map((credit) => (
            <ListRow
              key={credit}
              title={t(`account.credits.${credit}`)}
              subtitle={t(`account.creditDetails.${credit}`)}
              trailing={<Icon name="open-outline" size={18} />}
              onPress={() => Linking.openURL(CREDIT_URLS[credit])}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
