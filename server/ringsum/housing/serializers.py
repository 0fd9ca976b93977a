from rest_framework import serializers

from ringsum.core.serializers import (
    ApiSerializer,
    BoundedDateField,
    CityFilterField,
    MoneyField,
    OptionalTextField,
)
from ringsum.housing.models import (
    PUBLIC_LISTING_STATUSES,
    EnergyCertificateType,
    HousingType,
)
from ringsum.housing.selectors import ORDERINGS
from ringsum.media.serializers import PhotoSerializer


class EnergyCertificateSerializer(ApiSerializer):
    type = serializers.ChoiceField(EnergyCertificateType.choices, source="energy_certificate_type")
    issued_on = serializers.DateField(source="energy_issued_on", allow_null=True)
    final_energy = serializers.FloatField(allow_null=True, help_text="In kWh/(m²·a).")
    primary_energy = serializers.FloatField(allow_null=True, help_text="In kWh/(m²·a).")
    heating_source = OptionalTextField()
    construction_year = serializers.IntegerField(allow_null=True)
    energy_class = OptionalTextField(help_text="From A+ to H.")


class HousingListingSerializer(ApiSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(PUBLIC_LISTING_STATUSES, source="current_status")
    type = serializers.ChoiceField(HousingType.choices)
    city_id = serializers.CharField()
    district = serializers.CharField()
    rent_base = MoneyField()
    rent_extras = MoneyField()
    rent_total = MoneyField()
    price_per_sqm = MoneyField(help_text="`rentBase` divided by `sizeSqm`.")
    deposit = MoneyField(allow_null=True)
    size_sqm = serializers.FloatField()
    rooms = serializers.FloatField()
    available_from = serializers.DateField()
    min_months = serializers.IntegerField(allow_null=True)
    max_months = serializers.IntegerField(allow_null=True)
    provider_url = serializers.CharField()
    photos = PhotoSerializer(source="images", many=True)
    energy_certificate = EnergyCertificateSerializer(allow_null=True)
    published_at = serializers.DateTimeField()


class HousingQuerySerializer(ApiSerializer):
    type = serializers.ChoiceField(HousingType.choices, required=False)
    city_id = CityFilterField()
    max_rent_total = MoneyField(required=False, min_value=0)
    min_size_sqm = serializers.DecimalField(
        required=False, max_digits=8, decimal_places=2, min_value=0
    )
    available_by = BoundedDateField(required=False, help_text="The latest move-in date.")
    published_after = serializers.DateTimeField(required=False)
    sort = serializers.ChoiceField(list(ORDERINGS), default="newest")
