# One of three programmes that take turns by calendar day. Hours are Berlin time; an end
# before the start lies on the next day, and a start alone means an open end.

- title: Frühschwimmen mit Musik
  venue: Donaupavillon
  category: other
  hours: 06:00-08:30
  price: 4
  image: pool/azure
  description: Ruhige Bahnen, warmes Wasser und Klaviermusik aus den Lautsprechern. Eine Bahn
    bleibt für langsames Schwimmen frei.

- title: Lauftreff an der Pegnitz
  venue: Pegnitzhalle
  category: other
  hours: 07:00-08:00
  free: true
  description: Fünf oder acht Kilometer am Fluss entlang. Niemand bleibt zurück, Taschen kannst
    du im Foyer lassen.

- title: Antikmarkt am Main
  venue: Mainkai-Forum
  category: fleamarket
  hours: 08:00-15:00
  price: 3
  image: vintage/honey
  description: Uhren, Grafik und Möbel aus drei Jahrhunderten. Eine Restauratorin schätzt kostenlos
    ein mitgebrachtes Stück.

- title: Weißwurstfrühstück mit Blasmusik
  venue: Parkpavillon Nord
  category: concert
  hours: 09:30-12:00
  free: true
  image: pretzel/azure
  description: Eine kleine Kapelle spielt Polka und Zwiefache. Der Eintritt ist frei, Essen
    und Getränke zahlst du am Tisch.

- title: Bücherflohmarkt
  venue: Hugenottenhof
  category: fleamarket
  hours: 10:00-16:00
  free: true
  image: library/mint
  description: Romane, Comics und Fachbücher zum Kilopreis. Der Erlös geht an die Leseförderung
    in den Grundschulen.

- title: Drachenfest auf der Wiese
  venue: Donauspeicher
  category: family
  hours: 10:30-17:00
  free: true
  highlight: true
  image: kites/azure
  description: Bau deinen eigenen Drachen und lass ihn über der Donau steigen. Papier, Stäbe
    und Schnur sind da, solange der Vorrat reicht.

- title: Trommeln für Kinder
  venue: Kulturwerk am Gleis
  category: family
  hours: 11:00-12:00
  free: true
  image: drums/honey
  description: 'Eimer, Dosen und echte Congas: Am Ende der Stunde spielt die ganze Gruppe ein
    Stück. Ab vier Jahren.'

- title: Führung durch die Altstadt
  venue: Gärtnerscheune
  category: other
  hours: 11:30-13:00
  price: 10
  image: old-town/apricot
  description: Vom Gärtnerviertel über die Brücken bis zum Domberg. Unterwegs probierst du Süßholz
    aus eigenem Anbau.

- title: Mittagskonzert am Flügel
  venue: Amaliensaal
  category: concert
  hours: 12:30-13:15
  free: true
  image: piano/lagoon
  description: Studierende spielen Chopin und Clara Schumann. Du darfst jederzeit leise kommen
    und gehen.

- title: Plattenbörse
  venue: Kulturwerk am Gleis
  category: fleamarket
  hours: 13:00-19:00
  price: 3
  image: turntable/honey
  description: Zwanzigtausend Platten von Krautrock bis Hip-Hop. An drei Hörstationen kannst
    du vor dem Kauf reinhören.

- title: Das kleine Gespenst vom Lechkanal
  venue: Lechtheater
  category: family
  hours: 14:30-15:30
  price: 6.5
  image: puppets/mint
  description: Ein Gespenst, das sich vor der Dunkelheit fürchtet, sucht ein neues Zuhause.
    Figurentheater ab vier Jahren.

- title: Sprachcafé
  venue: Kleeblattbühne
  category: other
  hours: 15:00-17:30
  free: true
  image: coffee/apricot
  description: An jedem Tisch wird eine andere Sprache gesprochen. Setz dich dazu, egal wie
    viele Wörter du schon kannst.

- title: Raketen bauen
  venue: Wissenslabor
  category: family
  hours: 16:00-18:00
  price: 4
  image: rocket/midnight
  description: Aus Flaschen und Pappe entstehen Wasserraketen, die wir im Hof starten. Für Kinder
    von acht bis zwölf Jahren.

- title: Fotospaziergang zu den drei Flüssen
  venue: Dreiflüssehaus
  category: other
  hours: 16:30-18:30
  free: true
  image: camera/mint
  description: Gemeinsam suchen wir Spiegelungen, Gassen und das letzte Licht. Ein Handy reicht
    als Kamera völlig aus.

- title: Klassiker in Schwarz-Weiß
  venue: Kino im Kettenhaus
  category: cinema
  hours: 17:30-19:20
  price: 6
  image: cinema/midnight
  description: Eine Komödie aus den Dreißigern, frisch restauriert. Vorher läuft wie damals
    eine Wochenschau.

