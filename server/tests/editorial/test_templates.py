import pytest
from bs4 import BeautifulSoup

from ringsum.events.models import Event
from tests.admin_forms import edit_instance, get_admin_url
from tests.factories.events import EventFactory

DRAFTS_URL = "/admin/events/event/?scope=drafts"


def get_content(response):
    return BeautifulSoup(response.content, "html.parser").select_one("#content")


def read_inputs(response):
    return {element["name"]: element["value"] for element in get_content(response).select("input")}


def test_confirmation_form_deletes_the_draft(editor_client):
    url = get_admin_url(EventFactory(status="draft"), "delete")

    editor_client.post(url, read_inputs(editor_client.get(url)))

    assert Event.objects.count() == 0


def test_bulk_confirmation_form_deletes_only_the_selected_draft(editor_client):
    selected, unselected = EventFactory.create_batch(2, status="draft")
    selection = {"action": "delete_selected", "index": 0, "_selected_action": selected.id}

    editor_client.post(DRAFTS_URL, read_inputs(editor_client.post(DRAFTS_URL, selection)))

    assert list(Event.objects.all()) == [unselected]


def test_venue_in_use_lists_its_events_and_has_no_delete_button(editor_client):
    content = get_content(editor_client.get(get_admin_url(EventFactory().venue, "delete")))

    assert [item.text for item in content.select("li")] == ["Event: Jazz am Fluss"]
    assert content.select("button") == []


def test_history_names_the_changed_field(editor_client):
    event = EventFactory()
    edit_instance(editor_client, event, title="Finale")

    content = get_content(editor_client.get(get_admin_url(event, "history")))

    assert next(content.li.stripped_strings) == "Changed Title."


def test_search_without_matches_offers_a_reset(editor_client):
    content = get_content(editor_client.get("/admin/events/venue/?q=zzqx"))

    assert (content.h3.text, content.select_one(".ringsum-empty-state a")["href"]) == (
        "No matches",
        "?",
    )


@pytest.mark.parametrize(
    ("query", "expected"),
    [("", False), ("&q=jazz", False), ("&status__exact=draft", True)],
)
def test_only_the_filter_panel_highlights_the_filter_button(editor_client, query, expected):
    response = editor_client.get(DRAFTS_URL + query)

    assert response.context["cl"].has_active_filters is expected


@pytest.mark.parametrize("search_term", ["jazz", "zzqx"])
def test_search_shows_one_reset_link_that_keeps_the_tab(editor_client, search_term):
    EventFactory(status="draft")

    content = get_content(editor_client.get(f"{DRAFTS_URL}&q={search_term}"))

    links = content.select('a:-soup-contains("Reset filters")')
    assert [link["href"] for link in links] == ["?scope=drafts"]
