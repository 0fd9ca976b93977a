"""The German and English words that files use for our enumerations."""

from ringsum.imports.parsers.text import fold_text


def index_labels(labels_by_value: dict[str, str]) -> dict[str, str]:
    """Map each comma-separated label, and the value itself, from folded text to the value."""
    return {
        fold_text(label): value
        for value, labels in labels_by_value.items()
        for label in [value, *labels.split(",")]
    }


CATEGORY_LABELS = index_labels(
    {
        "concert": "Konzert, Konzerte, Musik, Concerts, Music",
        "cinema": "Kino, Film, Filme, Movie, Movies",
        "exhibition": "Ausstellung, Ausstellungen, Museum, Exhibitions",
        "fleamarket": "Flohmarkt, Flohmärkte, Trödelmarkt, Flea market, Flea markets",
        "family": "Familie, Familien, Kinder, Children, Kids",
        "nightlife": "Nachtleben, Party, Partys, Club",
        "other": "Sonstiges, Sonstige, Andere, Weitere",
    }
)
# A sheet's category must be known, so it also accepts genres without a category of their own.
SHEET_CATEGORY_LABELS = CATEGORY_LABELS | index_labels(
    {
        "other": "Theater, Theatre, Lesung, Reading, Vortrag, Talk, Führung, Tour, Kabarett, "
        "Comedy, Tanz, Dance, Sport, Markt, Market, Fest, Festival, Workshop, Kurs"
    }
)
EVENT_STATUS_LABELS = index_labels(
    {
        "published": "veröffentlicht, findet statt, bestätigt, confirmed",
        "cancelled": "abgesagt, entfällt, fällt aus, canceled",
    }
)
HOUSING_TYPE_LABELS = index_labels(
    {
        "flat": "Wohnung, Mietwohnung, Apartment",
        "shared_room": "WG-Zimmer, WG, Zimmer, Room",
        "temporary": "Auf Zeit, Wohnen auf Zeit, Zwischenmiete, befristet, Sublet",
    }
)
ENERGY_CERTIFICATE_LABELS = index_labels(
    {
        "demand": "Bedarfsausweis, Energiebedarfsausweis, Bedarf, Demand certificate",
        "consumption": "Verbrauchsausweis, Energieverbrauchsausweis, Verbrauch, "
        "Consumption certificate",
        "none": "liegt nicht vor, nicht vorhanden, keiner, nein, No certificate",
        "exempt": "nicht erforderlich, befreit",
    }
)
ENGLISH_CITY_LABELS = index_labels({"muenchen": "Munich", "nuernberg": "Nuremberg"})
