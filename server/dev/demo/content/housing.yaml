# Invented listings. Type, city and district together identify one.

- type: flat
  city: muenchen
  district: Sendling
  rent_base: 940
  rent_extras: 200
  deposit: 2820
  size_sqm: 48
  rooms: 2
  available_in_days: 20
  hours_ago: 2
  photos:
    - living-room/linen
    - kitchen/linen
    - bedroom/linen
    - bathroom/linen
    - balcony/linen
  energy:
    energy_certificate_type: consumption
    final_energy: 92
    energy_class: C
    construction_year: 1998
    heating_source: Fernwärme
    energy_issued_on: 2024-01-03

- type: shared_room
  city: nuernberg
  district: Gostenhof
  rent_base: 360
  rent_extras: 85
  deposit: 720
  size_sqm: 17
  rooms: 1
  available_in_days: 0
  hours_ago: 6
  photos:
    - study/slate
    - kitchen/slate
    - bathroom/slate
  energy:
    energy_certificate_type: consumption
    final_energy: 138
    energy_class: E
    construction_year: 1908
    heating_source: Gas
    energy_issued_on: 2025-02-04

- type: temporary
  city: regensburg
  district: Stadtamhof
  rent_base: 690
  rent_extras: 140
  deposit: 1380
  size_sqm: 34
  rooms: 1
  available_in_days: 12
  hours_ago: 12
  min_months: 3
  max_months: 9
  photos:
    - attic/sage
    - kitchen/sage
    - bathroom/sage
  energy:
    energy_certificate_type: exempt

- type: flat
  city: augsburg
  district: Textilviertel
  rent_base: 880
  rent_extras: 210
  deposit: 2640
  size_sqm: 71
  rooms: 3
  available_in_days: 45
  hours_ago: 20
  photos:
    - bedroom/petrol
    - living-room/petrol
    - dining-room/petrol
    - kitchen/petrol
    - bathroom/petrol
  energy:
    energy_certificate_type: demand
    final_energy: 41
    energy_class: A
    construction_year: 2019
    heating_source: Wärmepumpe
    primary_energy: 74
    energy_issued_on: 2024-04-06

- type: shared_room
  city: muenchen
  district: Maxvorstadt
  rent_base: 590
  rent_extras: 100
  deposit: 1180
  size_sqm: 16
  rooms: 1
  available_in_days: 7
  hours_ago: 30
  min_months: 6
  photos:
    - study/sage
    - dining-room/sage
    - bathroom/sage
  energy:
    energy_certificate_type: consumption
    final_energy: 121
    energy_class: D
    construction_year: 1962
    heating_source: Fernwärme
    energy_issued_on: 2025-05-07

- type: flat
  city: wuerzburg
  district: Sanderau
  rent_base: 640
  rent_extras: 160
  deposit: 1920
  size_sqm: 54
  rooms: 2
  available_in_days: 30
  hours_ago: 42
  photos:
    - apartment-house/slate
    - kitchen/slate
    - bedroom/slate
    - balcony/slate
  energy:
    energy_certificate_type: consumption
    final_energy: 110
    energy_class: D
    construction_year: 1957
    heating_source: Gas
    energy_issued_on: 2026-06-08

- type: flat
  city: bamberg
  district: Inselstadt
  rent_base: 790
  rent_extras: 180
  deposit: 2370
  size_sqm: 68
  rooms: 2.5
  available_in_days: 0
  hours_ago: 56
  photos:
    - dining-room/linen
    - bedroom/linen
    - kitchen/linen
    - bathroom/linen
  energy:
    energy_certificate_type: exempt

- type: temporary
  city: muenchen
  district: Haidhausen
  rent_base: 1190
  rent_extras: 210
  deposit: 2380
  size_sqm: 42
  rooms: 1.5
  available_in_days: 5
  hours_ago: 72
  min_months: 2
  max_months: 6
  photos:
    - living-room/petrol
    - bedroom/petrol
    - kitchen/petrol
  energy:
    energy_certificate_type: consumption
    final_energy: 98
    energy_class: C
    construction_year: 1985
    heating_source: Fernwärme
    energy_issued_on: 2025-08-10

- type: shared_room
  city: passau
  district: Innstadt
  rent_base: 290
  rent_extras: 70
  deposit: 580
  size_sqm: 15
  rooms: 1
  available_in_days: 18
  hours_ago: 90
  photos:
    - attic/linen
    - kitchen/linen

- type: flat
  city: nuernberg
  district: St. Johannis
  rent_base: 970
  rent_extras: 230
  deposit: 2910
  size_sqm: 82
  rooms: 3
  available_in_days: 50
  hours_ago: 110
  photos:
    - balcony/sage
    - dining-room/sage
    - living-room/sage
    - kitchen/sage
    - bathroom/sage
  energy:
    energy_certificate_type: demand
    final_energy: 84
    energy_class: C
    construction_year: 1926
    heating_source: Fernwärme
    primary_energy: 59
    energy_issued_on: 2024-10-12

