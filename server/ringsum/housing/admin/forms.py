from typing import Any
from uuid import UUID

from django import forms
from django.utils.translation import gettext_lazy as _

from ringsum.core.admin.entries import ContentEntryForm
from ringsum.housing.services import set_listing_photos
from ringsum.media.forms import MultipleImageUploadField
from ringsum.media.services import store_image


class PhotoOrderWidget(forms.CheckboxSelectMultiple):
    """Sortable tiles. The browser submits the checked image ids in the order of the tiles."""

    template_name = "housing/admin/photo_order.html"

    def optgroups(self, name: str, value: list[str], attrs: Any = None) -> list[Any]:
        positions = {image_id: position for position, image_id in enumerate(value)}
        return sorted(
            super().optgroups(name, value, attrs),
            key=lambda group: positions.get(group[1][0]["value"], len(positions)),
        )


class HousingListingForm(ContentEntryForm):
    image_ids = forms.MultipleChoiceField(
        label=_("Current photos"), required=False, widget=PhotoOrderWidget
    )
    photo_uploads = MultipleImageUploadField(
        label=_("Add photos"),
        required=False,
        help_text=_("You can choose several files. They are added at the end."),
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        images = [] if self.instance._state.adding else self.instance.images
        image_field: Any = self.fields["image_ids"]
        image_field.choices = [(str(image.id), image.thumbnail_url) for image in images]
        self.initial["image_ids"] = [str(image.id) for image in images]

    def save_photos(self) -> None:
        image_ids = [
            *self.cleaned_data["image_ids"],
            *(str(store_image(image).id) for image in self.cleaned_data["photo_uploads"]),
        ]
        if image_ids != self.initial["image_ids"]:
            set_listing_photos({self.instance.id: [UUID(image_id) for image_id in image_ids]})
