# Invented venues. Events refer to them by name.

- name: Kulturwerk am Gleis
  city: muenchen
  address: Atelierstraße 14, 81671 München
  lat: 48.1242
  lon: 11.6061

- name: Isarbühne
  city: muenchen
  address: Zeppelinstraße 51, 81669 München
  lat: 48.1285
  lon: 11.5838

- name: Lichtspiele Aurora
  city: muenchen
  address: Müllerstraße 28, 80469 München
  lat: 48.1312
  lon: 11.5706

- name: Galerie am Hof
  city: muenchen
  address: Türkenstraße 34, 80333 München
  lat: 48.1487
  lon: 11.5741

- name: Amaliensaal
  city: muenchen
  address: Prannerstraße 9, 80333 München
  lat: 48.1413
  lon: 11.5732

- name: Club Föhnlage
  city: muenchen
  address: Sonnenstraße 18, 80331 München
  lat: 48.1363
  lon: 11.5658

- name: Westendhöfe
  city: muenchen
  address: Gollierstraße 40, 80339 München
  lat: 48.1363
  lon: 11.5398

- name: Kleine Bühne Schwabing
  city: muenchen
  address: Haimhauserstraße 12, 80802 München
  lat: 48.1626
  lon: 11.5893

- name: Parkpavillon Nord
  city: muenchen
  address: Gyßlingstraße 20, 80805 München
  lat: 48.1668
  lon: 11.6004

- name: Sternwarte am Würmhang
  city: muenchen
  address: Planegger Straße 90, 81241 München
  lat: 48.1383
  lon: 11.4552

- name: Bar Spätzünder
  city: muenchen
  address: Gärtnerplatz 7, 80469 München
  lat: 48.1317
  lon: 11.576

- name: Pegnitzhalle
  city: nuernberg
  address: Hintere Insel Schütt 20, 90403 Nürnberg
  lat: 49.4529
  lon: 11.0856

- name: Kino im Kettenhaus
  city: nuernberg
  address: Maxplatz 30, 90403 Nürnberg
  lat: 49.4546
  lon: 11.0723

- name: Bleistiftwerk
  city: nuernberg
  address: Fürther Straße 64, 90429 Nürnberg
  lat: 49.4508
  lon: 11.0523

- name: Burgkeller
  city: nuernberg
  address: Obere Schmiedgasse 40, 90403 Nürnberg
  lat: 49.4572
  lon: 11.0759

- name: Webersaal
  city: augsburg
  address: Provinostraße 30, 86153 Augsburg
  lat: 48.364
  lon: 10.9108

- name: Lechtheater
  city: augsburg
  address: Vorderer Lech 22, 86150 Augsburg
  lat: 48.3659
  lon: 10.9011

- name: Alte Turbinenhalle
  city: augsburg
  address: Am Schwall 5, 86150 Augsburg
  lat: 48.3628
  lon: 10.9038

- name: Donauspeicher
  city: regensburg
  address: Werftstraße 12, 93059 Regensburg
  lat: 49.0227
  lon: 12.1021

- name: Gewölbe am Haidplatz
  city: regensburg
  address: Haidplatz 11, 93047 Regensburg
  lat: 49.0201
  lon: 12.0929

- name: Schanzwerk
  city: ingolstadt
  address: Jahnstraße 15, 85049 Ingolstadt
  lat: 48.7624
  lon: 11.4157

- name: Donaupavillon
  city: ingolstadt
  address: Donaulände 4, 85049 Ingolstadt
  lat: 48.7627
  lon: 11.4308

- name: Mainkai-Forum
  city: wuerzburg
  address: Kranenkai 6, 97070 Würzburg
  lat: 49.7964
  lon: 9.9263

- name: Rebenkeller
  city: wuerzburg
  address: Sanderstraße 17, 97070 Würzburg
  lat: 49.7886
  lon: 9.9311

- name: Hugenottenhof
  city: erlangen
  address: Goethestraße 25, 91054 Erlangen
  lat: 49.5958
  lon: 11.0031

- name: Wissenslabor
  city: erlangen
  address: Schuhstraße 32, 91052 Erlangen
  lat: 49.5929
  lon: 11.0083

- name: Spiegelfabrik Süd
  city: fuerth
  address: Kaiserstraße 80, 90763 Fürth
  lat: 49.4649
  lon: 10.9948

- name: Kleeblattbühne
  city: fuerth
  address: Gustavstraße 36, 90762 Fürth
  lat: 49.4796
  lon: 10.9879

- name: Regnitzmühle
  city: bamberg
  address: Untere Mühlbrücke 3, 96047 Bamberg
  lat: 49.8903
  lon: 10.887

- name: Gärtnerscheune
  city: bamberg
  address: Mittelstraße 28, 96052 Bamberg
  lat: 49.9007
  lon: 10.8922

- name: Dreiflüssehaus
  city: passau
  address: Ort 9, 94032 Passau
  lat: 48.5741
  lon: 13.4741

- name: Innwerk
  city: passau
  address: Schmiedgasse 14, 94032 Passau
  lat: 48.5706
  lon: 13.4668
