from django.urls import path

from accounts import views

urlpatterns = [
    path("accounts", views.CreateAccountView.as_view()),
    path("account", views.AccountView.as_view()),
    path("auth/email/request", views.SendCodeView.as_view()),
    path("auth/email/verify", views.VerifyEmailView.as_view()),
    path("auth/restore", views.RestoreAccountView.as_view()),
]
