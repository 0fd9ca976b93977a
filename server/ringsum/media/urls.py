from django.urls import re_path

from ringsum.media import views

urlpatterns = [
    re_path(r"^uploads/(?P<path>images/[0-9a-z-]{1,60}\.jpg)$", views.serve_image),
]
