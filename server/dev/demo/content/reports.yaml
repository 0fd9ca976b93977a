# Guests' reports for the admin's queue. "key" holds the arguments of the target's build_id.

- type: event
  key: [event, Lange Nacht der Galerien]
  reason: incorrect
  details: Auf dem Plakat steht, dass es erst um 19 Uhr losgeht.

- type: housing
  key: [listing, muenchen Sendling flat]
  reason: outdated
  details: Der Anbieter schreibt, die Wohnung sei schon vergeben.
