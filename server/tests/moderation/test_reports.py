from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from ringsum.feed.models import Post
from ringsum.moderation.models import CrashReport, Report, ReportCase
from ringsum.moderation.reporting import MEMBER_REPORTS_PER_NETWORK, REPORTS_PER_MEMBER
from ringsum.moderation.selectors import count_open_reports
from ringsum.moderation.tasks import purge_expired_records
from tests.factories.accounts import UserFactory
from tests.factories.events import EventFactory
from tests.factories.feed import PostFactory
from tests.factories.housing import HousingListingFactory
from tests.members import build_member_client, report_as_guest
from tests.responses import get_error, get_field_error_codes
from tests.transactions import send_concurrently

pytestmark = pytest.mark.django_db


def report_as_member(post, user=None, **fields):
    body = {"targetType": "post", "targetId": post.id, "reason": "spam", **fields}
    return build_member_client(user).post("/reports", body)


def send_crash_report(**fields):
    return APIClient().post("/crash-reports", {"installId": uuid4(), "message": "Boom", **fields})


@pytest.mark.parametrize(
    ("target_type", "target_factory"),
    [("event", EventFactory), ("post", PostFactory), ("housing", HousingListingFactory)],
)
def test_guest_reports_entry(target_type, target_factory):
    target = target_factory()

    response = report_as_guest(target, target_type, reason="other", details="Wrong price")

    report = Report.objects.get()
    assert response.status_code == 204
    assert (report.case.target, report.reason, report.details) == (target, "other", "Wrong price")


def test_draft_cannot_be_reported():
    assert report_as_guest(EventFactory(status="draft"), "event").status_code == 404


def test_guest_report_needs_install_id(api_client):
    body = {"targetType": "post", "targetId": PostFactory().id, "reason": "spam"}

    response = api_client.post("/reports", body)

    assert get_field_error_codes(response) == {"installId": "token_or_install_id"}


def test_member_report_refuses_install_id():
    response = report_as_member(PostFactory(), installId=uuid4())

    assert get_field_error_codes(response) == {"installId": "token_or_install_id"}


def test_author_cannot_report_own_post():
    post = PostFactory()

    assert get_error(report_as_member(post, post.author)) == (400, "own_post")


def test_suspended_member_cannot_report():
    response = report_as_member(PostFactory(), UserFactory(suspended_at=timezone.now()))

    assert get_error(response) == (403, "account_suspended")


def test_three_distinct_reporters_hide_post_with_main_reason():
    post = PostFactory()

    report_as_guest(post, reason="spam")
    report_as_guest(post, reason="offensive")
    report_as_member(post, reason="offensive")

    assert Post.objects.values_list("status", "review_reason").get() == ("hidden", "offensive")


def test_repeats_count_once():
    post, member, install_id = PostFactory(), UserFactory(), uuid4()

    for _ in range(3):
        assert report_as_member(post, member).status_code == 204
        assert report_as_guest(post, installId=install_id).status_code == 204

    assert (Report.objects.count(), Post.objects.get().status) == (2, "visible")


@pytest.mark.django_db(transaction=True)
def test_three_concurrent_reports_hide_post():
    post = PostFactory()

    assert send_concurrently(lambda _: report_as_member(post), 3) == [204, 204, 204]
    assert Post.objects.get().status == "hidden"


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_count_once():
    event, install_id = EventFactory(), uuid4()

    status_codes = send_concurrently(
        lambda _: report_as_guest(event, "event", installId=install_id)
    )

    assert (status_codes, Report.objects.count()) == ([204] * 6, 1)


def test_reports_do_not_hide_event(api_client):
    event = EventFactory()

    for _ in range(3):
        report_as_guest(event, "event")

    assert api_client.get(f"/events/{event.id}").json()["status"] == "published"


def test_network_gets_ten_guest_reports_a_day():
    status_codes = [report_as_guest(post).status_code for post in PostFactory.create_batch(11)]

    assert status_codes == [204] * 10 + [429]
    assert count_open_reports() == 10


def test_member_gets_thirty_reports_a_day():
    member = UserFactory()
    for _ in range(29):
        REPORTS_PER_MEMBER.consume(member.id)

    assert [report_as_member(PostFactory(), member).status_code for _ in range(2)] == [204, 429]


def test_members_of_one_network_share_thirty_reports_a_day():
    for _ in range(29):
        MEMBER_REPORTS_PER_NETWORK.consume("127.0.0.1")

    assert [report_as_member(PostFactory()).status_code for _ in range(2)] == [204, 429]


def test_crash_report_is_stored():
    send_crash_report(stack="at Feed", appVersion="1.0.0", platform="ios")

    stored_values = CrashReport.objects.values_list("message", "stack", "app_version", "platform")
    assert stored_values.get() == ("Boom", "at Feed", "1.0.0", "ios")


def test_network_gets_twenty_crash_reports_a_day():
    assert [send_crash_report().status_code for _ in range(21)] == [204] * 20 + [429]


@pytest.mark.parametrize(
    ("age_days", "expected_counts"), [(89, (2, 1)), (91, (2, 0)), (181, (1, 0))]
)
def test_purge_deletes_old_decided_reports_and_crash_reports(
    time_machine, age_days, expected_counts
):
    report_as_guest(PostFactory())
    ReportCase.objects.update(status="kept", closed_at=timezone.now())
    report_as_guest(PostFactory())
    send_crash_report()
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    purge_expired_records()

    assert (Report.objects.count(), CrashReport.objects.count()) == expected_counts
