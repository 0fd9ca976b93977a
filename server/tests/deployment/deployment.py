"""The Procfile's processes on production settings, with a database of their own."""

import asyncio
import os
import secrets
import sys
from contextlib import ExitStack, contextmanager
from functools import partial
from pathlib import Path
from urllib.parse import quote, urlsplit

import psycopg
import redis
from django.conf import settings

from tests.deployment.network import (
    HOST,
    PUBLIC_URL,
    WebClient,
    connect_live_client,
    find_free_port,
    wait_until,
)
from tests.deployment.processes import ProcessLog, read_procfile, run_command, start_process
from tests.deployment.smtp_server import FakeSmtpServer
from tests.deployment.tcp_proxy import TcpProxy
from tests.infrastructure import TEST_REDIS_URL

EDITOR_EMAIL = "editor@example.org"
EDITOR_PASSWORD = secrets.token_urlsafe()


class Deployment(ExitStack):
    """Two `web` processes and one of each other type. Leaving the context stops them all."""

    def __init__(self, directory):
        super().__init__()
        self.directory = directory
        self.web_ports = [find_free_port(), find_free_port()]
        self.live_port = find_free_port()
        self.processes = {}
        self.logs = {}

    def start_services(self):
        self.database = self.enter_context(create_database())
        self.database_proxy = self.enter_context(build_database_proxy(self.database.info))
        self.redis_proxy = self.enter_context(build_redis_proxy())
        self.smtp_server = self.enter_context(FakeSmtpServer())
        delete_queued_tasks()

    def start_processes(self):
        """Follow the steps of docs/deployment.md."""
        environment = self.build_environment()
        commands = read_procfile()
        run_command("python manage.py collectstatic --no-input", environment)
        run_command(commands.pop("release"), environment)
        web_command = commands.pop("web")
        for index, port in enumerate(self.web_ports):
            self._start_process(f"web.{index}", web_command, environment | {"PORT": str(port)})
        for name, command in commands.items():
            self._start_process(name, command, environment)
        run_command(
            f"python manage.py createsuperuser --no-input --email {EDITOR_EMAIL} --display_name Ed",
            environment | {"DJANGO_SUPERUSER_PASSWORD": EDITOR_PASSWORD},
        )
        run_command("python manage.py shell -c 'import tests.deployment.seed'", environment)
        self.wait_for_health()
        wait_until(self._is_live_reachable, "a connection to /live")

    def build_environment(self):
        database = self.database.info
        credentials = f"{quote(database.user, safe='')}:{quote(database.password, safe='')}"
        redis_url = urlsplit(TEST_REDIS_URL)
        redis_credentials = "".join(redis_url.netloc.rpartition("@")[:2])
        redis_address = f"{redis_credentials}{HOST}:{self.redis_proxy.port}"
        return {
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "PUBLIC_URL": PUBLIC_URL,
            "DATABASE_URL": (
                f"postgres://{credentials}@{HOST}:{self.database_proxy.port}/{database.dbname}"
            ),
            "REDIS_URL": redis_url._replace(netloc=redis_address).geturl(),
            "EMAIL_URL": f"smtp://{HOST}:{self.smtp_server.port}",
            "STATIC_ROOT": str(self.directory / "static"),
            "MEDIA_ROOT": str(self.directory / "uploads"),
            "BEAT_SCHEDULE_FILE": str(self.directory / "beat-schedule"),
            "LIVE_PORT": str(self.live_port),
            "WEB_CONCURRENCY": "1",
            "WORKER_CONCURRENCY": "1",
        }

    def build_web_clients(self):
        return [WebClient(port) for port in self.web_ports]

    def wait_for_health(self):
        for client in self.build_web_clients():
            wait_until(partial(client.get, "/health"), f"200 from /health; see {self.directory}")

    def get_entry_id(self, table_name):
        return str(self.database.execute(f"SELECT id FROM {table_name} LIMIT 1").fetchone()[0])

    def reset_rate_limits(self):
        self.database.execute("DELETE FROM accounts_ratelimithit")
        self.database.execute("UPDATE feed_post SET created_at = created_at - interval '1 day'")

    def _start_process(self, name, command, environment):
        self.logs[name] = ProcessLog(self.directory / f"{name}.log")
        process = start_process(command, environment, self.logs[name])
        self.processes[name] = self.enter_context(process)

    def _is_live_reachable(self):
        with connect_live_client(self.live_port):
            return True


@contextmanager
def create_database():
    configuration = settings.DATABASES["default"]
    name = f"test_{configuration['NAME'].removeprefix('test_')}_deployment"
    options = {
        key.lower(): configuration[key] or None for key in ("HOST", "PORT", "USER", "PASSWORD")
    }
    drop_statement = f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'
    with psycopg.connect(dbname="postgres", autocommit=True, **options) as maintenance:
        maintenance.execute(drop_statement)
        maintenance.execute(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")
        with psycopg.connect(dbname=name, autocommit=True, **options) as connection:
            yield connection
        maintenance.execute(drop_statement)


def build_database_proxy(connection_info):
    host, port = connection_info.host, connection_info.port
    if host.startswith("/"):
        return TcpProxy(partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}"))
    return TcpProxy(partial(asyncio.open_connection, host, port))


def build_redis_proxy():
    url = urlsplit(TEST_REDIS_URL)
    return TcpProxy(partial(asyncio.open_connection, url.hostname, url.port or 6379))


def delete_queued_tasks():
    """Delete what an earlier run left in the broker, since its row ids recur in this run."""
    with redis.from_url(TEST_REDIS_URL) as client:
        client.delete("unacked", "unacked_index", *client.keys("celery*"))
