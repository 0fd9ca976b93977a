import { router } from 'expo-router';

import { type Entry, getEntryRoute } from './entries';

export function openEntry({ itemType, snapshot }: Entry): void {
  router.push(getEntryRoute(itemType, snapshot.id));
}

/** Leaves the current screen; opens Start if a link launched the app without history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
