import pytest

from ringsum.core.models import LegalPage
from tests.factories.core import CityFactory
from tests.factories.events import EventFactory, VenueFactory
from tests.factories.housing import HousingListingFactory
from tests.factories.news import NewsArticleFactory


@pytest.mark.parametrize(
    "create_instance",
    [
        CityFactory,
        VenueFactory,
        EventFactory,
        NewsArticleFactory,
        HousingListingFactory,
        LegalPage.objects.first,
    ],
)
def test_list_add_and_change_pages_render(editor_client, create_instance):
    instance = create_instance()
    list_url = f"/admin/{instance._meta.app_label}/{instance._meta.model_name}/"

    responses = [
        editor_client.get(list_url + path) for path in ("", "add/", f"{instance.pk}/change/")
    ]

    assert [response.status_code for response in responses] == [200, 200, 200]


@pytest.mark.parametrize(
    ("factory", "status", "list_url", "expected_label"),
    [
        (EventFactory, "archived", "/admin/events/event/?scope=past", "Archiviert"),
        (HousingListingFactory, "let", "/admin/housing/housinglisting/?scope=closed", "Vermietet"),
    ],
)
def test_list_translates_a_status_without_a_colour(
    editor_client, factory, status, list_url, expected_label
):
    factory(status=status)

    response = editor_client.get(list_url, headers={"Accept-Language": "de"})

    assert f'data-tone="neutral">{expected_label}</span>' in response.text