- type: shared_room
  city: erlangen
  district: Röthelheimpark
  rent_base: 410
  rent_extras: 90
  deposit: 820
  size_sqm: 19
  rooms: 1
  available_in_days: 25
  hours_ago: 132
  min_months: 12
  photos:
    - bedroom/slate
    - kitchen/slate
    - bathroom/slate
  energy:
    energy_certificate_type: demand
    final_energy: 58
    energy_class: B
    construction_year: 2008
    heating_source: Fernwärme
    primary_energy: 41
    energy_issued_on: 2025-11-13

- type: flat
  city: ingolstadt
  district: Altstadt
  rent_base: 720
  rent_extras: 170
  deposit: 2160
  size_sqm: 52
  rooms: 2
  available_in_days: 14
  hours_ago: 156
  photos:
    - living-room/sage
    - kitchen/sage
    - bedroom/sage
  energy:
    energy_certificate_type: consumption
    final_energy: 104
    energy_class: D
    construction_year: 1979
    heating_source: Gas
    energy_issued_on: 2026-12-14

- type: flat
  city: muenchen
  district: Neuhausen
  rent_base: 1620
  rent_extras: 280
  deposit: 4860
  size_sqm: 78
  rooms: 3
  available_in_days: 60
  hours_ago: 182
  photos:
    - dining-room/petrol
    - living-room/petrol
    - bedroom/petrol
    - kitchen/petrol
    - bathroom/petrol
  energy:
    energy_certificate_type: demand
    final_energy: 28
    energy_class: A+
    construction_year: 2023
    heating_source: Wärmepumpe
    primary_energy: 50
    energy_issued_on: 2024-01-15

- type: temporary
  city: fuerth
  district: Südstadt
  rent_base: 560
  rent_extras: 130
  size_sqm: 31
  rooms: 1
  available_in_days: 0
  hours_ago: 210
  min_months: 1
  max_months: 12
  photos:
    - bedroom/linen
    - bathroom/linen
  energy:
    energy_certificate_type: none

- type: shared_room
  city: muenchen
  district: Giesing
  rent_base: 480
  rent_extras: 95
  deposit: 960
  size_sqm: 13
  rooms: 1
  available_in_days: 10
  hours_ago: 240
  photos:
    - study/linen
    - kitchen/linen
    - bathroom/linen
  energy:
    energy_certificate_type: consumption
    final_energy: 146
    energy_class: E
    construction_year: 1955
    heating_source: Gas
    energy_issued_on: 2026-03-17

- type: flat
  city: regensburg
  district: Westenviertel
  rent_base: 830
  rent_extras: 190
  deposit: 2490
  size_sqm: 60
  rooms: 2
  available_in_days: 35
  hours_ago: 272
  photos:
    - living-room/slate
    - kitchen/slate
    - bedroom/slate
    - balcony/slate
  energy:
    energy_certificate_type: demand
    final_energy: 52
    energy_class: B
    construction_year: 2014
    heating_source: Holzpellets
    primary_energy: 16
    energy_issued_on: 2024-04-18

- type: shared_room
  city: augsburg
  district: Antonsviertel
  rent_base: 350
  rent_extras: 80
  deposit: 700
  size_sqm: 18
  rooms: 1
  available_in_days: 0
  hours_ago: 306
  photos:
    - bedroom/petrol
    - kitchen/petrol
  energy:
    energy_certificate_type: consumption
    final_energy: 127
    energy_class: D
    construction_year: 1964
    heating_source: Gas
    energy_issued_on: 2025-05-19

- type: flat
  city: fuerth
  district: Innenstadt
  rent_base: 610
  rent_extras: 170
  deposit: 1830
  size_sqm: 63
  rooms: 2.5
  available_in_days: 21
  hours_ago: 342
  photos:
    - apartment-house/sage
    - kitchen/sage
    - dining-room/sage
    - bedroom/sage
  energy:
    energy_certificate_type: exempt

- type: temporary
  city: nuernberg
  district: Wöhrd
  rent_base: 740
  rent_extras: 150
  deposit: 1480
  size_sqm: 38
  rooms: 1.5
  available_in_days: 9
  hours_ago: 380
  min_months: 3
  max_months: 12
  photos:
    - balcony/linen
    - living-room/linen
    - bedroom/linen
  energy:
    energy_certificate_type: consumption
    final_energy: 89
    energy_class: C
    construction_year: 1994
    heating_source: Fernwärme
    energy_issued_on: 2024-07-21

