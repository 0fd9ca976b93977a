from typing import Any

from django import forms
from django.core.validators import URLValidator
from django.utils.translation import gettext_lazy as _
from unfold import widgets

from ringsum.core.admin.coordinates import CoordinatesForm
from ringsum.core.admin.fields import validate_year
from ringsum.events.models import Venue
from ringsum.imports.downloads import parse_https_url
from ringsum.imports.limits import (
    MAX_FILE_BYTES,
    MAX_FILE_MEGABYTES,
    MAX_TEASER_LENGTH,
    MAX_URL_LENGTH,
)
from ringsum.imports.models import POLLED_KINDS, ImportKind, Source, Upload
from ringsum.imports.problems import ProblemError, check_file_size
from ringsum.news.validators import validate_publication_time


def build_venue_widget() -> forms.Widget:
    return widgets.UnfoldAdminSelect2Widget(attrs={"data-width": "100%"})


def label_empty_defaults(form: forms.BaseForm) -> None:
    for field in form.fields.values():
        if isinstance(field, forms.ModelChoiceField):
            field.empty_label = _("No default")


class SourceForm(forms.ModelForm[Source]):
    kind = forms.ChoiceField(
        label=_("Content"),
        choices=[(kind.value, kind.label) for kind in POLLED_KINDS],
        initial=ImportKind.CALENDAR.value,
        widget=widgets.UnfoldAdminSelectWidget,
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        label_empty_defaults(self)
        if "kind" in self.fields:
            # The source's entries belong to the content model of its kind.
            self.fields["kind"].disabled = self.instance.pk is not None

    def clean_url(self) -> str:
        scheme, separator, rest = self.cleaned_data["url"].partition("://")
        url = f"{'https' if scheme.lower() == 'webcal' else scheme}{separator}{rest}"
        try:
            parse_https_url(url)
        except ProblemError as error:
            raise forms.ValidationError(error.problem.cause) from error
        return url


class UploadForm(forms.ModelForm[Upload]):
    file = forms.FileField(
        label=_("File"),
        help_text=_("XLSX, CSV, ICS or XML, up to %(limit)s MB."),
        widget=forms.FileInput(attrs={"class": "ringsum-files", "data-max-bytes": MAX_FILE_BYTES}),
    )
    kind = forms.ChoiceField(
        label=_("What is in the file?"),
        choices=ImportKind.choices,
        initial=ImportKind.EVENTS.value,
        widget=widgets.UnfoldAdminSelectWidget(attrs={"x-model.fill": "kind"}),
    )

    class Meta:
        model = Upload
        fields = [
            *("kind", "sender_name", "default_city", "default_category", "default_venue"),
            *("is_free", "may_use_teasers", "may_use_images"),
        ]
        widgets = {
            "sender_name": widgets.UnfoldAdminTextInputWidget(attrs={"list": "sender-names"}),
            "default_city": widgets.UnfoldAdminSelectWidget,
            "default_category": widgets.UnfoldAdminSelectWidget,
            "default_venue": build_venue_widget(),
            "is_free": widgets.UnfoldBooleanSwitchWidget,
            "may_use_teasers": widgets.UnfoldBooleanSwitchWidget,
            "may_use_images": widgets.UnfoldBooleanSwitchWidget,
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        label_empty_defaults(self)
        self.fields["file"].help_text %= {"limit": MAX_FILE_MEGABYTES}

    def clean_file(self) -> Any:
        file = self.cleaned_data["file"]
        try:
            check_file_size(file.size)
        except ProblemError as error:
            raise forms.ValidationError(error.problem.cause) from error
        self.instance.file_name, self.instance.content = file.name, file.read()
        return file


class ExistingVenueForm(forms.Form):
    venue = forms.ModelChoiceField(
        Venue.objects.all(),
        label=_("Search all venues"),
        empty_label=_("Choose a venue"),
        widget=build_venue_widget(),
    )


class NewVenueForm(CoordinatesForm):
    class Meta:
        model = Venue
        fields = ["name", "address", "city"]
        widgets = {
            "name": widgets.UnfoldAdminTextInputWidget,
            "address": widgets.UnfoldAdminTextInputWidget,
            "city": widgets.UnfoldAdminSelectWidget,
        }


class ArticleDetailsForm(forms.Form):
    """Asks only for `missing_names`."""

    teaser = forms.CharField(
        label=_("Your teaser"),
        help_text=_("One or two sentences in your own words."),
        max_length=MAX_TEASER_LENGTH,
        widget=widgets.UnfoldAdminTextareaWidget(attrs={"rows": 3}),
    )
    source_url = forms.CharField(
        label=_("Link"),
        help_text=_("The app opens only https:// links. Check that this one works."),
        max_length=MAX_URL_LENGTH,
        validators=[URLValidator(["https"], message=_("Enter a link that starts with https://."))],
        widget=widgets.UnfoldAdminTextInputWidget,
    )
    published_at = forms.DateTimeField(
        label=_("Published on"),
        validators=[validate_year, validate_publication_time],
        help_text=_("The feed gives no date."),
        widget=forms.DateTimeInput(
            format="%Y-%m-%dT%H:%M",
            attrs={"type": "datetime-local", "class": " ".join(widgets.INPUT_CLASSES)},
        ),
    )

    def __init__(self, *args: Any, missing_names: list[str], **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields = {name: self.fields[name] for name in missing_names}
