from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

CITIES = [
    ("muenchen", "München", 48.1374, 11.5755, 11.5),
    ("nuernberg", "Nürnberg", 49.4521, 11.0767, 12),
    ("augsburg", "Augsburg", 48.3705, 10.8978, 12),
    ("regensburg", "Regensburg", 49.0134, 12.1016, 12.5),
    ("ingolstadt", "Ingolstadt", 48.7665, 11.4258, 12.5),
    ("wuerzburg", "Würzburg", 49.7913, 9.9534, 12.5),
    ("erlangen", "Erlangen", 49.5897, 11.0120, 12.5),
    ("fuerth", "Fürth", 49.4771, 10.9887, 12.5),
    ("bamberg", "Bamberg", 49.8988, 10.9028, 13),
    ("passau", "Passau", 48.5667, 13.4319, 13),
]


def add_cities(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    city_model = apps.get_model("core", "City")
    city_model.objects.bulk_create(
        city_model(id=slug, name=name, lat=lat, lon=lon, default_zoom=zoom, position=position)
        for position, (slug, name, lat, lon, zoom) in enumerate(CITIES, start=1)
    )


class Migration(migrations.Migration):
    dependencies = [("core", "0001_initial")]

    operations = [migrations.RunPython(add_cities, migrations.RunPython.noop)]
