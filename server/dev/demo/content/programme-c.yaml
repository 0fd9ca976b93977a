# One of three programmes that take turns by calendar day. Hours are Berlin time; an end
# before the start lies on the next day, and a start alone means an open end.

- title: Vogelstimmen im Morgengrauen
  venue: Regnitzmühle
  category: other
  hours: 06:15-08:00
  free: true
  image: songbird/mint
  description: Ein Spaziergang durch den Hain mit gespitzten Ohren. Ferngläser kannst du ausleihen.

- title: Bauernmarkt im Hof
  venue: Kleeblattbühne
  category: other
  hours: 07:30-13:00
  free: true
  image: market/azure
  description: Käse, Brot und Gemüse von Höfen aus dem Knoblauchsland. An vielen Ständen darfst
    du probieren.

- title: Radlflohmarkt
  venue: Kulturwerk am Gleis
  category: fleamarket
  hours: 09:00-14:00
  free: true
  image: bicycle/honey
  description: Gebrauchte Räder vom Laufrad bis zum Lastenrad. Die Werkstatt prüft vor dem Kauf
    Bremsen und Licht.

- title: Kindersachenbasar
  venue: Schanzwerk
  category: fleamarket
  hours: 09:30-13:00
  free: true
  image: clothes/mint
  description: Kleidung bis Größe 164, Spielzeug und Kinderwagen, nach Größen sortiert. Schwangere
    dürfen eine halbe Stunde früher hinein.

- title: Mit der alten Tram durch die Stadt
  venue: Bleistiftwerk
  category: family
  hours: 10:00-11:30
  price: 8
  image: tram/apricot
  description: Eine Rundfahrt im Wagen von 1958, mit Schaffner und Lochzange. Kinder dürfen
    an der Endstation klingeln.

- title: Frühstückskino
  venue: Lichtspiele Aurora
  category: cinema
  hours: 10:30-12:45
  price: 14
  image: coffee/rose
  description: Erst Croissant und Milchkaffee, dann eine französische Komödie. Das Frühstück
    ist im Preis enthalten.

- title: 'Stadtführung: Türme und Geschichten'
  venue: Amaliensaal
  category: other
  hours: 11:00-13:00
  price: 15
  image: twin-towers/apricot
  description: Vier Türme, zwei Innenhöfe und ein Fußabdruck des Teufels. Zum Schluss steigen
    wir zur Aussicht hinauf.

- title: Schiffsrunde für Familien
  venue: Dreiflüssehaus
  category: family
  hours: 12:00-13:15
  price: 9
  image: bridge/azure
  description: Einmal dorthin, wo Donau, Inn und Ilz zusammenfließen. Kinder bekommen an Bord
    ein Rätselheft.

- title: Farbenlabor
  venue: Kulturwerk am Gleis
  category: family
  hours: 14:00-16:00
  free: true
  image: painting/azure
  description: Aus Rotkohl, Kurkuma und Kreide rühren wir Farben an und malen ein Riesenbild.
    Ab vier Jahren.

- title: Schach im Foyer
  venue: Mainkai-Forum
  category: other
  hours: '14:30'
  free: true
  description: Zwölf Bretter stehen bereit, für die erste Partie genauso wie fürs Blitzturnier.
    Komm vorbei, wann du magst.

- title: Der Drache, der nicht fliegen wollte
  venue: Pegnitzhalle
  category: family
  hours: 15:00-16:10
  price: 8
  highlight: true
  image: dinosaur/rose
  description: Ein Musical über Mut und gute Freunde, mit Liedern zum Mitsingen. Für Kinder
    ab vier Jahren.

- title: Vorlesestunde
  venue: Gewölbe am Haidplatz
  category: family
  hours: 16:00-16:45
  free: true
  image: library/rose
  description: Geschichten auf Deutsch und in einer zweiten Sprache, jedes Mal einer anderen.
    Kissen sind genug da.

- title: Nachtflohmarkt
  venue: Alte Turbinenhalle
  category: fleamarket
  hours: 17:00-23:00
  price: 4
  highlight: true
  image: vintage/violet
  description: 'Stöbern unter Lichterketten: Design, Vintage-Mode und Kurioses an achtzig Ständen.
    Dazu gibt es Musik und Essen aus aller Welt.'

- title: Schafkopf lernen
  venue: Westendhöfe
  category: other
  hours: 17:30-20:30
  free: true
  image: games/mint
  description: Ober, Unter und die Frage, wer mit wem spielt. Geduldige Leute erklären es dir
    an offenen Karten.

- title: Kellerbier und Brotzeit
  venue: Gärtnerscheune
  category: other
  hours: 18:00-21:00
  price: 17
  image: pretzel/honey
  description: Fünf kleine Brauereien schenken aus und erzählen von ihrem Handwerk. Ab 16 Jahren,
    die Brotzeit ist dabei.

