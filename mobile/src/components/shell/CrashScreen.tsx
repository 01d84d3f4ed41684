import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { LocaleProvider } from '../../context/LocaleProvider';
import type { Action } from '../../hooks/useAction';
import { Button, EmptyState, Screen } from '../ui';

function CrashMessage({ onRestart }: { onRestart: Action }): ReactNode {
  const { t } = useLocale();
  return (
    <Screen section="register" title={t('common.appName')} isTab>
      <EmptyState icon="construct-outline" title={t('shell.crashTitle')} message={t('shell.crashMessage')}>
        <Button label={t('shell.restart')} icon="refresh" onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

/** `retry` mounts the app again. It reloads the cart and the outbox from storage. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LocaleProvider>
      <CrashMessage onRestart={retry} />
    </LocaleProvider>
  );
}
