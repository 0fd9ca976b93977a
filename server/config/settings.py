"""Production settings. `dev.settings` overrides them for development and tests."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
import redis
from celery.schedules import crontab
from django.core.exceptions import ImproperlyConfigured

from config.admin_theme import UNFOLD as UNFOLD

# Makes Django's generic classes, such as ModelAdmin[Event], subscriptable at runtime.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parent.parent
env = environ.Env()

# Security

DEBUG = False
SECRET_KEY = env.str("SECRET_KEY")
if not SECRET_KEY:
    raise ImproperlyConfigured("The SECRET_KEY environment variable must not be empty")

# The origin of absolute links in mail and share pages, without a trailing slash.
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]

# The number of reverse proxies whose X-Forwarded-For and X-Forwarded-Proto are trusted.
# The processes speak plain HTTP, so at least one proxy terminates TLS.
NUM_PROXIES: int = env.int("NUM_PROXIES", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if NUM_PROXIES else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# Application

INSTALLED_APPS = [
    "ringsum.core",
    "ringsum.accounts",
    "ringsum.media",
    "ringsum.events",
    "ringsum.news",
    "ringsum.housing",
    "ringsum.changes",
    "ringsum.feed",
    "ringsum.moderation",
    "ringsum.search",
    "ringsum.imports",
    "ringsum.live",
    "ringsum.share",
    # Precedes unfold, whose templates and translations it overrides.
    "ringsum.editorial",
    "unfold",
    "unfold.contrib.filters",
    "unfold.contrib.forms",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    # A cache hit returns here and skips the remaining middleware.
    "ringsum.core.caching.serve_cached_responses",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "ringsum.core.middleware.TextGZipMiddleware",
    "django.middleware.http.ConditionalGetMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Database and caches

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    # Seconds until a request without a connection gets a 503; below the app's 10 s timeout.
    "timeout": 5,
    # Caps the pool's exponential backoff, so that it reconnects soon after a long outage.
    "reconnect_timeout": 5,
}
# JIT compilation and starting parallel workers take longer than the API's queries, and the default
# random_page_cost assumes spinning disks.
_server_options = "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1"
if _statement_timeout := env.int("DATABASE_STATEMENT_TIMEOUT_SECONDS", default=0):
    _server_options += f" -c statement_timeout={_statement_timeout}s"
DATABASES["default"]["OPTIONS"].setdefault("options", _server_options)
DATABASES["default"]["OPTIONS"].setdefault("connect_timeout", 5)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

CACHES = {
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
    "responses": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "responses",
        "TIMEOUT": None,
        "OPTIONS": {"MAX_ENTRIES": 64},
    },
}

# Accounts

AUTH_USER_MODEL = "accounts.User"
LOGIN_URL = "admin:login"
LOGIN_REDIRECT_URL = "admin:index"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["email", "display_name"]},
    },
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(days=90),
    "AUTH_TOKEN_CLASSES": ["ringsum.accounts.session_tokens.SessionToken"],
    "CHECK_REVOKE_TOKEN": True,
}

# Language and time

LANGUAGE_CODE = "en"
LANGUAGES = [("de", "Deutsch"), ("en", "English")]
TIME_ZONE = "Europe/Berlin"
FORMAT_MODULE_PATH = "ringsum.editorial.formats"

# Files

STATIC_URL = "/static/"
STATIC_ROOT: str | None = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))
MEDIA_URL = "/uploads/"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "uploads"))
MEDIA_CACHE_CONTROL = "public, max-age=604800, immutable"

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"allow_overwrite": True},
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
if S3_BUCKET := env.str("S3_BUCKET", default=""):
    from botocore.config import Config

    # boto3 reads AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY from the environment.
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
            "region_name": env.str("S3_REGION", default="") or None,
            "custom_domain": env.str("S3_CUSTOM_DOMAIN", default="") or None,
            # Signed URLs would expire inside cached responses and saved favourites.
            "querystring_auth": False,
            # With the defaults, an unresponsive store blocks a web thread for minutes.
            "client_config": Config(
                connect_timeout=2, read_timeout=4, retries={"total_max_attempts": 2}
            ),
            "object_parameters": {"CacheControl": MEDIA_CACHE_CONTROL},
        },
    }

# Links that open the app

# Each id has the form "<team id>.<bundle identifier>".
IOS_APP_IDS: list[str] = env.list("IOS_APP_IDS", default=[])
ANDROID_PACKAGE_NAME: str = env.str("ANDROID_PACKAGE_NAME", default="de.ringsum.app")
# SHA-256 fingerprints of the signing certificates, as colon-separated hexadecimal pairs.
ANDROID_CERTIFICATE_FINGERPRINTS: list[str] = env.list(
    "ANDROID_CERTIFICATE_FINGERPRINTS", default=[]
)
APP_STORE_URL: str = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL: str = env.str("PLAY_STORE_URL", default="")

# Mail

_smtp = env.email_url("EMAIL_URL", default="smtp://localhost:25")
EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
EMAIL_HOST = _smtp["EMAIL_HOST"]
EMAIL_PORT = _smtp["EMAIL_PORT"]
EMAIL_HOST_USER = _smtp["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _smtp["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _smtp.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _smtp.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str(
    "DEFAULT_FROM_EMAIL", default=f"Ringsum <noreply@{urlsplit(PUBLIC_URL).hostname}>"
)

# Background jobs and live updates

REDIS_URL: str = env.str("REDIS_URL", default="redis://localhost:6379/0")

CELERY_BROKER_URL = REDIS_URL
# Publishing fails at once while Redis is down, instead of blocking a web worker.
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": 2,
    "socket_timeout": 2,
}
# By default, the worker exits after 100 failed attempts to reconnect.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_CONSUMER = "config.consumer:ReconnectingConsumer"
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
# Sign-in mail overtakes queued imports. With Redis, the default priority 0 is the highest.
CELERY_TASK_ROUTES = {"ringsum.imports.tasks.*": {"priority": 6}}
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TIMEZONE = TIME_ZONE
CELERY_BEAT_SCHEDULE = {
    "poll-import-sources": {
        "task": "ringsum.imports.tasks.poll_due_sources",
        "schedule": crontab(minute="*/5"),
    },
    "purge-import-history": {
        "task": "ringsum.imports.tasks.purge_import_history",
        "schedule": crontab(hour="3", minute="50"),
    },
    "refresh-search-index": {
        "task": "ringsum.search.tasks.refresh_index",
        "schedule": crontab(minute="20"),
    },
    "expire-listings": {
        "task": "ringsum.housing.tasks.expire_listings",
        "schedule": crontab(minute="5"),
    },
    "revoke-photo-urls": {
        "task": "ringsum.feed.tasks.enqueue_url_revocations",
        "schedule": crontab(minute="*/5"),
    },
    "delete-unused-images": {
        "task": "ringsum.media.tasks.delete_unused_images",
        "schedule": crontab(hour="4", minute="15"),
    },
    "purge-accounts": {
        "task": "ringsum.accounts.tasks.purge_expired_records",
        "schedule": crontab(minute="20"),
    },
    "purge-feed": {
        "task": "ringsum.feed.tasks.purge_expired_records",
        "schedule": crontab(minute="25"),
    },
    "purge-moderation": {
        "task": "ringsum.moderation.tasks.purge_expired_records",
        "schedule": crontab(hour="4", minute="30"),
    },
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": 2,
                    # Replaces an idle connection that a restart of Redis has closed.
                    "retry_on_error": [redis.ConnectionError],
                }
            ],
            # Pub/sub ignores the database index, so the prefix separates deployments.
            "prefix": PUBLIC_URL,
        },
    },
}

# HTTP API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": ["ringsum.core.parsers.StrictJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "ringsum.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "ringsum.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "ringsum.core.error_responses.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": NUM_PROXIES,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Ringsum API",
    "DESCRIPTION": "Events, news, housing and the members' feed for Bavaria.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "ringsum.live.schema.add_live_message",
    ],
    "ENUM_NAME_OVERRIDES": {
        "LegalSlug": "ringsum.core.models.LegalSlug",
        "Language": LANGUAGES,
        "ItemType": "ringsum.changes.models.ItemType",
        "ContentStatus": "ringsum.changes.serializers.CONTENT_STATUSES",
        "EventCategory": "ringsum.events.models.EventCategory",
        "EventStatus": "ringsum.events.models.PUBLIC_EVENT_STATUSES",
        "ArticleStatus": "ringsum.news.models.PUBLIC_ARTICLE_STATUSES",
        "HousingType": "ringsum.housing.models.HousingType",
        "ListingStatus": "ringsum.housing.models.PUBLIC_LISTING_STATUSES",
        "EnergyCertificateType": "ringsum.housing.models.EnergyCertificateType",
        "PostStatus": "ringsum.feed.models.API_POST_STATUSES",
        "ReportReason": "ringsum.feed.models.ReportReason",
        "ReportTargetType": "ringsum.moderation.models.ReportTargetType",
    },
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "config.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Each entry removes the library's own handlers. Lower levels would log request data.
    "loggers": {
        # Reports each task's outcome, retries included, without its arguments.
        "celery.app.trace": {"level": "INFO"},
        "django": {"level": "ERROR"},
        "gunicorn": {"level": "ERROR"},
        "uvicorn": {"level": "WARNING", "propagate": True},
    },
}
