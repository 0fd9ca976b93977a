import { router } from 'expo-router';

/** Leaves the current screen; opens Start if a link launched the app without history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
