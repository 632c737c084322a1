import { router } from 'expo-router';

/** Leaves a pushed screen. One opened by a link has nothing under it, so it leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
