import { router } from 'expo-router';

/** Goes back, or to the start when a link opened the current screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