- title: Bergfilmabend
  venue: Kulturwerk am Gleis
  category: cinema
  hours: 18:30-20:30
  price: 9
  image: alps/midnight
  description: Vier Filme über Wände, Gletscher und das Umkehren. In der Pause gibt es Tourentipps
    für die Anreise mit dem Zug.

- title: Science Slam
  venue: Wissenslabor
  category: other
  hours: 19:00-21:30
  price: 5
  image: microphone/midnight
  description: Forschende erklären ihre Arbeit in zehn Minuten. Gewonnen hat, wer den lautesten
    Applaus bekommt.

- title: 'Klavierabend: Nocturnes'
  venue: Amaliensaal
  category: concert
  hours: 19:30-21:30
  price: 26
  highlight: true
  image: piano/ember
  description: Nachtstücke von Field, Chopin und Fauré bei gedämpftem Licht. Restkarten für
    alle unter 30 gibt es an der Abendkasse.

- title: Gospel im Speicher
  venue: Donauspeicher
  category: concert
  hours: 19:30-21:15
  free: true
  image: choir/violet
  description: Sechzig Stimmen und eine Hammondorgel. Der Eintritt ist frei, Spenden gehen an
    die Jugendarbeit.

- title: 'Kabarett: Passt scho'
  venue: Lechtheater
  category: other
  hours: 20:00-22:10
  price: 19
  image: masks/midnight
  description: Ein Abend über Bauanträge, Nachbarn und die Kunst, sich nicht aufzuregen. Mit
    einer Pause.

- title: Gitarren am Main
  venue: Mainkai-Forum
  category: concert
  hours: 20:00-22:30
  free: true
  highlight: true
  image: guitar/ember
  description: Flamenco, Fingerstyle und Bossa nova mit Blick aufs Wasser. Bei Regen zieht das
    Konzert in den Saal um.

- title: Kino im Original
  venue: Hugenottenhof
  category: cinema
  hours: 20:15-22:30
  price: 7
  image: cinema/violet
  description: Ein Roadmovie aus Irland auf Englisch mit Untertiteln. Studierende zahlen zwei
    Euro weniger.

- title: Bigband der Hochschule
  venue: Kulturwerk am Gleis
  category: concert
  hours: 20:45-22:45
  price: 10
  image: saxophone/ember
  description: Achtzehn Leute spielen Jazz von Basie bis heute. Vor der Bühne ist Platz zum
    Tanzen.

- title: Open-Air-Kino im Innenhof
  venue: Kino im Kettenhaus
  category: cinema
  hours: 21:00-23:15
  price: 9.5
  image: projector/midnight
  description: Ein Publikumsliebling unter freiem Himmel, mit Decken und Liegestühlen. Bei Kälte
    oder Regen spielen wir im Saal.

- title: Irish Session
  venue: Burgkeller
  category: concert
  hours: '21:00'
  free: true
  image: violin/ember
  description: Fiddle, Flöte und Bodhrán am runden Tisch. Wer ein Instrument mitbringt, spielt
    mit.

- title: Salsa-Nacht
  venue: Donaupavillon
  category: nightlife
  hours: 21:30-02:00
  price: 7
  image: dance/violet
  description: Salsa und Bachata auf Parkett, mit einem kurzen Kurs zum Einstieg. Getanzt wird
    mit wechselnden Partnern.

- title: Gruselfilm um elf
  venue: Spiegelfabrik Süd
  category: cinema
  hours: 23:00-00:50
  price: 6
  image: popcorn/lagoon
  description: Ein Haus im Moor, ein Gast zu viel. Freigegeben ab 16 Jahren, Popcorn zum Festhalten
    gibt es an der Kasse.

- title: Kopfhörerparty
  venue: Club Föhnlage
  category: nightlife
  hours: 23:00-05:00
  price: 11
  highlight: true
  image: headphones/violet
  description: Drei Kanäle, drei DJs, und du entscheidest, wozu du tanzt. Für die Kopfhörer
    brauchst du einen Ausweis als Pfand.

- title: Dachbar bei Nacht
  venue: Bar Spätzünder
  category: nightlife
  hours: 23:15-03:00
  free: true
  image: cocktails/violet
  description: Über den Dächern gibt es Drinks, Decken und leise Elektronik. Der Aufzug fährt
    bis ganz nach oben.

- title: Indie-Tanzabend
  venue: Gewölbe am Haidplatz
  category: nightlife
  hours: 23:30-04:30
  price: 5
  image: turntable/lagoon
  description: Gitarrenhits von gestern und morgen. Wünsche kannst du auf einen Bierdeckel schreiben.

- title: Techno im Stellwerk
  venue: Kulturwerk am Gleis
  category: nightlife
  hours: 23:45-07:00
  image: stage/midnight
  description: Zwei Live-Sets und eine lange Nacht zwischen alten Hebeln. Ab 18 Jahren, ein
    Awareness-Team ist vor Ort.
