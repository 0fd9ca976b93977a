from django.urls import path

from ringsum.housing import views

urlpatterns = [
    path("housing", views.ListingListView.as_view()),
    path("housing/<uuid:pk>", views.ListingDetailView.as_view()),
]
