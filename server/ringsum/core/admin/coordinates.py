from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminTextInputWidget, UnfoldBooleanSwitchWidget

from ringsum.core.coordinates import is_in_bavaria, parse_coordinates


class CoordinatesForm(forms.ModelForm[Any]):
    """Edits `lat` and `lon` as one pasted text. A position outside Bavaria needs confirmation."""

    coordinates = forms.CharField(
        label=_("Coordinates"),
        help_text=_("Copy them from a map, such as 48.137, 11.575."),
        widget=UnfoldAdminTextInputWidget,
    )
    is_position_confirmed = forms.BooleanField(
        label=_("The position really is outside Bavaria"),
        required=False,
        widget=UnfoldBooleanSwitchWidget(attrs={"data-shown-on-demand": True}),
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.lat is not None:
            self.initial["coordinates"] = f"{self.instance.lat}, {self.instance.lon}"

    def clean(self) -> dict[str, Any] | None:
        if text := self.cleaned_data.get("coordinates"):
            try:
                self._set_position(text)
            except forms.ValidationError as error:
                self.add_error("coordinates", error)
        return super().clean()

    def _set_position(self, text: str) -> None:
        try:
            lat, lon = parse_coordinates(text)
        except ValueError as error:
            raise forms.ValidationError(
                _("Enter latitude and longitude as two decimal numbers, such as 48.137, 11.575."),
                code="invalid",
            ) from error
        if (lat, lon) != (self.instance.lat, self.instance.lon) and not is_in_bavaria(lat, lon):
            self._require_confirmation(lat, lon)
        self.instance.lat, self.instance.lon = lat, lon

    def _require_confirmation(self, lat: float, lon: float) -> None:
        del self.fields["is_position_confirmed"].widget.attrs["data-shown-on-demand"]
        if self.cleaned_data.get("is_position_confirmed"):
            return
        message = _("This position is outside Bavaria. Correct it, or confirm it below.")
        if is_in_bavaria(lat=lon, lon=lat):
            message = _("This position is outside Bavaria. Did you mean %(swapped)s?")
        raise forms.ValidationError(
            message, code="outside_bavaria", params={"swapped": f"{lon}, {lat}"}
        )
