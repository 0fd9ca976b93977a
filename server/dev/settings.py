"""Settings for development and tests: one process, with stand-ins for Redis, SMTP and S3."""

import os
import tempfile
import warnings
from pathlib import Path

os.environ.setdefault("SECRET_KEY", "insecure-key-for-development-and-tests-only")
os.environ.setdefault("DATABASE_URL", "postgres:///ringsum")
os.environ.setdefault("NUM_PROXIES", "0")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")

from config.settings import *
from config.settings import DATABASES, INSTALLED_APPS, LOGGING, MIDDLEWARE, STORAGES, env

DEBUG = True
# A phone reaches the server by the computer's address on the local network.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
# Shows the messages of all exceptions.
LOGGING["formatters"]["default"]["class"] = "logging.Formatter"

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [
    "accept",
    "authorization",
    "content-type",
    "idempotency-key",
    "if-none-match",
]
CORS_EXPOSE_HEADERS = ["etag", "retry-after"]

MEDIA_ROOT = env.str(
    "MEDIA_ROOT",
    default=str(Path(tempfile.gettempdir()) / "ringsum-media" / DATABASES["default"]["NAME"]),
)
STATIC_ROOT = None
STORAGES = {
    **STORAGES,
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True
# Django warns about every file that it serves over ASGI; production serves them over WSGI.
warnings.filterwarnings("ignore", "StreamingHttpResponse must consume synchronous iterators")

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
CELERY_BROKER_URL = "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
