from django.urls import path

from sokuri.accounts.views.profile import ProfileView
from sokuri.accounts.views.sign_in import SendCodeView, SessionView, VerifyCodeView

urlpatterns = [
    path("auth/code", SendCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/session", SessionView.as_view()),
    path("me", ProfileView.as_view()),
]
