import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '../components/ui/confirmation';
import { useLocale } from '../context/LocaleContext';

/**
 * While `isDirty`, the back arrow, gesture and button ask before they leave the screen.
 * Returns a function that lifts the guard, to call before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isLiftedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLiftedRef.current) navigation.dispatch(data.action);
    else void confirmDiscard(t).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isLiftedRef.current = true;
  };
}
