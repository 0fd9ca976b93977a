# One of three programmes that take turns by calendar day. Hours are Berlin time; an end
# before the start lies on the next day, and a start alone means an open end.

- title: Sonnengruß im Pavillon
  venue: Parkpavillon Nord
  category: other
  hours: 06:30-07:45
  free: true
  image: yoga/apricot
  description: Eine ruhige Yogastunde, bevor die Stadt aufwacht. Matten liegen bereit, danach
    gibt es Tee für alle.

- title: Trödel am Donauufer
  venue: Donauspeicher
  category: fleamarket
  hours: 07:00-14:00
  free: true
  image: vintage/azure
  description: Rund sechzig Stände mit Geschirr, Werkzeug und Schallplatten, alles aus privaten
    Kellern. Wer früh kommt, findet die besten Stücke.

- title: Gärtnermarkt mit Frühstück
  venue: Gärtnerscheune
  category: other
  hours: 08:00-12:30
  free: true
  image: coffee/mint
  description: Gemüse direkt vom Feld, dazu Hörnla und Kaffee an der langen Tafel. Bring am
    besten deine eigene Tasche mit.

- title: Bilderbuchkino für Kleine
  venue: Wissenslabor
  category: family
  hours: 09:30-10:30
  free: true
  image: library/honey
  description: Wir werfen Bilderbücher an die Wand und lesen dazu vor. Für Kinder von drei bis
    sechs Jahren mit Begleitung.

- title: Hofflohmarkt im Westend
  venue: Westendhöfe
  category: fleamarket
  hours: 10:00-18:00
  free: true
  highlight: true
  image: market/apricot
  description: Vierzig Hinterhöfe öffnen ihre Tore. Zwischen Kinderrädern und Kommoden gibt
    es selbst gebackenen Kuchen, den Lageplan bekommst du am Eingang.

- title: Dinos ausgraben
  venue: Kulturwerk am Gleis
  category: family
  hours: 10:30-12:30
  free: true
  image: dinosaur/mint
  description: Mit Pinsel und Spachtel legen Kinder ein Skelett frei und gießen einen Zahn aus
    Gips. Ab fünf Jahren, alte Kleidung empfohlen.

- title: 'Stadtführung: Gassen unter der Burg'
  venue: Burgkeller
  category: other
  hours: 11:00-12:45
  price: 12
  image: castle/azure
  description: Anderthalb Kilometer durch Fachwerk, Felsenkeller und Handwerkerhöfe. Der Weg
    hat Stufen und Kopfsteinpflaster.

- title: Orgel um zwölf
  venue: Dreiflüssehaus
  category: concert
  hours: 12:00-12:40
  free: true
  image: choir/dusk
  description: Eine halbe Stunde Bach und Buxtehude zur Mittagspause. Am Ausgang steht ein Korb
    für die Pflege des Instruments.

- title: Kleidertausch in der Fabrik
  venue: Spiegelfabrik Süd
  category: fleamarket
  hours: 13:00-18:00
  price: 2
  image: clothes/rose
  description: Bring bis zu zehn gut erhaltene Teile mit und nimm mit, was dir passt. Übriges
    geht an die Kleiderkammer.

- title: Repair-Café
  venue: Schanzwerk
  category: other
  hours: 14:00-17:00
  free: true
  description: 'Toaster, Lampe oder Lieblingshose: Ehrenamtliche helfen dir beim Reparieren.
    Ersatzteile zahlst du zum Selbstkostenpreis.'

- title: Kasperl und das Krokodil
  venue: Kleine Bühne Schwabing
  category: family
  hours: 15:00-15:50
  price: 7
  image: puppets/honey
  description: Das Krokodil hat Zahnweh und die Großmutter keinen Kuchen mehr. Handpuppenspiel
    für alle ab drei Jahren.

- title: 'Familienkino: Mira und der Wolkenwal'
  venue: Lechtheater
  category: cinema
  hours: 15:30-17:00
  price: 5
  image: popcorn/azure
  description: Ein Mädchen folgt einem Wal, der über den Dächern schwimmt. Zeichentrickfilm
    ohne Altersbeschränkung, etwas leiser abgespielt.

- title: Offene Druckwerkstatt
  venue: Kulturwerk am Gleis
  category: other
  hours: 16:00-19:00
  price: 8
  image: painting/rose
  description: Schneide dein eigenes Linolmotiv und drucke es auf Karten oder Stoff. Material
    ist im Preis enthalten.

- title: Brückenschoppen mit Musik
  venue: Mainkai-Forum
  category: other
  hours: '17:00'
  free: true
  image: vineyard/apricot
  description: Ein Glas Silvaner, ein Akkordeon und der Blick auf die Festung. Wir bleiben,
    solange es schön ist.

- title: Feierabendrunde mit dem Rad
  venue: Donaupavillon
  category: other
  hours: 17:30-19:30
  free: true
  image: bicycle/mint
  description: Zwanzig flache Kilometer durch den Auwald, in einem Tempo zum Plaudern. Licht
    und Helm nicht vergessen.

- title: Spieleabend für alle
  venue: Hugenottenhof
  category: family
  hours: 18:00-22:00
  free: true
  image: games/apricot
  description: Über dreihundert Brettspiele stehen im Regal, und jemand erklärt dir die Regeln.
    Allein kommen ist ausdrücklich erwünscht.

