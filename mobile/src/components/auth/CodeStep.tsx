import { hasErrorCode, SIGN_IN_CODE_LENGTH } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { COLORS, RADIUS, SECTION_ACCENTS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { isServerUnavailable } from '../../services/sync/syncScheduler';
import { describeError } from '../../utils/descriptions';
import { AppText, Button, Column, FieldError, showToast } from '../ui';
import { PasskeyButton } from './PasskeyButton';

/** Leaves room for the spaces and words around a pasted code. */
const MAX_PASTE_LENGTH = 200;

interface CodeStepProps {
  email: string;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onResend, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useLocale();
  const { api } = useServices();
  const session = useSession();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const isRefused = hasErrorCode(error, 'code_invalid') || hasErrorCode(error, 'code_expired');

  async function verifyCode(typedCode: string): Promise<void> {
    setIsVerifying(true);
    await api
      .request('verifyCode', { email, code: typedCode })
      .then((grant) => session.signIn(grant))
      .catch(setError);
    setIsVerifying(false);
  }

  function changeCode(text: string): void {
    if (isVerifying) return;
    // Typing or pasting after a complete code starts a new one.
    const newText = code.length === SIGN_IN_CODE_LENGTH ? text.replace(code, '') : text;
    const digits = newText.replace(/\D/g, '').slice(-SIGN_IN_CODE_LENGTH);
    setCode(digits);
    setError(null);
    if (digits.length === SIGN_IN_CODE_LENGTH) void verifyCode(digits);
  }

  function resendCode(): Promise<void> {
    return onResend().then(() => {
      setCode('');
      setError(null);
      showToast({ message: t('auth.codeResent') });
    }, setError);
  }

  return (
    <>
      <AppText variant="heading" role="heading">
        {t('auth.checkEmail')}
      </AppText>
      <AppText color={COLORS.textMuted}>
        {t('auth.codeSentTo')} <AppText variant="bodyStrong">{email}</AppText>. {t('auth.codeLifetime')}
      </AppText>
      <CodeField
        aria-label={t('auth.codeLabel')}
        value={code}
        onChangeText={changeCode}
        cellCount={SIGN_IN_CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, isFocused && styles.focusedCell, isRefused && styles.refusedCell]}
          >
            <AppText variant="key" maxFontSizeMultiplier={1}>
              {symbol}
            </AppText>
          </View>
        )}
      />
      {error !== null && <FieldError message={describeError(error, t)} />}
      <Column gap="xs">
        {!isRefused && (
          <Button
            label={isServerUnavailable(error) ? t('common.retry') : t('auth.signIn')}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            isBusy={isVerifying}
            onPress={() => verifyCode(code)}
          />
        )}
        <Button
          label={t('auth.sendNewCode')}
          variant={isRefused ? 'filled' : 'plain'}
          isCompact={!isRefused}
          onPress={resendCode}
        />
        <PasskeyButton onError={setError} />
        <Button label={t('auth.changeEmail')} variant="plain" isCompact onPress={onChangeEmail} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.fieldBorder,
  },
  focusedCell: { borderWidth: 2, borderColor: SECTION_ACCENTS.register.main },
  refusedCell: { borderColor: COLORS.danger, backgroundColor: COLORS.dangerTint },
});
