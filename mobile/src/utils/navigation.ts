import { router } from 'expo-router';

/** Goes back or, on a screen opened from a link, to the Register. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
