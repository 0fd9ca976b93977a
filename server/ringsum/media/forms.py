from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminFileFieldWidget, UnfoldBooleanSwitchWidget

from ringsum.media.encoding import EDITORIAL_FORMATS, EncodedImage, encode_image
from ringsum.media.services import store_image

ACCEPTED_TYPES = "image/jpeg,image/png,image/webp"


class ImageUploadField(forms.FileField):
    """Cleans an uploaded file to an EncodedImage, without storing it."""

    widget = UnfoldAdminFileFieldWidget(attrs={"accept": ACCEPTED_TYPES})

    def clean(self, data: Any, initial: Any = None) -> EncodedImage | None:
        file = super().clean(data, initial)
        return encode_image(file, formats=EDITORIAL_FORMATS) if file else None


class MultipleFileInput(forms.FileInput):
    allow_multiple_selected = True


class MultipleImageUploadField(forms.FileField):
    """Cleans the uploaded files to a list of EncodedImage, without storing them."""

    widget = MultipleFileInput(attrs={"accept": ACCEPTED_TYPES, "class": "ringsum-files"})

    def clean(self, data: Any, initial: Any = None) -> list[EncodedImage | None]:
        images = []
        for file in data or []:
            try:
                images.append(ImageUploadField().clean(file))
            except forms.ValidationError as error:
                raise forms.ValidationError(f"{file.name}: {error.messages[0]}") from error
        return images


class OptionalImageForm(forms.ModelForm[Any]):
    """For a model with a nullable `image` foreign key, which an upload replaces."""

    replaced_attributes = {"image_upload": "image_id", "remove_image": "image_id"}

    image_upload = ImageUploadField(label=_("Upload an image"), required=False)
    remove_image = forms.BooleanField(
        label=_("Remove the image"), required=False, widget=UnfoldBooleanSwitchWidget
    )

    def save(self, commit: bool = True) -> Any:
        if encoded := self.cleaned_data.get("image_upload"):
            self.instance.image = store_image(encoded)
        elif self.cleaned_data.get("remove_image"):
            self.instance.image = None
        return super().save(commit)
