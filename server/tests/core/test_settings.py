import subprocess
import sys

from django.conf import settings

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
