"""Small files for the import tests. conftest.py sets the clock to 1 March 2027."""

from io import BytesIO

from openpyxl import Workbook

from ringsum.imports.models import Upload
from ringsum.imports.parsers.files import parse_file
from ringsum.imports.reports import Report
from ringsum.imports.services.runs import execute_run, preview_upload
from ringsum.imports.services.scheduling import confirm_upload

LISTING_CELLS = {
    "Art": "Wohnung",
    "Stadt": "München",
    "Stadtteil": "Giesing",
    "Kaltmiete": "900",
    "Nebenkosten": "150",
    "Fläche": "48",
    "Zimmer": "2",
    "Frei ab": "01.05.2027",
    "Link": "https://example.org/giesing",
}
EVENT_CELLS = {
    "Titel": "Lesung",
    "Stadt": "München",
    "Beginn": "10.04.2027 19:00",
    "Ort": "Isarhalle",
}


def build_vevent(*lines, **properties):
    defaults = {
        "UID": "reading@example.org",
        "SUMMARY": "Lesung",
        "DTSTART": "20270410T190000",
        "LOCATION": "Isarhalle",
    }
    overridden = {line.partition(":")[0].partition(";")[0] for line in lines}
    values = {name: value for name, value in defaults.items() if name not in overridden}
    values |= {name.upper().replace("_", "-"): value for name, value in properties.items()}
    content_lines = [f"{name}:{value}" for name, value in values.items() if value is not None]
    return "\r\n".join(["BEGIN:VEVENT", *content_lines, *lines, "END:VEVENT"])


def build_calendar(*vevents):
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *vevents, "END:VCALENDAR", ""]).encode()


def build_item(**elements):
    defaults = {
        "title": "Neue Brücke",
        "link": "https://example.org/bridge",
        "description": "Sie verbindet zwei Ufer.",
        "pubDate": "Mon, 01 Mar 2027 08:00:00 +0100",
    }
    values = {name: value for name, value in (defaults | elements).items() if value is not None}
    return f"<item>{''.join(f'<{name}>{text}</{name}>' for name, text in values.items())}</item>"


def build_feed(*items, encoding="utf-8"):
    declaration = f'<?xml version="1.0" encoding="{encoding}"?>'
    channel = f"<channel><title>Anzeiger</title>{''.join(items)}</channel>"
    return f'{declaration}<rss version="2.0">{channel}</rss>'.encode(encoding)


def build_csv(defaults, *rows):
    """Return one line per mapping in `rows`, each of which overrides `defaults`."""
    rows = [defaults | row for row in rows or [{}]]
    lines = [rows[0].keys(), *(row.values() for row in rows)]
    return "\r\n".join(";".join(cells) for cells in lines).encode()


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_listing(cells):
    return parse_file("housing", build_csv(LISTING_CELLS, cells))


def build_upload(kind, content, **options):
    defaults = {"sender_name": "Kulturamt", "default_city_id": "muenchen", "file_name": "file"}
    return Upload(kind=kind, content=content, **(defaults | options))


def preview_file(kind, content, **options):
    return preview_upload(build_upload(kind, content, **options))


def import_file(kind, content, **options):
    upload = build_upload(kind, content, **options)
    upload.save()
    run = confirm_upload(upload)
    execute_run(run)
    return Report.from_json(run.report)


def import_calendar(*vevents, **options):
    return import_file("calendar", build_calendar(*vevents), **options)
