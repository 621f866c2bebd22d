from datetime import date

import pytest
from django.utils import timezone

from sokuri.accounts.models import Feedback, SignInCode, SocialIdentity
from sokuri.feed.models import Block, Like
from sokuri.fridge.models import FridgeItem
from sokuri.imports.models import ImportJob
from sokuri.moderation.models import Case, Report
from sokuri.plans.models import PlanSlot
from sokuri.products.models import BrandPref, CartHandoff
from sokuri.sync.writes import write_records
from tests.factories import DiaryEntryFactory, RecipeFactory
from tests.media.images import create_media_file


@pytest.fixture
def active_user(user, other_user, owner_client):
    """`user`, with a row in every model that refers to a user."""
    recipe = RecipeFactory(user=user, thumbnail=create_media_file(user))
    entry = DiaryEntryFactory(user=user, recipe=recipe, photo=create_media_file(user), is_public=True)
    other_entry = DiaryEntryFactory(user=other_user, is_public=True)
    deleted_recipe = RecipeFactory(user=user)
    with write_records(user.id) as writer:
        writer.save(FridgeItem(user=user, name="양파", category="produce", quantity=1))
        writer.save(PlanSlot(user=user, recipe=recipe, date=date(2027, 1, 12), meal="dinner"))
        writer.save(BrandPref(user=user, ingredient_key="tofu", ingredient_name="두부", brand="풀무원"))
        writer.save(CartHandoff(user=user, retailer="kurly", items=["두부"]))
        writer.delete(deleted_recipe, deleted_at=timezone.now())
    SignInCode.objects.create(email=user.email, expires_at=timezone.now())
    SocialIdentity.objects.create(user=user, issuer="https://issuer.example", subject="42")
    Feedback.objects.create(user=user, category="idea", text="타이머")
    ImportJob.objects.create(user=user, platform="text", text="두부 1모", recipe=recipe)
    for actor, target_entry in ((user, other_entry), (other_user, entry)):
        Like.objects.create(user=actor, post=target_entry.post)
        Block.objects.create(user=actor, author=target_entry.user)
        case = Case.objects.create(author=target_entry.user, entry_id=target_entry.id)
        Report.objects.create(case=case, reporter=actor, reason="spam")
    return user
