export { RootLayout as default } from '@/components/shell/RootLayout';

/** Puts the tabs under a screen that a link opens on a cold start. */
export const unstable_settings = { anchor: '(tabs)' };
