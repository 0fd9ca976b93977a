from uuid import uuid4

import pytest
from django.contrib.auth.models import Permission

from ringsum.feed.models import Post
from ringsum.moderation.models import CrashReport, ReportCase
from ringsum.moderation.selectors import count_open_reports
from tests.factories.accounts import UserFactory
from tests.factories.events import EventFactory
from tests.factories.feed import PostFactory, PostPhotoFactory
from tests.factories.housing import HousingListingFactory
from tests.members import build_member_client, report_as_guest, report_as_three_guests
from tests.responses import get_result_values
from tests.storage import list_media_files
from tests.transactions import run_commit_hooks

pytestmark = pytest.mark.django_db

QUEUE_URL = "/admin/moderation/reportcase/"


@pytest.fixture
def hidden_post():
    post = PostPhotoFactory(post=PostFactory(text="Buy <b>now</b>")).post
    report_as_three_guests(post)
    return post


def get_case_url():
    return f"{QUEUE_URL}{ReportCase.objects.latest('id').id}/change/"


def submit_decision(client, decision, url=None, **fields):
    url = url or get_case_url()
    shown_values = client.get(url).context["form"].initial
    with run_commit_hooks():
        return client.post(url, {**shown_values, "decision": decision, **fields}, follow=True)


def edit_post(post, **fields):
    build_member_client(post.author).patch(f"/posts/{post.id}", fields)


def test_queue_lists_open_case_with_escaped_content(admin_client, hidden_post):
    assert "Buy &lt;b&gt;now&lt;/b&gt;" in admin_client.get(QUEUE_URL).text


def test_decided_case_leaves_queue(admin_client, hidden_post):
    submit_decision(admin_client, "kept")

    assert admin_client.get(QUEUE_URL).context["cl"].result_count == 0
    assert admin_client.get(f"{QUEUE_URL}?queue=decided").context["cl"].result_count == 1


def test_review_page_shows_photos_and_text_before_edit(admin_client, hidden_post):
    edit_post(hidden_post, text="Harmless")

    html = admin_client.get(get_case_url()).text

    assert "Buy &lt;b&gt;now&lt;/b&gt;" in html
    assert hidden_post.images[0].thumbnail_url in html


def test_review_page_is_translated(admin_client, hidden_post):
    response = admin_client.get(get_case_url(), headers={"Accept-Language": "de"})

    assert "Beitrag wiederherstellen" in response.text


def test_restore_publishes_post(admin_client, api_client, hidden_post):
    submit_decision(admin_client, "kept")

    assert get_result_values(api_client.get("/posts"), "reviewReason") == [None]


def test_reports_cannot_hide_restored_text(admin_client, hidden_post):
    submit_decision(admin_client, "kept")

    report_as_three_guests(hidden_post)

    assert (hidden_post.status, count_open_reports()) == ("visible", 1)


def test_reports_hide_restored_post_with_new_text(admin_client, hidden_post):
    submit_decision(admin_client, "kept")
    edit_post(hidden_post, text="Buy twice")

    report_as_three_guests(hidden_post)

    assert hidden_post.status == "hidden"


def test_reports_hide_restored_post_with_new_photo(admin_client, hidden_post):
    submit_decision(admin_client, "kept")
    edit_post(hidden_post, photoIds=[PostPhotoFactory(uploader=hidden_post.author).pk])

    report_as_three_guests(hidden_post)

    assert hidden_post.status == "hidden"


def test_decision_on_outdated_text_is_refused(admin_client, hidden_post):
    shown_values = admin_client.get(get_case_url()).context["form"].initial
    edit_post(hidden_post, text="Worse")

    response = submit_decision(admin_client, "kept", **shown_values)

    assert "The author has just edited this post." in response.text
    assert Post.objects.get().status == "hidden"


def test_second_decision_on_same_case_is_refused(admin_client, hidden_post):
    submit_decision(admin_client, "kept")

    submit_decision(admin_client, "removed")

    assert Post.objects.get().status == "visible"


def test_remove_deletes_photo_files_and_tells_author_why(admin_client, hidden_post):
    submit_decision(admin_client, "removed", reason="scam")

    post = build_member_client(hidden_post.author).get(f"/posts/{hidden_post.id}").json()
    assert (post["status"], post["reviewReason"], list_media_files()) == ("removed", "scam", [])


def test_suspend_withdraws_all_posts_of_author(admin_client, api_client, hidden_post):
    PostFactory(author=hidden_post.author)

    submit_decision(admin_client, "suspended")

    assert api_client.get("/posts").json()["results"] == []
    assert build_member_client(hidden_post.author).get("/me").json()["isSuspended"] is True


def test_editor_removes_unreported_post(admin_client):
    submit_decision(admin_client, "removed", f"/admin/feed/post/{PostFactory().id}/change/")

    assert Post.objects.get().status == "removed"


@pytest.mark.parametrize(
    ("target_type", "target_factory"), [("event", EventFactory), ("housing", HousingListingFactory)]
)
def test_entry_case_links_to_entry_and_closes(admin_client, target_type, target_factory):
    target = target_factory()
    report_as_guest(target, target_type)
    assert f"/{target.id}/change/" in admin_client.get(get_case_url()).text

    admin_client.post(get_case_url())

    assert count_open_reports() == 0


def test_listing_case_links_to_the_provider(admin_client):
    listing = HousingListingFactory()
    report_as_guest(listing, "housing")

    assert f'href="{listing.provider_url}"' in admin_client.get(get_case_url()).text


def test_member_cannot_open_queue(client):
    client.force_login(UserFactory())

    assert client.get(QUEUE_URL).url == f"/admin/login/?next={QUEUE_URL}"


def test_editor_with_view_permission_cannot_decide(client, hidden_post):
    editor = UserFactory(is_staff=True)
    editor.user_permissions.add(Permission.objects.get(codename="view_reportcase"))
    client.force_login(editor)

    assert submit_decision(client, "kept").status_code == 403


def test_crash_report_page_escapes_stack(admin_client):
    report = CrashReport.objects.create(install_id=uuid4(), message="Boom", stack="at <Feed>")

    response = admin_client.get(f"/admin/moderation/crashreport/{report.id}/change/")

    assert "at &lt;Feed&gt;" in response.text
