import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '../components/ui/confirmation';
import { useLocale } from '../context/LocaleContext';

/**
 * While `isActive`, the back arrow, gesture and button leave the screen only if `confirmLeave` resolves to true.
 * Returns a function that lifts the guard, to call before navigating away after a save.
 */
export function useLeaveGuard(isActive: boolean, confirmLeave: () => Promise<boolean>): () => void {
  const navigation = useNavigation();
  const isLiftedRef = useRef(false);

  usePreventRemove(isActive, ({ data }) => {
    if (isLiftedRef.current) navigation.dispatch(data.action);
    else void confirmLeave().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isLiftedRef.current = true;
  };
}

/** Asks before an edited form is left. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useLocale();
  return useLeaveGuard(isDirty, () => confirmDiscard(t));
}
