"""Accessors for API and admin responses."""


def get_result_values(response, field_name):
    return [result[field_name] for result in response.json()["results"]]


def get_field_error_codes(response):
    assert response.status_code == 400
    return {error["name"]: error["code"] for error in response.json()["fields"]}


def get_admin_form_errors(response):
    return response.context["adminform"].form.errors


def fetch_all_results(api_client, url):
    results = []
    while url:
        page = api_client.get(url).json()
        results += page["results"]
        url = page["nextPageUrl"]
    return results


def get_error(response):
    return response.status_code, response.json()["code"]
