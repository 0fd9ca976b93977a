import os

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Frees a web thread whose query hangs. Migrations and imports have no such limit.
os.environ.setdefault("DATABASE_STATEMENT_TIMEOUT_SECONDS", "60")

application = get_wsgi_application()