- title: 'Dokumentarfilm: Die letzte Alm'
  venue: Kulturwerk am Gleis
  category: cinema
  hours: 18:15-19:50
  price: 8.5
  image: alps/apricot
  description: Ein Jahr mit einer Sennerin im Karwendel. Im Anschluss beantwortet das Filmteam
    Fragen.

- title: Die Zauberflöte – Oper für Neugierige
  venue: Pegnitzhalle
  category: concert
  hours: 19:00-21:45
  price: 24
  highlight: true
  image: masks/ember
  description: Mozarts Oper in einer frischen Fassung mit Kammerorchester und Übertiteln. Eine
    Einführung beginnt dreißig Minuten vorher im Foyer.

- title: Streichquartett bei Kerzenlicht
  venue: Regnitzmühle
  category: concert
  hours: 19:30-21:15
  price: 16
  image: violin/lagoon
  description: Haydn, Dvořák und ein neues Stück aus Bamberg, gespielt zwischen dreihundert
    Kerzen. Freie Platzwahl.

- title: 'Poetry Slam: Wortgefecht'
  venue: Gewölbe am Haidplatz
  category: other
  hours: 19:30-22:00
  price: 9
  image: microphone/violet
  description: Acht Texte, je sechs Minuten, und das Publikum entscheidet. Zwei Plätze auf der
    Liste werden am Abend verlost.

- title: Jazznacht am Fluss
  venue: Isarbühne
  category: concert
  hours: 20:00-23:30
  price: 18
  highlight: true
  image: saxophone/midnight
  description: Drei junge Bands spielen Jazz zwischen Bebop und Soul, danach ist die Bühne offen
    für alle. Die Bar öffnet eine Stunde vor dem Konzert.

- title: Kurzfilme aus Franken
  venue: Kino im Kettenhaus
  category: cinema
  hours: 20:15-22:15
  price: 7.5
  image: projector/lagoon
  description: Neun Filme, keiner länger als eine Viertelstunde. Am Ende vergibt der Saal den
    Publikumspreis.

- title: Nordlicht & Kupfer live
  venue: Alte Turbinenhalle
  category: concert
  hours: 20:30-23:45
  price: 22
  highlight: true
  image: stage/violet
  description: Das Indie-Quartett stellt sein zweites Album vor. Stehkonzert mit Vorband, Einlass
    ab 19:30 Uhr.

- title: Swing für Anfänger
  venue: Kulturwerk am Gleis
  category: nightlife
  hours: 20:30-23:30
  price: 6
  image: dance/ember
  description: Erst eine halbe Stunde Grundschritt, dann wird getanzt. Du brauchst keine Begleitung,
    nur bequeme Schuhe.

- title: Kneipenquiz
  venue: Kleeblattbühne
  category: nightlife
  hours: '20:45'
  price: 3
  description: Sechs Runden von Erdkunde bis Ohrwurm, in Teams bis zu sechs Personen. Der letzte
    Platz bekommt Trostbrezen.

- title: Lieder ohne Strom
  venue: Innwerk
  category: concert
  hours: 21:00-23:00
  free: true
  image: guitar/dusk
  description: Zwei Stimmen, eine Gitarre und kein Verstärker. Der Eintritt ist frei, ein Hut
    geht herum.

- title: Blick zum Saturn
  venue: Sternwarte am Würmhang
  category: other
  hours: 21:30-23:59
  price: 5
  image: planets/midnight
  description: Am großen Teleskop suchen wir Planeten und Sternhaufen. Bei Wolken gibt es eine
    Reise durchs Planetarium.

- title: 'Spätfilm: Nachtzug nach Triest'
  venue: Lichtspiele Aurora
  category: cinema
  hours: 22:30-00:40
  price: 9.5
  image: cinema/ember
  description: Zwei Fremde, ein Abteil und ein vertauschter Koffer. Italienisches Original mit
    deutschen Untertiteln.

- title: Disco im Keller
  venue: Club Föhnlage
  category: nightlife
  hours: 23:00-05:00
  price: 12
  highlight: true
  image: disco/lagoon
  description: Funk, Italo und House unter der größten Spiegelkugel der Straße. Ab 18 Jahren,
    die Garderobe ist inklusive.

- title: Vinyl bis zum Morgen
  venue: Bleistiftwerk
  category: nightlife
  hours: 23:15-06:00
  price: 8
  image: turntable/violet
  description: Aufgelegt wird nur, was auf Platte gepresst wurde. Zum Schluss gibt es Kaffee
    für alle, die durchgehalten haben.

- title: Mitternachtsbar
  venue: Rebenkeller
  category: nightlife
  hours: 23:30-03:30
  free: true
  image: cocktails/ember
  description: Drinks mit fränkischen Zutaten und leise Musik im Gewölbe. Jeden Cocktail gibt
    es auch ohne Alkohol.

- title: 'Nachtschicht: Dub und Bass'
  venue: Kulturwerk am Gleis
  category: nightlife
  hours: 23:45-04:30
  image: headphones/lagoon
  description: Ein selbst gebautes Soundsystem füllt die alte Wagenhalle. Gehörschutz bekommst
    du kostenlos an der Kasse.
