"""Submits admin pages the way a browser does."""

from bs4 import BeautifulSoup
from django.contrib.messages import get_messages


def get_admin_url(instance, page="change"):
    return f"/admin/{instance._meta.app_label}/{instance._meta.model_name}/{instance.pk}/{page}/"


def read_form_data(response):
    """Return what a browser would submit for the change form in `response`."""
    page = BeautifulSoup(response.content, "html.parser")
    return read_form_values(page.select_one("#content-main form[id]"))


def read_form_values(form):
    data = {}
    for element in form.select("input[name], textarea[name], select[name]"):
        if (value := _read_value(element)) is not None:
            data.setdefault(element["name"], []).append(value)
    return data


def open_form(client, instance):
    return read_form_data(client.get(get_admin_url(instance)))


def edit_instance(client, instance, **changes):
    return client.post(get_admin_url(instance), open_form(client, instance) | changes)


def run_action(client, action, entries, **parameters):
    """Run a bulk action on `entries` of one model, and return the messages that it showed."""
    options = entries[0]._meta
    data = {"action": action, "index": 0, "_selected_action": [entry.pk for entry in entries]}
    scope = parameters.pop("scope", "all")
    response = client.post(
        f"/admin/{options.app_label}/{options.model_name}/?scope={scope}", data | parameters
    )
    return [str(message) for message in get_messages(response.wsgi_request)]


def _read_value(element):
    if element.name == "textarea":
        return element.text.removeprefix("\n").replace("\r\n", "\n").replace("\n", "\r\n")
    if element.name == "select":
        option = element.select_one("option[selected]") or element.select_one("option")
        return option["value"] if option else None
    if element.get("type") in ("checkbox", "radio"):
        return element.get("value", "on") if element.has_attr("checked") else None
    return None if element.get("type") == "file" else element.get("value", "")
