from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminFileFieldWidget, UnfoldBooleanSwitchWidget

from ringsum.media.encoding import EDITORIAL_FORMATS, EncodedImage, encode_image
from ringsum.media.services import store_image


class ImageUploadField(forms.FileField):
    """Cleans an uploaded file to an EncodedImage, without storing it."""

    widget = UnfoldAdminFileFieldWidget(attrs={"accept": "image/jpeg,image/png,image/webp"})

    def clean(self, data: Any, initial: Any = None) -> EncodedImage | None:
        file = super().clean(data, initial)
        return encode_image(file, formats=EDITORIAL_FORMATS) if file else None


class ImageUploadForm(forms.ModelForm[Any]):
    """For a model with an `image` foreign key, which an upload replaces."""

    image_upload = ImageUploadField(label=_("Upload an image"), required=False)

    def save(self, commit: bool = True) -> Any:
        if encoded := self.cleaned_data.get("image_upload"):
            self.instance.image = store_image(encoded)
        return super().save(commit)


class OptionalImageForm(ImageUploadForm):
    remove_image = forms.BooleanField(
        label=_("Remove the image"), required=False, widget=UnfoldBooleanSwitchWidget
    )

    def save(self, commit: bool = True) -> Any:
        if self.cleaned_data.get("remove_image"):
            self.instance.image = None
        return super().save(commit)
