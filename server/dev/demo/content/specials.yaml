# Single events. "day" counts from today. Without hours, an event lasts all day, until "last_day".

- title: Skulpturenweg am Inn
  venue: Innwerk
  category: exhibition
  free: true
  image: sculpture/mint
  description: Achtzehn Arbeiten aus Holz, Granit und Stahl säumen das Ufer. Der Weg ist rund
    um die Uhr offen und gut zwei Kilometer lang.
  day: -12
  last_day: 40

- title: Lichtkunst in den Festungsbögen
  venue: Schanzwerk
  category: exhibition
  free: true
  image: castle/violet
  description: Projektionen verwandeln die alten Mauern, tagsüber sind die Entwürfe zu sehen.
    Der Rundgang ist barrierefrei.
  day: -3
  last_day: 9

- title: Tag der offenen Ateliers
  venue: Spiegelfabrik Süd
  category: exhibition
  free: true
  image: painting/apricot
  description: Dreißig Ateliers öffnen ihre Türen. Schau beim Arbeiten zu und frag, was du immer
    schon wissen wolltest.
  day: 1

- title: Tauschtag für Pflanzen
  venue: Hugenottenhof
  category: fleamarket
  free: true
  description: Stell Ableger und Samen ins Regal im Hof und nimm dir andere mit. Bitte beschrifte
    deine Töpfe.
  day: 0

- title: Kammermusikfestival-Eröffnung mit dem Donau-Philharmonieorchester und Gästen
  venue: Donauspeicher
  category: concert
  hours: 19:00-22:00
  price: 32
  highlight: true
  image: violin/midnight
  description: Zum Auftakt erklingen Mendelssohns Oktett und eine Uraufführung für zwölf Streicher.
    In der Pause lädt der Förderverein zum Empfang auf die Terrasse.
  day: 2

- title: 'Liederabend: Fernweh'
  venue: Amaliensaal
  category: concert
  hours: 19:00-20:45
  price: 21
  image: piano/lagoon
  description: Lieder von Schubert und Fanny Hensel. Das Konzert fällt wegen Krankheit aus,
    Karten werden erstattet.
  day: 1
  status: cancelled

- title: Ballonglühen
  venue: Donaupavillon
  category: family
  hours: 19:30-21:30
  price: 5
  description: Wegen angekündigter Böen bleiben die Ballons am Boden. Gekaufte Karten gelten
    für den Ersatztermin.
  day: 3
  status: cancelled

- title: Straßenkunst-Festival
  venue: Lechtheater
  category: other
  free: true
  highlight: true
  image: old-town/honey
  description: Drei Tage lang gehören die Plätze der Altstadt den Jongleuren, Clowns und Kapellen.
    Das Programm hängt an jeder Bühne aus.
  day: 5
  last_day: 7

- title: Lange Nacht der Galerien
  venue: Galerie am Hof
  category: exhibition
  hours: 18:00-01:00
  price: 15
  highlight: true
  image: gallery/violet
  description: Ein Ticket für zwanzig Galerien, dazwischen fährt ein Pendelbus. Viele Kunstschaffende
    sind selbst da.
  day: 8

- title: Filmmusik in großer Besetzung
  venue: Pegnitzhalle
  category: concert
  hours: 19:30-22:00
  price: 29
  highlight: true
  image: trumpet/ember
  description: Achtzig Musikerinnen und Musiker spielen Melodien aus Western, Weltraum und Märchenwald.
  day: 11

- title: Sternschnuppen zählen
  venue: Wissenslabor
  category: family
  hours: 21:00-23:30
  free: true
  image: planets/lagoon
  description: Auf der Dachterrasse stehen Liegestühle und zwei Teleskope bereit. Zieh dich
    wärmer an, als du denkst.
  day: 13

- title: Swing im Gewölbe
  status: draft
  venue: Gewölbe am Haidplatz
  category: concert
  hours: 20:00-22:30
  price: 16
  image: saxophone/ember
  description: Ein Sextett spielt Tanzmusik der Dreißigerjahre. Vorab gibt es eine halbe Stunde
    Schritte für Neulinge.
  day: 12
