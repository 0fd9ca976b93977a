from django.contrib import messages
from django.http import HttpRequest, HttpResponse, QueryDict
from django.shortcuts import redirect
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from ringsum.imports.admin.forms import ArticleDetailsForm
from ringsum.imports.admin.pages import get_review_page, list_posted_entries, render_review_tab
from ringsum.imports.models import EntryState, ImportEntry
from ringsum.imports.selectors import list_incomplete_articles
from ringsum.imports.services.review import complete_article, discard_articles
from ringsum.imports.sync.targets import list_missing_details


def review_articles(request: HttpRequest) -> HttpResponse:
    invalid_forms = {}
    if request.method == "POST":
        entries = list_posted_entries(request, EntryState.NEEDS_DETAILS)
        if request.POST.get("action") == "discard":
            count = discard_articles(entry.id for entry in entries)
            text = ngettext("%(count)s article discarded.", "%(count)s articles discarded.", count)
            messages.success(request, text % {"count": count})
            return redirect(request.get_full_path())
        for entry in entries:
            form = build_form(entry, request.POST)
            if not form.is_valid():
                invalid_forms[entry] = form
            elif complete_article(entry, form.cleaned_data):
                messages.success(request, _("“%(title)s” is published.") % {"title": entry.title})
        if not invalid_forms:
            return redirect(request.get_full_path())
    page = get_review_page(request, list_incomplete_articles())
    # Invalid forms come first, so their text survives if new articles push them off the page.
    forms = invalid_forms | {
        entry: build_form(entry) for entry in page if entry not in invalid_forms
    }
    return render_review_tab(request, "articles", page=page, articles=forms.items())


def build_form(entry: ImportEntry, data: QueryDict | None = None) -> ArticleDetailsForm:
    return ArticleDetailsForm(
        data,
        auto_id=f"{entry.id}-%s",
        missing_names=list_missing_details(entry),
        initial={
            "source_url": entry.upstream_values["source_url"].replace("http:", "https:", 1),
            "published_at": timezone.now(),
        },
    )
