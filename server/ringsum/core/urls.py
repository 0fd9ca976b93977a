from django.urls import path

from ringsum.core import views

urlpatterns = [
    path("cities", views.CityListView.as_view()),
    path("legal/<slug:slug>", views.LegalPageView.as_view()),
    path("health", views.HealthView.as_view()),
]
