# "author" is an index into the members of dev/logins.json.

- author: 0
  city: muenchen
  hours_ago: 0.2
  text: Was für ein Abend an der Isarbühne! Die dritte Band kannte keiner, und am Ende wollte
    niemand heim.
  photos:
    - stage/violet
    - saxophone/midnight
    - cocktails/ember

- author: 1
  city: nuernberg
  hours_ago: 1.2
  text: Einmal früh aufgestanden und die Burg ganz für mich gehabt. Lohnt sich, auch wenn der
    Wecker wehtut.
  photos:
    - castle/azure

- author: 2
  city: regensburg
  hours_ago: 3
  text: Kennt jemand einen Chor, der noch Leute ohne Notenkenntnisse nimmt? Bin neu in der Stadt
    und singe gern, nur nicht immer richtig.
  photos: []

- author: 3
  city: augsburg
  hours_ago: 6
  text: 'Ausbeute vom Flohmarkt: ein Radio, das tatsächlich läuft, und ein Kleid für acht Euro.
    Gesucht hatte ich eigentlich einen Topf.'
  photos:
    - vintage/azure
    - clothes/apricot

- author: 0
  city: muenchen
  hours_ago: 11
  text: Mit dem ersten Zug in die Berge, mit dem letzten zurück. Dazwischen ein See, eine Breze
    und kein Empfang. Genau so war es gedacht.
  photos:
    - alps/apricot
    - songbird/mint
    - pretzel/azure
    - alps/midnight

- author: 4
  city: wuerzburg
  hours_ago: 19
  text: Feierabend im Weinberg, gegenüber die Festung. Mehr Programm brauche ich heute nicht.
  photos:
    - vineyard/apricot

- author: 1
  city: fuerth
  hours_ago: 26
  text: Im Sprachcafé eine Stunde Italienisch geredet, mit ungefähr vierzig Wörtern. Der Kuchen
    hat geholfen.
  photos:
    - coffee/apricot

- author: 2
  city: passau
  hours_ago: 34
  text: 'Tipp für Regentage: Die Orgel um zwölf kostet nichts und dauert genau eine Mittagspause.'
  photos: []

- author: 3
  city: ingolstadt
  hours_ago: 47
  text: Feierabendrunde durch den Auwald. Nette Gruppe, gemütliches Tempo, und an der Wiese
    stiegen die Drachen.
  photos:
    - bicycle/mint
    - kites/azure

- author: 4
  city: bamberg
  hours_ago: 58
  text: 'Besuch aus Hamburg durch die Stadt geführt. Fazit der Gäste: zu viele Hügel, aber wir
    kommen wieder.'
  photos:
    - old-town/apricot
    - market/mint
    - pretzel/honey

- author: 1
  city: erlangen
  hours_ago: 75
  text: Zum ersten Mal die Ringe des Saturn mit eigenen Augen gesehen. Meine Tochter will jetzt
    Astronautin werden.
  photos:
    - planets/midnight

- author: 0
  city: muenchen
  hours_ago: 98
  text: „Licht und Linie“ ist klein, aber richtig gut gehängt. Nehmt die Führung um vier mit.
  photos:
    - gallery/azure
