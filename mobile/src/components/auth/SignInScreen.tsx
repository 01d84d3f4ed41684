import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADIUS, SECTION_ACCENTS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { Logo } from '../shell/Logo';
import { AppText, Column, ScrollBody } from '../ui';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const { t, language } = useLocale();
  const { api } = useServices();
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(address: string): Promise<void> {
    await api.request('requestCode', { email: address, language });
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollBody width="narrow">
        <Column gap="xxl" justify="center" style={styles.content}>
          <Column align="center">
            <Logo size={112} />
            <AppText variant="display" color={COLORS.onColor} role="heading" style={styles.name}>
              {t('common.appName')}
            </AppText>
            <AppText color={COLORS.onColorSecondary} align="center">
              {t('auth.tagline')}
            </AppText>
          </Column>
          <Column gap="md" style={styles.card}>
            {isCodeSent ? (
              <CodeStep
                email={email}
                onResend={() => sendCode(email)}
                onChangeEmail={() => setIsCodeSent(false)}
              />
            ) : (
              <EmailStep initialEmail={email} onSubmit={sendCode} />
            )}
          </Column>
        </Column>
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SECTION_ACCENTS.register.main },
  content: { flexGrow: 1 },
  name: { marginTop: SPACING.md },
  card: { padding: SPACING.xl, borderRadius: RADIUS.lg, backgroundColor: COLORS.card },
});
