from django.urls import path

from ringsum.feed import views

urlpatterns = [
    path("media", views.PhotoUploadView.as_view()),
    path("posts", views.PostListView.as_view()),
    path("posts/<uuid:id>", views.PostDetailView.as_view()),
    path("me/posts", views.OwnPostListView.as_view()),
]
