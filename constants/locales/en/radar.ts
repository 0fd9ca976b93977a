import type { radar as german } from '../de/radar';

export const radar: typeof german = {
  title: 'Radar',
  nearMe: 'Near me',
  details: 'Details',
  loading: 'Loading events',
  eventCount: { one: '1 event', other: '%{count} events' },
  showList: { one: 'List 1 event', other: 'List %{count} events' },
  sharedLocation: 'At this place',
  missingTiles: 'The map is not loading. The events still show.',
  openSettings: 'Open settings',
  nearby: {
    title: 'Near you',
    count: { one: '1 event within %{radius}', other: '%{count} events within %{radius}' },
    limitedCount: 'The nearest %{count} within %{radius}',
    updateLocation: 'Update location',
    approximate: 'Your location is approximate, so distances may be off.',
    emptyTitle: 'Nothing on nearby',
    emptyMessage: 'Pick another day, or look a little further away.',
    showMap: 'Show the whole map',
  },
  failure: {
    denied: {
      title: 'No access to your location',
      message: 'Allow location for Ringsum in your device settings. It is never sent to us.',
    },
    blocked: {
      title: 'Location is blocked',
      message: 'Open your device settings and allow location for Ringsum while you use the app.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Turn them on in your device settings, then try again.',
    },
    unavailable: {
      title: 'Location not found',
      message: 'Your device has no signal right now. It often works better outside or with Wi-Fi.',
    },
    disabled: {
      title: 'Location is switched off',
      message: 'You can switch it back on in Ringsum’s settings.',
    },
  },
  credit: { mapbox: '© Mapbox', openStreetMap: '© OpenStreetMap', improve: 'Improve this map' },
};
