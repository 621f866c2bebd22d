from django.urls import path

from sokuri.accounts.views.feedback import FeedbackView
from sokuri.accounts.views.profile import DeletionView, ExportView, ProfileView
from sokuri.accounts.views.sign_in import SendCodeView, SessionView, VerifyCodeView
from sokuri.accounts.views.social_sign_in import NonceView, ProviderListView, VerifyIdTokenView

urlpatterns = [
    path("auth/code", SendCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/session", SessionView.as_view()),
    path("auth/providers", ProviderListView.as_view()),
    path("auth/nonce", NonceView.as_view()),
    path("auth/social", VerifyIdTokenView.as_view()),
    path("feedback", FeedbackView.as_view()),
    path("me", ProfileView.as_view()),
    path("me/deletion", DeletionView.as_view()),
    path("me/export", ExportView.as_view()),
]
