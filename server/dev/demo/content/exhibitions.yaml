# Daily series: one event for each day, with these opening hours.

- title: Licht und Linie
  venue: Galerie am Hof
  category: exhibition
  hours: 10:00-20:00
  price: 9
  image: gallery/azure
  description: Sechzig Bilder zeigen, wie aus Kreis, Quadrat und drei Farben eine neue Kunst
    wurde. Eine Führung beginnt täglich um 16 Uhr.

- title: Die Stadt von oben
  venue: Westendhöfe
  category: exhibition
  hours: 11:00-19:00
  free: true
  image: twin-towers/rose
  description: Luftbilder aus hundert Jahren, jeweils neben einer Aufnahme von heute. Auf dem
    Bodenplan findest du deine Straße.

- title: Spielzeug aus Blech
  venue: Bleistiftwerk
  category: exhibition
  hours: 10:00-18:00
  price: 6
  image: tram/mint
  description: Lokomotiven, Karussells und hüpfende Frösche aus Nürnberger Werkstätten. Vieles
    darfst du selbst aufziehen.

- title: Stoff für Geschichten
  venue: Webersaal
  category: exhibition
  hours: 09:00-18:00
  price: 7
  image: clothes/apricot
  description: Kleider aus zwei Jahrhunderten und die Menschen, die sie genäht haben. Der Webstuhl
    läuft zu jeder vollen Stunde.

- title: Scherben der Römer
  venue: Donauspeicher
  category: exhibition
  hours: 10:00-17:00
  price: 5
  image: sculpture/honey
  description: 'Was bei Bauarbeiten ans Licht kam: Krüge, Münzen und ein Kinderschuh. Mit einer
    Mitmachspur für Familien.'

- title: Gesichter des Weinbergs
  venue: Mainkai-Forum
  category: exhibition
  hours: 11:00-21:00
  free: true
  image: camera/rose
  description: Porträts von Menschen, die an den Steilhängen arbeiten, fotografiert über ein
    ganzes Jahr.

- title: Junge Kunst aus Oberfranken
  venue: Regnitzmühle
  category: exhibition
  hours: 12:00-19:00
  free: true
  image: gallery/rose
  description: Vierzehn Abschlussarbeiten zwischen Malerei, Keramik und Video. Die meisten Werke
    kannst du kaufen.
