"""What members and editors do over HTTP."""

from uuid import uuid4

from bs4 import BeautifulSoup

from tests.admin_forms import read_form_values
from tests.deployment.network import PUBLIC_URL
from tests.members import PASSWORD

DAY_LIST_URL = "/events?date=2090-05-08"


def build_email():
    return f"{uuid4().hex}@example.org"


def sign_up_member(client):
    """Create an account, and send its token with every further request of `client`."""
    body = {"email": build_email(), "password": PASSWORD, "displayName": "Resi"}
    response = client.post("/auth/signup", json={**body, "acceptsTerms": True})
    assert response.status_code == 201
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"
    return client


def create_post(member, **fields):
    response = member.post("/posts", json={"cityId": "muenchen", "text": "Servus", **fields})
    assert response.status_code == 201
    return response.json()["id"]


def request_magic_link(client):
    email = build_email()
    assert client.post("/auth/magic", json={"email": email}).status_code == 204
    return email


def redeem_magic_link(client, token):
    body = {"token": token, "displayName": "Resi", "acceptsTerms": True}
    return client.post("/auth/magic/redeem", json=body)


def parse_html(response):
    return BeautifulSoup(response.text, "html.parser")


def submit_form(client, url, form_id, **changed_values):
    """Submit the form on the page `url` with its current values and `changed_values`."""
    form = parse_html(client.get(url)).find("form", id=form_id)
    values = read_form_values(form)
    response = client.post(
        url, values | changed_values, headers={"Origin": PUBLIC_URL}, allow_redirects=False
    )
    assert response.status_code == 302, parse_html(response).select(".errorlist")
