from rest_framework import serializers

from ringsum.core.serializers import ApiSerializer


class NameSerializer(ApiSerializer):
    display_name = serializers.CharField()
    name_length = serializers.SerializerMethodField()

    def validate_display_name(self, value):
        return value.title()

    def get_name_length(self, instance):
        return len(instance["display_name"])


def test_camel_case_input_reaches_snake_case_hooks_and_data():
    serializer = NameSerializer(data={"displayName": "vroni"})

    serializer.is_valid(raise_exception=True)

    assert serializer.validated_data == {"display_name": "Vroni"}


def test_output_is_camel_case():
    serializer = NameSerializer({"display_name": "Vroni"})

    assert serializer.data == {"displayName": "Vroni", "nameLength": 5}