- type: shared_room
  city: wuerzburg
  district: Grombühl
  rent_base: 320
  rent_extras: 75
  deposit: 640
  size_sqm: 14
  rooms: 1
  available_in_days: 40
  hours_ago: 420
  photos:
    - study/sage
    - kitchen/sage

- type: flat
  city: muenchen
  district: Pasing
  rent_base: 1080
  rent_extras: 220
  size_sqm: 55
  rooms: 2
  available_in_days: 28
  hours_ago: 462
  photos:
    - bedroom/slate
    - living-room/slate
    - kitchen/slate
    - bathroom/slate
  energy:
    energy_certificate_type: consumption
    final_energy: 72
    energy_class: B
    construction_year: 2004
    heating_source: Gas
    energy_issued_on: 2026-09-03

- type: flat
  city: passau
  district: Haidenhof
  rent_base: 520
  rent_extras: 150
  deposit: 1560
  size_sqm: 50
  rooms: 2
  available_in_days: 0
  hours_ago: 506
  photos:
    - kitchen/linen
    - living-room/linen
  energy:
    energy_certificate_type: consumption
    final_energy: 168
    energy_class: F
    construction_year: 1968
    heating_source: Heizöl
    energy_issued_on: 2024-10-04

- type: temporary
  city: erlangen
  district: Zentrum
  rent_base: 650
  rent_extras: 120
  deposit: 1300
  size_sqm: 26
  rooms: 1
  available_in_days: 3
  hours_ago: 552
  min_months: 2
  max_months: 6
  photos:
    - study/slate
    - kitchen/slate
    - bathroom/slate
  energy:
    energy_certificate_type: consumption
    final_energy: 95
    energy_class: C
    construction_year: 1990
    heating_source: Fernwärme
    energy_issued_on: 2025-11-05

- type: shared_room
  city: bamberg
  district: Gärtnerstadt
  rent_base: 310
  rent_extras: 80
  deposit: 620
  size_sqm: 20
  rooms: 1
  available_in_days: 15
  hours_ago: 600
  photos:
    - attic/sage
    - dining-room/sage
  energy:
    energy_certificate_type: exempt

- type: flat
  city: muenchen
  district: Schwabing
  rent_base: 2150
  rent_extras: 350
  deposit: 6450
  size_sqm: 104
  rooms: 4
  available_in_days: 75
  hours_ago: 650
  photos:
    - living-room/sage
    - dining-room/sage
    - bedroom/sage
    - kitchen/sage
    - bathroom/sage
    - balcony/sage
  energy:
    energy_certificate_type: demand
    final_energy: 118
    energy_class: D
    construction_year: 1911
    heating_source: Fernwärme
    primary_energy: 83
    energy_issued_on: 2024-01-07

- type: shared_room
  city: regensburg
  district: Kumpfmühl
  rent_base: 380
  rent_extras: 85
  deposit: 760
  size_sqm: 16
  rooms: 1
  available_in_days: 22
  hours_ago: 702
  photos: []

- type: temporary
  city: ingolstadt
  district: Friedrichshofen
  rent_base: 780
  rent_extras: 160
  deposit: 1560
  size_sqm: 40
  rooms: 2
  available_in_days: 0
  hours_ago: 756
  min_months: 1
  max_months: 6
  photos:
    - kitchen/petrol
    - bedroom/petrol
  energy:
    energy_certificate_type: demand
    final_energy: 46
    energy_class: A
    construction_year: 2017
    heating_source: Wärmepumpe
    primary_energy: 83
    energy_issued_on: 2026-03-09

- type: shared_room
  city: ingolstadt
  district: Haunwöhr
  rent_base: 370
  rent_extras: 80
  size_sqm: 18
  rooms: 1
  available_in_days: 33
  hours_ago: 812
  photos:
    - study/linen
    - balcony/linen
  energy:
    energy_certificate_type: consumption
    final_energy: 115
    energy_class: D
    construction_year: 1982
    heating_source: Gas
    energy_issued_on: 2024-04-10

- type: temporary
  city: muenchen
  district: Westend
  rent_base: 520
  rent_extras: 70
  deposit: 1040
  size_sqm: 14
  rooms: 1
  available_in_days: 6
  hours_ago: 870
  min_months: 2
  max_months: 4
  photos:
    - bedroom/sage
    - kitchen/sage
  energy:
    energy_certificate_type: none

- type: flat
  city: erlangen
  district: Bruck
  rent_base: 760
  rent_extras: 180
  deposit: 2280
  size_sqm: 58
  rooms: 2
  available_in_days: 42
  hours_ago: 930
  photos:
    - apartment-house/linen
    - living-room/linen
    - bedroom/linen
  energy:
    energy_certificate_type: consumption
    final_energy: 99
    energy_class: C
    construction_year: 1996
    heating_source: Fernwärme
    energy_issued_on: 2026-06-12
