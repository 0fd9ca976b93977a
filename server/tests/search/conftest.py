from datetime import datetime

import pytest

from ringsum.core.days import BERLIN


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(datetime(2027, 3, 10, 12, tzinfo=BERLIN), tick=False)


@pytest.fixture
def search(api_client):
    def get_results(query, **filters):
        response = api_client.get("/search", {"query": query, **filters})
        assert response.status_code == 200
        return response.json()

    return get_results


@pytest.fixture
def find_event_titles(search):
    return lambda query, **filters: [event["title"] for event in search(query, **filters)["events"]]


@pytest.fixture
def find_topic_titles(search):
    return lambda query, **filters: [topic["title"] for topic in search(query, **filters)["topics"]]
