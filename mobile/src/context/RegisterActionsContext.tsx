import { createContext, useMemo, type ReactNode } from 'react';
import { createRegisterActions, type RegisterActions } from '../components/register/registerActions';
import { useLocale } from './LocaleContext';
import { useServices } from './ServicesContext';
import { useShopRuntime } from './ShopContext';
import { useRequiredContext } from './useRequiredContext';

const RegisterActionsContext = createContext<RegisterActions | null>(null);

export function useRegisterActions(): RegisterActions {
  return useRequiredContext(RegisterActionsContext, 'RegisterActionsContext');
}

/** Must be above the overlay host, since the Register's sheets use the actions too. */
export function RegisterActionsProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const { haptics } = useServices();
  const runtime = useShopRuntime();
  const actions = useMemo(() => createRegisterActions(runtime, haptics, t), [runtime, haptics, t]);
  return <RegisterActionsContext value={actions}>{children}</RegisterActionsContext>;
}
