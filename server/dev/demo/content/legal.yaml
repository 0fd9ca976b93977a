- slug: imprint
  language: de
  title: Impressum
  body: |-
    Dies ist eine Demo von Ringsum. Alle Termine, Orte, Meldungen und Wohnungen sind erfunden.

    ## Anbieter

    Ringsum Demo-Redaktion
    Beispielstraße 1
    80331 München

    ## Kontakt

    kontakt@example.org

- slug: imprint
  language: en
  title: Imprint
  body: |-
    This is a demo of Ringsum. All events, venues, articles and listings are invented.

    ## Provider

    Ringsum Demo-Redaktion
    Beispielstraße 1
    80331 München, Germany

    ## Contact

    kontakt@example.org
