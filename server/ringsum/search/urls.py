from django.urls import path

from ringsum.search import views

urlpatterns = [path("search", views.SearchView.as_view())]
