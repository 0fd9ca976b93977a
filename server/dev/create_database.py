"""Create the configured PostgreSQL database if it is missing: python -m dev.create_database."""

import argparse
import sys

import psycopg
from django.conf import settings
from psycopg import sql


def create_database(*, drop_existing: bool) -> None:
    database = settings.DATABASES["default"]
    identifier = sql.Identifier(database["NAME"])
    with psycopg.connect(
        dbname="postgres",
        host=database.get("HOST") or None,
        port=database.get("PORT") or None,
        user=database.get("USER") or None,
        password=database.get("PASSWORD") or None,
        connect_timeout=5,
        autocommit=True,
    ) as connection:
        if drop_existing:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
            )
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database["NAME"]]).fetchone() is None:
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(identifier)
            )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--drop-existing", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    try:
        create_database(drop_existing=arguments.drop_existing)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL to a server and role that can create "
            f"databases ({reason})."
        )


if __name__ == "__main__":
    main()
