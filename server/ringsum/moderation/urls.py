from django.urls import path

from ringsum.moderation import views

urlpatterns = [
    path("reports", views.ReportView.as_view()),
    path("crash-reports", views.CrashReportView.as_view()),
]
