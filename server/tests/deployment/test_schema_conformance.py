"""Schemathesis sends valid and invalid requests for every operation of openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.deployment.actions import create_post
from tests.deployment.network import PUBLIC_URL
from tests.members import PASSWORD

EXAMPLE_COUNT = 15
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
TABLE_NAMES = {
    "/events/{id}": "events_event",
    "/news/{id}": "news_newsarticle",
    "/housing/{id}": "housing_housinglisting",
    "/posts/{id}": "feed_post",
}

SCHEMA = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def list_requirements(operation):
    """Return the operation's security alternatives, of which `{}` admits guests."""
    return operation.definition.raw.get("security", [{}])


def parametrize_operations(is_included):
    operations = [entry for entry in OPERATIONS if is_included(list_requirements(entry))]
    return pytest.mark.parametrize("operation", operations, ids=lambda entry: entry.label)


def check_operation(deployment, client, operation, existing_id):
    # Generated ids never match a row, so half of the cases get existing ones.
    existing_values = {
        "id": existing_id,
        "cityId": "muenchen",
        "homeCityId": "muenchen",
        "targetId": deployment.get_entry_id("events_event"),
        "targetType": "event",
        "photoIds": [],
        "currentPassword": PASSWORD,
    }
    cases = st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode])

    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases, st.booleans())
    def check_case(case, uses_existing_values):
        for values in (case.path_parameters, case.query, case.body):
            if uses_existing_values and isinstance(values, dict):
                values.update(
                    {key: existing_values[key] for key in values.keys() & existing_values}
                )
        deployment.reset_rate_limits()
        # A generated token would replace that of `client`.
        case.headers.pop("Authorization", None)
        case.call_and_validate(base_url=PUBLIC_URL, session=client, checks=CHECKS)

    check_case()


@parametrize_operations(lambda requirements: {} in requirements)
def test_guest_responses_match_schema(deployment, guest, operation):
    existing_id = deployment.get_entry_id(TABLE_NAMES.get(operation.path, "events_event"))

    check_operation(deployment, guest, operation, existing_id)


@parametrize_operations(any)
def test_member_responses_match_schema(deployment, member, operation):
    check_operation(deployment, member, operation, create_post(member))
