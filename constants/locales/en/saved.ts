import type { saved as german } from '../de/saved';

export const saved: typeof german = {
  title: 'Saved list',
  save: 'Save: %{title}',
  remove: 'Remove from saved: %{title}',
  removed: 'Removed from your saved list',
  limitReached: 'Your saved list holds %{count} entries. The oldest one was removed.',
  upcoming: 'Coming up',
  past: 'Past',
  articles: 'Articles',
  listings: 'Housing',
  emptyTitle: 'Nothing saved yet',
  emptyMessage:
    'Tap the heart on events, articles and listings. They stay here, even without a signal.',
  emptyAction: 'Discover events',
  change: {
    cancelled: 'Cancelled: %{title}',
    archived: 'No longer available: %{title}',
    reinstated: 'Back on: %{title}',
    rescheduled: 'New time: %{title}',
    relocated: 'New venue: %{title}',
    several: '%{count} of your saved events have changed.',
  },
  reminders: {
    title: 'Reminders',
    hint: 'One hour before saved events',
    denied: 'Allow Ringsum to send you notifications in your device settings.',
    revoked: 'Reminders are now off, because Ringsum is not allowed to send notifications.',
    openSettings: 'Open',
    failed: 'The reminders could not be set up.',
  },
};
