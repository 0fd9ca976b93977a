import type { saved as german } from '../de/saved';

export const saved: typeof german = {
  title: 'Saved list',
  save: 'Save: %{title}',
  remove: 'Remove from saved: %{title}',
  removed: 'Removed from your saved list',
  limitReached: 'Your saved list holds %{count} entries. The oldest one was removed.',
};
