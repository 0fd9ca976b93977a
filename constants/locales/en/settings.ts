import type { settings as german } from '../de/settings';

export const settings: typeof german = {
  title: 'Settings',
  groups: { general: 'General', device: 'On this device', about: 'About Ringsum' },
  defaultCity: 'Default city',
  language: 'Language',
  languages: { system: 'Same as the device', de: 'Deutsch', en: 'English' },
  location: 'Location',
  locationHint: 'Only for “Near me”. Stays on the device.',
  blockedAuthors: 'Blocked people',
  clearFavourites: 'Clear saved list',
  favouriteCount: { zero: 'Nothing saved', one: '1 entry', other: '%{count} entries' },
  clearMessage: 'All saved events, articles and listings will be removed from this device.',
  clearConfirm: 'Remove all',
  cleared: 'Your saved list is now empty.',
  version: 'Ringsum %{version}',
  legal: {
    imprint: 'Imprint',
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    updatedOn: 'Last updated %{date}',
  },
  privacy: {
    title: 'Privacy',
    hint: 'What stays here, and who sees what',
    introduction: 'Ringsum works without an account, ads or tracking.',
    phone: 'Stays on your device',
    server: 'What our server sees',
    map: 'What Mapbox sees',
    position: {
      title: 'Your location',
      text: 'Your device works out distances itself. Your position is neither sent nor stored.',
    },
    favourites: {
      title: 'Saved list and reminders',
      text: 'They are not synced. When you save an entry, the app loads it once, just as if you had opened it.',
    },
    preferences: {
      title: 'Settings and history',
      text: 'This includes recent searches, saved housing searches, drafts and blocked people.',
    },
    requests: {
      title: 'What you look at',
      text: 'Your IP address, the entries and pictures you open, search words, and the filters for news, feed and housing, those of saved searches too. The event list is the same for everyone.',
    },
    account: {
      title: 'With an account',
      text: 'Your e-mail address, name, city and posts. We remove location data from photos.',
    },
    reports: {
      title: 'When you report something',
      text: 'The reason, and your account or a random identifier of this installation. Error reports are sent only when you tap to send them.',
    },
    tiles: {
      title: 'The area on the map',
      text: 'The map comes from Mapbox, which sees your IP address and the area you look at. With “Near me”, that is the area around you.',
    },
  },
};
