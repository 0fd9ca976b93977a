from django.urls import path

from ringsum.changes import views

urlpatterns = [path("content-changes", views.ContentChangeListView.as_view())]
