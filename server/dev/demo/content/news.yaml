# Invented articles from invented sources. An article without a city concerns all of Bavaria.

- title: Nachtlinien fahren künftig alle zehn Minuten
  city: muenchen
  source: Isarbote
  hours_ago: 0.7
  image: tram/azure
  teaser: Am Wochenende wird der Takt verdoppelt, zwei neue Linien kommen dazu. Der Stadtrat
    hat den Versuch zunächst für zwei Jahre beschlossen.

- title: Museen öffnen donnerstags bis 22 Uhr
  city: augsburg
  source: Lechpost
  hours_ago: 2
  image: gallery/rose
  teaser: Ab 18 Uhr ist der Eintritt frei. Die Stadt will damit vor allem Berufstätige und Studierende
    erreichen.

- title: Burggarten bekommt einen stufenlosen Zugang
  city: nuernberg
  source: Pegnitz-Kurier
  hours_ago: 3.5
  image: castle/azure
  teaser: Eine Rampe und ein Aufzug sollen den Weg zur Aussicht erleichtern. Während der Arbeiten
    bleibt der Garten geöffnet.

- title: Mit dem Bergbus ohne Auto zum Wanderweg
  source: Weißblau aktuell
  hours_ago: 5
  image: alps/apricot
  teaser: Sechs neue Linien verbinden Bahnhöfe mit beliebten Ausgangspunkten. Das Nahverkehrsticket
    gilt auf allen Strecken.

- title: Neue Fähre verbindet Altstadt und Wöhrd
  city: regensburg
  source: Donaublatt
  hours_ago: 8
  image: bridge/azure
  teaser: Das Solarboot nimmt zwölf Personen und ihre Räder mit. Die Überfahrt dauert vier Minuten.

- title: Genossenschaft baut 240 Wohnungen in Freiham
  city: muenchen
  source: Viertelpost
  hours_ago: 11
  image: crane/honey
  teaser: Die Mieten sollen deutlich unter dem Mietspiegel liegen. Bewerben können sich auch
    Menschen, die noch keine Mitglieder sind.

- title: Markthalle öffnet nach der Sanierung wieder
  city: passau
  source: Dreiflüsse-Anzeiger
  hours_ago: 15
  image: market/mint
  teaser: Vierzehn Stände ziehen zurück unter das alte Glasdach. Neu ist eine Küche, die Übriggebliebenes
    zum Mittagstisch verarbeitet.

- title: 'Radschnellweg nach Nürnberg: erster Abschnitt fertig'
  city: erlangen
  source: Regnitz-Rundschau
  hours_ago: 20
  image: bicycle/mint
  teaser: Vier Kilometer sind beleuchtet und kreuzungsfrei. Der Rest der Strecke folgt in zwei
    Etappen.

- title: Stadtbücherei testet Öffnung am Sonntag
  city: wuerzburg
  source: Mainspiegel
  hours_ago: 24
  teaser: Mit dem Ausweis kommst du auch ohne Personal ins Haus. Nach einem halben Jahr wird
    Bilanz gezogen.

- title: Mehr Schwimmkurse für Kinder
  city: ingolstadt
  source: Schanzer Nachrichten
  hours_ago: 28
  image: pool/azure
  teaser: Die Bäder schaffen 600 zusätzliche Plätze. Familien mit kleinem Einkommen zahlen nichts.

- title: Sandstraße wird abends zur Fußgängerzone
  city: bamberg
  source: Regnitz-Rundschau
  hours_ago: 33
  image: old-town/apricot
  teaser: Ab 18 Uhr dürfen nur noch Anwohnende einfahren. Die Wirte stellen dafür mehr Bänke
    ohne Verzehrzwang auf.

- title: Proberäume in der alten Spiegelfabrik
  city: fuerth
  source: Kleeblatt-Journal
  hours_ago: 38
  image: stage/ember
  teaser: Zwölf Bands finden ein neues Zuhause. Die Räume werden stundenweise und zum Selbstkostenpreis
    vermietet.

- title: Kulturpass gilt jetzt auch für kleine Bühnen
  source: Kulturblatt Bayern
  hours_ago: 44
  image: masks/lagoon
  teaser: Junge Leute können ihr Guthaben in 140 weiteren Theatern und Clubs einlösen. Die Anmeldung
    bleibt kostenlos.

