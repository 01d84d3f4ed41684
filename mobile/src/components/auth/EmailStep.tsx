import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { isServerUnavailable } from '../../services/sync/syncScheduler';
import { describeError } from '../../utils/descriptions';
import { AppText, Button, FieldError, FormTextField, Notice } from '../ui';
import { PasskeyButton } from './PasskeyButton';

const emailFormSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ initialEmail, onSubmit }: EmailStepProps): ReactNode {
  const { t } = useLocale();
  const wasRevoked = useStore(useSession().store, (state) => state.wasRevoked);
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema),
  });
  const [error, setError] = useState<unknown>(null);
  const { runAction: submitForm, isPending } = useAction(
    handleSubmit(({ email }) => onSubmit(email).catch(setError)),
  );

  return (
    <>
      <AppText variant="heading" role="heading">
        {t('auth.signIn')}
      </AppText>
      {wasRevoked ? (
        <Notice tone="warning" message={t('auth.sessionEnded')} />
      ) : (
        <AppText color={COLORS.textMuted}>{t('auth.emailIntro')}</AppText>
      )}
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('common.email')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {error !== null && <FieldError message={describeError(error, t)} />}
      <Button
        label={isServerUnavailable(error) ? t('common.retry') : t('auth.sendCode')}
        isBusy={isPending}
        onPress={submitForm}
      />
      <PasskeyButton onError={setError} />
    </>
  );
}
