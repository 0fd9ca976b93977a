from django.urls import path

from ringsum.accounts import pages, views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/login", views.LogInView.as_view()),
    path("auth/logout", views.LogOutView.as_view()),
    path("auth/magic", views.MagicLinkView.as_view()),
    path("auth/magic/redeem", views.RedeemMagicLinkView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("me/password", views.PasswordView.as_view()),
    path("me/export", views.ExportView.as_view()),
    path("magic-link", pages.open_magic_link, name="open-magic-link"),
    path("delete-account", pages.request_account_deletion, name="request-account-deletion"),
    path("delete-account/confirm", pages.confirm_account_deletion, name="confirm-account-deletion"),
]
