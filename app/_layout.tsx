import { ScreenErrorBoundary } from '@/components/shell/ErrorBoundaries';

export { RootErrorBoundary as ErrorBoundary } from '@/components/shell/ErrorBoundaries';
export { RootLayout as default } from '@/components/shell/RootLayout';

export const unstable_settings = {
  // Puts the tabs under a screen that a link opens on a cold start.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenErrorBoundary,
};
