from django.test import Client


def test_form_without_its_cookie_gets_expired_page(db):
    response = Client(enforce_csrf_checks=True).post("/delete-account", {"email": "a@example.org"})

    assert response.status_code == 403
    assert "<h1>This form has expired</h1>" in response.text


def test_forbidden_admin_page_explains_itself_in_german(editor_client):
    response = editor_client.get("/admin/accounts/user/", headers={"Accept-Language": "de"})

    assert response.status_code == 403
    assert "<h1>Du hast keinen Zugriff auf diese Seite</h1>" in response.text


def test_request_for_unknown_host_gets_bad_request_page(client, settings):
    settings.ALLOWED_HOSTS = ["ringsum.example"]

    response = client.get("/privacy", headers={"Accept": "text/html"})

    assert response.status_code == 400
    assert "<h1>That didn’t work</h1>" in response.text
