import subprocess
import sys

import pytest
from django.conf import settings

from config.celery import app as celery_app

PLANNER_OPTIONS = "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1"
PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyz" * 2,
    "PUBLIC_URL": "https://ringsum.example.org",
    "DATABASE_URL": "postgres:///ringsum",
}


def run_deployment_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_default_settings_pass_the_deployment_check():
    result = run_deployment_check(PRODUCTION_ENVIRONMENT)

    assert (result.returncode, result.stderr) == (0, "")


def test_server_refuses_to_start_without_a_secret_key():
    result = run_deployment_check({**PRODUCTION_ENVIRONMENT, "SECRET_KEY": ""})

    assert result.returncode == 1
    assert "SECRET_KEY environment variable must not be empty" in result.stderr


@pytest.mark.parametrize(
    ("module_name", "expected_options"),
    [
        ("config.wsgi", f"{PLANNER_OPTIONS} -c statement_timeout=60s"),
        ("config.celery", PLANNER_OPTIONS),
    ],
)
def test_only_the_web_process_has_a_statement_timeout(module_name, expected_options):
    script = (
        f"import {module_name}; from django.conf import settings; "
        "print(settings.DATABASES['default']['OPTIONS']['options'])"
    )

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=settings.BASE_DIR, env=PRODUCTION_ENVIRONMENT, text=True
    )

    assert output.strip() == expected_options


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    task_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert task_names - celery_app.tasks.keys() == set()
