from django.urls import path

from ringsum.events import views

urlpatterns = [
    path("events", views.EventListView.as_view()),
    path("events/<uuid:pk>", views.EventDetailView.as_view()),
]
