from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("ringsum.core.urls")),
    path("", include("ringsum.events.urls")),
    path("", include("ringsum.news.urls")),
    path("", include("ringsum.housing.urls")),
    path("", include("ringsum.changes.urls")),
    path("", include("ringsum.search.urls")),
    path("", include("ringsum.media.urls")),
    path("", include("ringsum.accounts.urls")),
    path("", include("ringsum.feed.urls")),
    path("", include("ringsum.moderation.urls")),
    path("", include("ringsum.share.urls")),
    path("i18n/", include("django.conf.urls.i18n")),
    path("admin/", admin.site.urls),
]

handler400 = "ringsum.core.error_responses.handle_bad_request"
handler404 = "ringsum.core.error_responses.handle_not_found"
handler500 = "ringsum.core.error_responses.handle_server_error"
