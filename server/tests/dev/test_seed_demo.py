from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from dev.models import DemoMarker
from ringsum.accounts.models import User
from ringsum.events.models import Event
from ringsum.feed.models import Post
from ringsum.housing.models import HousingListing
from ringsum.media.models import Image
from ringsum.moderation.models import ReportCase
from ringsum.news.models import NewsArticle
from tests.factories.accounts import UserFactory
from tests.factories.events import EventFactory
from tests.factories.housing import HousingListingFactory
from tests.factories.news import NewsArticleFactory

pytestmark = pytest.mark.django_db


def get_all_ids():
    models = (Event, NewsArticle, HousingListing, Post, User, Image, ReportCase)
    return {model: set(model.objects.values_list("id", flat=True)) for model in models}


@pytest.mark.parametrize(
    "factory", [EventFactory, NewsArticleFactory, HousingListingFactory, UserFactory]
)
def test_seed_refuses_unmarked_database_with_data(factory):
    factory()
    ids_before = get_all_ids()

    with pytest.raises(CommandError, match="that seed_demo did not create"):
        call_command("seed_demo")

    assert get_all_ids() == ids_before
    assert not DemoMarker.objects.exists()


def test_rerun_keeps_all_ids_and_entries_that_editors_added(time_machine):
    time_machine.move_to("2027-05-14T08:00:00+00:00")
    call_command("seed_demo", stdout=StringIO())
    EventFactory()
    ids_before = get_all_ids()

    time_machine.move_to("2027-05-14T20:00:00+00:00")
    call_command("seed_demo", stdout=StringIO())

    assert get_all_ids() == ids_before
