from django.apps import AppConfig


class SearchConfig(AppConfig):
    name = "ringsum.search"

    def ready(self) -> None:
        from ringsum.search import receivers  # noqa: F401
