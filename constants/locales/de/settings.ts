export const settings = {
  title: 'Einstellungen',
  groups: { general: 'Allgemein', device: 'Auf diesem Gerät', about: 'Über Ringsum' },
  defaultCity: 'Stadt beim Start',
  language: 'Sprache',
  languages: { system: 'Wie auf dem Gerät', de: 'Deutsch', en: 'English' },
  location: 'Standort',
  locationHint: 'Nur für „In der Nähe“. Bleibt auf dem Gerät.',
  blockedAuthors: 'Blockierte Personen',
  clearFavourites: 'Merkliste leeren',
  favouriteCount: { zero: 'Nichts gemerkt', one: '1 Eintrag', other: '%{count} Einträge' },
  clearMessage: 'Alle gemerkten Termine, Artikel und Wohnungen werden von diesem Gerät entfernt.',
  clearConfirm: 'Alles entfernen',
  cleared: 'Deine Merkliste ist jetzt leer.',
  version: 'Ringsum %{version}',
  legal: {
    imprint: 'Impressum',
    privacy: 'Datenschutzerklärung',
    terms: 'Nutzungsregeln',
    updatedOn: 'Stand: %{date}',
  },
  privacy: {
    title: 'Deine Daten',
    hint: 'Was hier bleibt und wer was sieht',
    introduction: 'Ringsum kommt ohne Konto, Werbung und Tracking aus.',
    phone: 'Bleibt auf deinem Gerät',
    server: 'Das sieht unser Server',
    map: 'Das sieht Mapbox',
    position: {
      title: 'Dein Standort',
      text: 'Entfernungen rechnet dein Gerät selbst aus. Deine Position wird weder gesendet noch gespeichert.',
    },
    favourites: {
      title: 'Merkliste und Erinnerungen',
      text: 'Sie werden nicht synchronisiert. Nur beim Merken lädt die App den Eintrag einmal, so wie beim Öffnen.',
    },
    preferences: {
      title: 'Einstellungen und Verlauf',
      text: 'Dazu gehören letzte Suchen, gespeicherte Wohnungssuchen, Entwürfe und blockierte Personen.',
    },
    requests: {
      title: 'Was du aufrufst',
      text: 'Deine IP-Adresse, geöffnete Einträge und Bilder, Suchbegriffe und die Filter für News, Feed und Wohnen, auch die gespeicherter Suchen. Die Terminliste ist für alle gleich.',
    },
    account: {
      title: 'Mit Konto',
      text: 'Deine E-Mail-Adresse, dein Name, deine Stadt und deine Beiträge. Aus Fotos entfernen wir Ortsangaben.',
    },
    reports: {
      title: 'Wenn du etwas meldest',
      text: 'Den Grund und dein Konto oder eine zufällige Kennung dieser Installation. Fehlerberichte gehen nur auf deinen Tipp hin raus.',
    },
    tiles: {
      title: 'Den Kartenausschnitt',
      text: 'Die Karte kommt von Mapbox. Mapbox sieht deine IP-Adresse und die Gegend, die du ansiehst, mit „In der Nähe“ also auch deine Umgebung.',
    },
  },
};
