import factory
from factory.django import DjangoModelFactory, Password

from ringsum.accounts.models import User


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"member{index}@example.org")
    display_name = "Vroni"
    password = Password(None)
