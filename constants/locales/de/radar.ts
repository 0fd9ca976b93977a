export const radar = {
  title: 'Radar',
  nearMe: 'In der Nähe',
  details: 'Details',
  loading: 'Termine werden geladen',
  eventCount: { one: '1 Termin', other: '%{count} Termine' },
  showList: { one: '1 Termin als Liste', other: '%{count} Termine als Liste' },
  sharedLocation: 'An diesem Ort',
  missingTiles: 'Die Karte lädt nicht. Die Termine siehst du trotzdem.',
  openSettings: 'Einstellungen öffnen',
  nearby: {
    title: 'In deiner Nähe',
    count: { one: '1 Termin bis %{radius}', other: '%{count} Termine bis %{radius}' },
    limitedCount: 'Die nächsten %{count} bis %{radius}',
    updateLocation: 'Standort aktualisieren',
    approximate: 'Dein Standort ist nur ungefähr. Die Entfernungen können abweichen.',
    emptyTitle: 'Hier ist gerade nichts los',
    emptyMessage: 'Wähl einen anderen Tag oder schau etwas weiter weg.',
    showMap: 'Ganze Karte anzeigen',
  },
  failure: {
    denied: {
      title: 'Kein Zugriff auf den Standort',
      message:
        'Erlaube Ringsum den Standort in den Einstellungen deines Geräts. Er wird nie an uns gesendet.',
    },
    blocked: {
      title: 'Der Standort ist gesperrt',
      message:
        'Öffne die Einstellungen deines Geräts und erlaube Ringsum den Standort, während du die App verwendest.',
    },
    servicesOff: {
      title: 'Die Ortung ist aus',
      message: 'Schalte die Ortung in den Einstellungen deines Geräts ein und versuch es noch mal.',
    },
    unavailable: {
      title: 'Standort nicht gefunden',
      message: 'Dein Gerät hat gerade kein Signal. Draußen oder mit WLAN klappt es meist besser.',
    },
    disabled: {
      title: 'Der Standort ist ausgeschaltet',
      message: 'Du kannst ihn in den Einstellungen von Ringsum wieder einschalten.',
    },
  },
  credit: { mapbox: '© Mapbox', openStreetMap: '© OpenStreetMap', improve: 'Karte verbessern' },
};
