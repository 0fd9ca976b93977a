"""The columns of each kind of sheet, with the headers that select them."""

import re
from dataclasses import dataclass
from functools import cached_property

from ringsum.imports.parsers.text import fold_text

NON_MONTHLY_UNIT = re.compile(
    r"\b(tag|taglich|nacht|woche|wochentlich|jahr|jahrlich|m2|qm"
    r"|day|daily|night|week|weekly|year|yearly|annual|sqm|p a)\b"
)


@dataclass(frozen=True)
class Column:
    name: str
    german: str
    english: str
    synonyms: str = ""
    is_required: bool = False
    # A column that satisfies `is_required` in place of this one.
    substitute_name: str = ""
    # A column without which this one is ignored.
    prerequisite_name: str = ""
    is_monthly: bool = False

    @property
    def label(self) -> str:
        return f"{self.german} ({self.english})"

    @cached_property
    def folded_headers(self) -> frozenset[str]:
        headers = [self.name, self.german, self.english, *self.synonyms.split(",")]
        return frozenset(filter(None, map(fold_header, headers)))


def fold_header(header: str) -> str:
    """Ignore case, spacing, punctuation and a unit: "Kaltmiete (in €)" equals "kaltmiete"."""
    folded = fold_text(re.sub(r"[(\[][^()\[\]]*[)\]]", "", header))
    return re.sub(r"( in)?( (eur|euro|m2|qm|kwh.*))?$", "", folded, count=1).replace(" ", "")


def has_non_monthly_unit(header: str) -> bool:
    return NON_MONTHLY_UNIT.search(fold_text(header)) is not None


def find_column(header: str, columns: tuple[Column, ...]) -> Column | None:
    folded = fold_header(header[:100])
    return next((column for column in columns if folded in column.folded_headers), None)


ID = Column("id", "ID", "ID", "Kennung, Objektnummer, Objekt-ID, Referenz, Reference, UID")
CITY = Column("city", "Stadt", "City", "cityId, Gemeinde, Town")
ADDRESS = Column("address", "Adresse", "Address", "Anschrift, Straße, Street")
COORDINATES = (
    Column("coordinates", "Koordinaten", "Coordinates", "GPS, Geo"),
    Column("lat", "Breitengrad", "Latitude", "Breite"),
    Column("lon", "Längengrad", "Longitude", "Länge, lng"),
)

EVENT_COLUMNS = (
    Column("title", "Titel", "Title", "Veranstaltung, Name, Event", is_required=True),
    Column("category", "Kategorie", "Category", "Art, Rubrik, Type"),
    CITY,
    Column(
        "start",
        "Beginn",
        "Start",
        "startsAt, Anfang, Von, Termin, From, Begin",
        is_required=True,
        substitute_name="start_date",
    ),
    Column("start_date", "Datum", "Date", "Startdatum, Tag"),
    Column("start_time", "Uhrzeit", "Time", "Startzeit, Zeit"),
    Column("end", "Ende", "End", "endsAt, Bis, Until, To"),
    Column("end_date", "Enddatum", "End date"),
    Column("end_time", "Endzeit", "End time"),
    Column("venue", "Ort", "Venue", "venueName, Veranstaltungsort, Location, Spielstätte"),
    ADDRESS,
    Column("price", "Preis", "Price", "priceMin, Eintritt, Preis ab, Admission"),
    Column("description", "Beschreibung", "Description", "Text"),
    Column("link", "Link", "Link", "organiserUrl, URL, Website, Webseite, Homepage"),
    Column("ticket_url", "Ticket-Link", "Ticket link", "Tickets"),
    Column("image_url", "Bild-Link", "Image link", "Bild, Bild-URL, Foto, Image"),
    Column("status", "Status", "Status"),
    *COORDINATES,
    ID,
)

VENUE_COLUMNS = (
    Column("venue", "Name", "Name", "Ort, Veranstaltungsort, Venue, Location", is_required=True),
    Column("address", "Adresse", "Address", ADDRESS.synonyms, is_required=True),
    CITY,
    *COORDINATES,
    ID,
)

ENERGY_COLUMNS = (
    Column(
        "energy_certificate_type",
        "Energieausweis",
        "Energy certificate",
        "Energieausweistyp, Ausweisart, Art des Ausweises, Art des Energieausweises",
    ),
    Column(
        "energy_issued_on",
        "Ausstellungsdatum",
        "Date of issue",
        "Ausgestellt am, Issued on",
        prerequisite_name="energy_certificate_type",
    ),
    Column(
        "final_energy",
        "Endenergie",
        "Final energy",
        "Endenergiebedarf, Endenergieverbrauch, Energiebedarf, Energieverbrauch, Energiekennwert",
    ),
    Column("primary_energy", "Primärenergie", "Primary energy", "Primärenergiebedarf"),
    Column(
        "heating_source",
        "Energieträger",
        "Heating source",
        "Wesentlicher Energieträger, Energy source",
        prerequisite_name="energy_certificate_type",
    ),
    Column(
        "construction_year",
        "Baujahr",
        "Year of construction",
        "Year built",
        prerequisite_name="energy_certificate_type",
    ),
    Column(
        "energy_class",
        "Energieklasse",
        "Energy class",
        "Effizienzklasse, Energieeffizienzklasse, Efficiency class",
    ),
)

HOUSING_COLUMNS = (
    Column("type", "Art", "Type", "Typ, Wohnungsart, Angebotsart", is_required=True),
    Column("city", "Stadt", "City", f"{CITY.synonyms}, Ort"),
    Column("district", "Stadtteil", "District", "Viertel, Bezirk, Ortsteil", is_required=True),
    Column(
        "rent_base",
        "Kaltmiete",
        "Base rent",
        "Grundmiete, Nettokaltmiete",
        is_required=True,
        is_monthly=True,
    ),
    Column(
        "rent_extras", "Nebenkosten", "Extras", "NK, Utilities", is_required=True, is_monthly=True
    ),
    Column("deposit", "Kaution", "Deposit"),
    Column("size_sqm", "Fläche", "Size", "Wohnfläche, Größe, Area", is_required=True),
    Column("rooms", "Zimmer", "Rooms", "Zimmeranzahl, Räume", is_required=True),
    Column("available_from", "Frei ab", "Available from", "Verfügbar ab, Einzug", is_required=True),
    Column("min_months", "Mindestmonate", "Minimum months", "Mindestmietdauer"),
    Column("max_months", "Höchstmonate", "Maximum months", "Höchstmietdauer, Maximalmonate"),
    Column("link", "Link", "Link", "providerUrl, URL, Website, Exposé", is_required=True),
    Column("image_url", "Bild-Links", "Image links", "Bild, Bilder, Bild-URL, Fotos, Photos"),
    *ENERGY_COLUMNS,
    ID,
)
