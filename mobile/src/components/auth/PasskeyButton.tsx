import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { Button } from '../ui';

/** Any failure, a cancelled or unsupported prompt included, goes to `onError` and leaves the code as the way in. */
export function PasskeyButton({ onError }: { onError: (error: unknown) => void }): ReactNode {
  const { t } = useLocale();
  const { api, passkeys } = useServices();
  const session = useSession();

  async function signInWithPasskey(): Promise<void> {
    const { challengeId, options } = await api.request('startPasskeySignIn', {});
    const credential = await passkeys.get(options);
    await session.signIn(await api.request('finishPasskeySignIn', { challengeId, credential }));
  }

  return (
    <Button
      label={t('auth.usePasskey')}
      icon="finger-print"
      variant="plain"
      isCompact
      onPress={() => signInWithPasskey().catch(onError)}
    />
  );
}
