import re

from django.conf import settings

ROOT_DIRECTORY = settings.BASE_DIR.parent
APP_DIRECTORY_NAMES = ["app", "components", "constants", "hooks", "services", "store", "utils"]
# boto3 reads these itself.
LIBRARY_VARIABLES = {"AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"}


def find_names(pattern, paths):
    return {name for path in paths for name in re.findall(pattern, path.read_text(), re.MULTILINE)}


def find_server_variables():
    paths = [*settings.BASE_DIR.glob("config/*.py"), *settings.BASE_DIR.glob("ringsum/**/*.py")]
    pattern = r'\b(?:env(?:\.\w+)?\(|environ\[|environ\.get\(|getenv\()\s*"([A-Z_0-9]+)"'
    return find_names(pattern, paths) | find_names(r"\$\{(\w+)", [settings.BASE_DIR / "Procfile"])


def find_app_variables():
    paths = [*ROOT_DIRECTORY.glob("*.ts*")]
    for name in APP_DIRECTORY_NAMES:
        paths += [path for path in (ROOT_DIRECTORY / name).rglob("*.ts*") if is_source(path)]
    return find_names(r"process\.env\.(\w+)", paths)


def is_source(path):
    return "__tests__" not in path.parts


def test_env_example_lists_exactly_the_variables_that_production_code_reads():
    listed_names = find_names(r"^#?([A-Z_0-9]+)=", [ROOT_DIRECTORY / ".env.example"])

    assert listed_names == find_server_variables() | find_app_variables() | LIBRARY_VARIABLES
