"""Builds the empty workbooks that editors send to organisers and landlords."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.comments import Comment
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter

from ringsum.imports.parsers.sheets.columns import Column

# German and English hints. Columns without one are accepted but left out of the template.
HINTS = {
    "title": ("Frühlingskonzert", "Spring concert"),
    "category": (
        "Konzert, Kino, Ausstellung, Flohmarkt, Familie, Nachtleben, Sonstiges",
        "Concert, Cinema, Exhibition, Flea market, Family, Nightlife, Other",
    ),
    "city": ("Augsburg", "Augsburg"),
    "start": ("28.03.2027 19:30; ganztägig: 28.03.2027", "2027-03-28 19:30; all day: 2027-03-28"),
    "end": ("22:00 oder 30.03.2027", "22:00 or 2027-03-30"),
    "venue": ("Stadthalle", "Stadthalle"),
    "address": ("Hallenstraße 1, 86150 Augsburg", "Hallenstraße 1, 86150 Augsburg"),
    "price": ("12,50 oder kostenlos", "12.50 or free"),
    "description": ("Freier Text", "Free text"),
    "link": ("https://…", "https://…"),
    "ticket_url": ("https://…", "https://…"),
    "image_url": ("https://…/bild.jpg", "https://…/image.jpg"),
    "status": ("leer oder abgesagt", "empty or cancelled"),
    "coordinates": ("48.137, 11.575", "48.137, 11.575"),
    "id": (
        "Deine eigene Nummer. Mit ihr erkennen wir den Eintrag nach Änderungen wieder.",
        "Your own reference. It identifies the entry after changes.",
    ),
    "type": ("Wohnung, WG-Zimmer, Auf Zeit", "Flat, Shared room, Temporary"),
    "district": ("Sendling", "Sendling"),
    "rent_base": ("1.250,00 (pro Monat)", "1250.00 (per month)"),
    "rent_extras": ("220,50 (pro Monat; 0, wenn inklusive)", "220.50 (per month; 0 if included)"),
    "deposit": ("3.750", "3750"),
    "size_sqm": ("54,5", "54.5"),
    "rooms": ("2,5", "2.5"),
    "available_from": ("01.07.2027 oder sofort", "2027-07-01 or now"),
    "min_months": ("3 (Pflicht bei „Auf Zeit“)", "3 (required for Temporary)"),
    "max_months": ("12", "12"),
    "energy_certificate_type": (
        "Bedarfsausweis, Verbrauchsausweis, liegt nicht vor, nicht erforderlich",
        "Demand certificate, Consumption certificate, No certificate, Exempt",
    ),
    "energy_issued_on": ("03.06.2021", "2021-06-03"),
    "final_energy": ("95,5 (kWh pro m² und Jahr)", "95.5 (kWh per m² and year)"),
    "primary_energy": ("110 (kWh pro m² und Jahr)", "110 (kWh per m² and year)"),
    "heating_source": ("Fernwärme", "Fernwärme"),
    "construction_year": ("1972", "1972"),
    "energy_class": ("A+ bis H", "A+ to H"),
}
REQUIRED_FILL = PatternFill("solid", fgColor="1559E0")
OPTIONAL_FILL = PatternFill("solid", fgColor="5D6575")


def build_template(columns: tuple[Column, ...], *, is_german: bool) -> bytes:
    """Return an XLSX header row. Examples are cell comments, so they cannot be imported."""
    workbook = Workbook()
    worksheet = workbook.worksheets[0]
    worksheet.title = "Ringsum"
    worksheet.freeze_panes = "A2"
    template_columns = [column for column in columns if column.name in HINTS]
    for number, column in enumerate(template_columns, start=1):
        header = column.german if is_german else column.english
        cell = worksheet.cell(1, number, f"{header} *" if column.is_required else header)
        cell.font = Font(bold=True, color="FFFFFF")
        cell.fill = REQUIRED_FILL if column.is_required else OPTIONAL_FILL
        cell.comment = Comment(HINTS[column.name][0 if is_german else 1], "Ringsum", width=280)
        worksheet.column_dimensions[get_column_letter(number)].width = 22
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
