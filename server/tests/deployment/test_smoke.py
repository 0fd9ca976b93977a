from contextlib import closing
from http.client import HTTPConnection
from io import BytesIO
from uuid import uuid4

import PIL.Image

from tests.deployment.actions import (
    DAY_LIST_URL,
    create_post,
    parse_html,
    redeem_magic_link,
    request_magic_link,
    submit_form,
)
from tests.deployment.network import (
    APP_TIMEOUT_SECONDS,
    HOST,
    PUBLIC_HOST,
    connect_live_client,
    receive_post_id,
    wait_until,
)
from tests.factories.media import build_image_file


def list_titles(clients):
    return [client.get(DAY_LIST_URL).json()["results"][0]["title"] for client in clients]


def test_admin_assets_load(editor):
    page = parse_html(editor.get("/admin/"))
    tags = page.select("link[href], script[src], img[src]")

    responses = [editor.get(tag.get("href") or tag["src"]) for tag in tags]

    assert {response.status_code for response in responses} == {200}
    assert {"text/css", "text/javascript"} <= {
        response.headers["Content-Type"].split(";")[0] for response in responses
    }


def test_uploaded_photo_is_served_by_another_web_process(deployment, member):
    photo = member.post("/media", files={"file": build_image_file(size=(80, 60))}).json()

    response = deployment.build_web_clients()[1].get(photo["url"])

    assert PIL.Image.open(BytesIO(response.content)).size == (80, 60)


def test_worker_revokes_the_photo_url_of_a_hidden_post(member, guest):
    photo = member.post("/media", files={"file": build_image_file()}).json()
    post_id = create_post(member, photoIds=[photo["id"]])
    report = {"targetType": "post", "targetId": post_id, "reason": "spam"}

    for _ in range(3):
        guest.post("/reports", json={**report, "installId": str(uuid4())})

    assert wait_until(lambda: guest.get(photo["url"]).status_code == 404, "404 for the old URL")


def test_mailed_link_signs_in(deployment, guest):
    email = request_magic_link(guest)

    response = redeem_magic_link(guest, deployment.smtp_server.wait_for_token(email))

    assert response.json()["profile"]["email"] == email


def test_post_in_web_process_reaches_client_of_live_process(deployment, member):
    with connect_live_client(deployment.live_port) as live_client:
        post_id = create_post(member)

        assert receive_post_id(live_client) == post_id


def test_edit_shows_on_next_request_in_every_web_process(deployment, editor):
    clients = deployment.build_web_clients()
    url = f"/admin/events/event/{deployment.get_entry_id('events_event')}/change/"
    assert list_titles(clients) == ["Jazz am Fluss", "Jazz am Fluss"]

    submit_form(editor, url, "event_form", title="Jazz am See")

    assert list_titles(clients) == ["Jazz am See", "Jazz am See"]


def test_plain_http_redirects_to_https(deployment):
    with closing(HTTPConnection(HOST, deployment.web_ports[0], APP_TIMEOUT_SECONDS)) as connection:
        connection.request("GET", "/cities", headers={"Host": PUBLIC_HOST})

        assert connection.getresponse().headers["Location"] == "https://ringsum.example/cities"


def test_every_process_is_running(deployment):
    exit_codes = {name: process.poll() for name, process in deployment.processes.items()}

    assert exit_codes == {"web.0": None, "web.1": None, "live": None, "worker": None, "beat": None}