- title: Zeichnen nach Feierabend
  venue: Kulturwerk am Gleis
  category: other
  hours: 18:00-20:00
  price: 7
  image: painting/mint
  description: Kurze Übungen, lange Posen und keine Noten. Papier und Kohle bekommst du vor
    Ort.

- title: Offenes Singen
  venue: Regnitzmühle
  category: concert
  hours: 18:30-20:00
  free: true
  image: choir/lagoon
  description: Popsongs und Kanons für alle, die sonst nur unter der Dusche singen. Die Texte
    stehen groß an der Wand.

- title: Brass ohne Grenzen
  venue: Isarbühne
  category: concert
  hours: 19:30-22:30
  price: 19
  highlight: true
  image: trumpet/violet
  description: Elf Bläser mischen Balkan, Funk und bayerische Tanzmusik. Die Stühle bleiben
    an diesem Abend im Lager.

- title: 'Lesung: Der Sommer der Flößer'
  venue: Gewölbe am Haidplatz
  category: other
  hours: 19:30-21:00
  price: 8
  description: Ein Roman über drei Generationen an der Donau, gelesen mit Musik. Danach ist
    Zeit für Fragen und Widmungen.

- title: Stummfilm mit Live-Klavier
  venue: Webersaal
  category: cinema
  hours: 20:00-21:45
  price: 11
  highlight: true
  image: projector/ember
  description: Verfolgungsjagden und Sahnetorten von 1924, begleitet von einer Pianistin, die
    alles im Moment erfindet.

- title: 'Jazzkonzert: Trio Blaue Stunde'
  venue: Burgkeller
  category: concert
  hours: 20:00-22:30
  price: 14
  image: saxophone/lagoon
  description: Saxofon, Bass und Schlagzeug im Sandsteinkeller. Zwei Sets mit eigenen Stücken
    und alten Balladen.

- title: Improtheater auf Zuruf
  venue: Kleine Bühne Schwabing
  category: other
  hours: 20:00-22:00
  price: 13
  image: masks/lagoon
  description: Du gibst das Stichwort, das Ensemble macht eine Szene daraus. Niemand muss auf
    die Bühne.

- title: Tango im Spiegelsaal
  venue: Spiegelfabrik Süd
  category: nightlife
  hours: 20:30-00:30
  price: 10
  highlight: true
  image: dance/midnight
  description: Eine Milonga mit Bandoneon und Geige. Wer noch nie getanzt hat, kommt zur Schnupperstunde
    am Anfang.

- title: Überraschungspremiere
  venue: Lichtspiele Aurora
  category: cinema
  hours: 20:45-23:00
  price: 7
  image: popcorn/violet
  description: Ein Film vor dem Kinostart, den Titel erfährst du erst im Saal. Horror ist ausgeschlossen.

- title: Drei Bands, ein Ticket
  venue: Kulturwerk am Gleis
  category: concert
  hours: 21:00-23:59
  price: 10
  image: stage/ember
  description: Gitarrenmusik aus den Proberäumen der Stadt. Jede Band hat vierzig Minuten, die
    Reihenfolge wird ausgelost.

- title: Nachtwächterrunde
  venue: Rebenkeller
  category: other
  hours: '21:30'
  price: 9
  image: old-town/midnight
  description: Mit Laterne und Hellebarde durch dunkle Gassen. Die Runde endet mit einem Schoppen
    im Keller.

- title: Karaoke mit Band
  venue: Schanzwerk
  category: nightlife
  hours: 22:00-02:00
  free: true
  image: microphone/ember
  description: Such dir eines von zweihundert Liedern aus, die Band spielt live dazu. Mitsingen
    aus der Menge zählt auch.

- title: Soul und Sours
  venue: Bar Spätzünder
  category: nightlife
  hours: 22:30-03:00
  free: true
  image: cocktails/lagoon
  description: Alte Singles vom Plattenteller und eine kurze Karte mit sauren Drinks. Reservieren
    kannst du nicht.

- title: Neonnacht
  venue: Bleistiftwerk
  category: nightlife
  hours: 23:00-05:00
  price: 9
  highlight: true
  image: disco/violet
  description: Die Hits der Achtziger und Neunziger auf zwei Etagen. Ab 18 Jahren, Leuchtfarbe
    gibt es am Eingang.

- title: Elektronik am Inn
  venue: Innwerk
  category: nightlife
  hours: 23:30-05:30
  image: turntable/midnight
  description: Langsamer House bis zum Sonnenaufgang über dem Fluss. Fotografieren ist auf der
    Tanzfläche nicht erlaubt.

- title: Tanz in der Wagenhalle
  venue: Kulturwerk am Gleis
  category: nightlife
  hours: 23:45-06:00
  price: 8
  image: drums/violet
  description: Afrobeats, Cumbia und alles, was in die Beine geht. Ab 18 Jahren, der Zugang
    ist stufenlos.
