from django.urls import path

from ringsum.news import views

urlpatterns = [
    path("news", views.ArticleListView.as_view()),
    path("news/<uuid:pk>", views.ArticleDetailView.as_view()),
]
