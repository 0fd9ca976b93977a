from django.urls import path, re_path

from ringsum.core.models import LegalSlug
from ringsum.share import associations, views

app_name = "share"

urlpatterns = [
    path("share/events/<uuid:entry_id>", views.show_event, name="event"),
    path("share/events/<uuid:entry_id>.ics", views.download_calendar_file, name="calendar"),
    path("share/news/<uuid:entry_id>", views.show_article, name="article"),
    path("share/housing/<uuid:entry_id>", views.show_listing, name="listing"),
    re_path(r"^share/", views.show_not_found),
    re_path(rf"^(?P<slug>{'|'.join(LegalSlug.values)})$", views.show_legal_page, name="legal"),
    path(".well-known/apple-app-site-association", associations.get_ios_association),
    path(".well-known/assetlinks.json", associations.get_android_association),
]