- title: Oper verlegt ihre Proben ins Einkaufszentrum
  city: muenchen
  source: Kulturblatt Bayern
  hours_ago: 50
  image: piano/ember
  teaser: Eine Woche lang kann jeder zuhören, wie eine Inszenierung entsteht. Fragen an das
    Ensemble sind erwünscht.

- title: Flohmarkt auf der Insel Schütt wird größer
  city: nuernberg
  source: Pegnitz-Kurier
  hours_ago: 57
  image: vintage/honey
  teaser: Achtzig Standplätze kommen dazu, Kinder verkaufen weiter gebührenfrei. Die Plätze
    werden verlost.

- title: Kooperation bringt Studierende und Senioren zusammen
  city: augsburg
  source: Lechpost
  hours_ago: 66
  teaser: Wer im Alltag hilft, wohnt günstiger. Das Projekt sucht noch freie Zimmer in allen
    Stadtteilen.

- title: Römische Werkstatt unter dem Parkplatz entdeckt
  city: regensburg
  source: Donaublatt
  hours_ago: 75
  image: sculpture/honey
  teaser: Bei Kanalarbeiten kamen ein Brennofen und Hunderte Scherben zum Vorschein. Führungen
    über die Grabung sind geplant.

- title: Tausend neue Bäume für die Altstadt
  city: muenchen
  source: Isarbote
  hours_ago: 84
  image: twin-towers/apricot
  teaser: Plätze und breite Straßen sollen mehr Schatten bekommen. Standorte kannst du noch
    bis Monatsende vorschlagen.

- title: 'Nebenkosten prüfen: Beratung wird kostenlos'
  source: Weißblau aktuell
  hours_ago: 96
  image: living-room/sage
  teaser: Mietervereine bieten in zehn Städten offene Sprechstunden an. Mitbringen solltest
    du Mietvertrag und Abrechnung.

- title: Straßenmusik braucht keine Genehmigung mehr
  city: wuerzburg
  source: Mainspiegel
  hours_ago: 110
  image: guitar/dusk
  teaser: Wer ohne Verstärker spielt und halbstündlich den Platz wechselt, darf einfach loslegen.

- title: Schulklasse entdeckt einen Asteroiden
  city: erlangen
  source: Regnitz-Rundschau
  hours_ago: 125
  image: planets/midnight
  teaser: Auf Aufnahmen der Sternwarte fiel den Jugendlichen ein wandernder Punkt auf. Jetzt
    dürfen sie einen Namen vorschlagen.

- title: Hochwasserschutz am Inn ist fertig
  city: passau
  source: Dreiflüsse-Anzeiger
  hours_ago: 140
  teaser: Mobile Wände schützen künftig rund 200 Häuser. Die Promenade ist wieder durchgehend
    begehbar.

- title: Aus dem Parkdeck wird ein Spielplatz
  city: ingolstadt
  source: Schanzer Nachrichten
  hours_ago: 160
  image: kites/azure
  teaser: Kinder haben mitgeplant und sich eine Seilbahn gewünscht. Sie bekommen zwei.

- title: Kleine Brauereien teilen sich eine Abfüllanlage
  city: bamberg
  source: Kulturblatt Bayern
  hours_ago: 180
  image: pretzel/honey
  teaser: Sieben Familienbetriebe gründen eine Genossenschaft. So sollen auch seltene Sorten
    erhalten bleiben.

- title: Verein rettet das älteste Kino der Stadt
  city: fuerth
  source: Kleeblatt-Journal
  hours_ago: 205
  image: projector/lagoon
  teaser: Mehr als 900 Menschen haben einen Sessel gespendet. Das Programm gestalten künftig
    die Mitglieder.

- title: Bibliothek verleiht jetzt auch Bohrmaschinen
  city: nuernberg
  source: Viertelpost
  hours_ago: 230
  image: library/mint
  teaser: Werkzeug, Instrumente und ein Teleskop stehen im neuen Regal der Dinge. Die Leihfrist
    beträgt zwei Wochen.
