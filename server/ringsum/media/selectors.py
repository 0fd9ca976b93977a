from django.core.files.storage import default_storage


def get_file_url_prefix() -> str:
    """Return the URL to which an image's file name is appended, for building many URLs at once.

    `Storage.url` is slow in a loop. Appending is equivalent, since the names need no escaping
    and the URLs are unsigned.
    """
    # S3Storage rejects an empty name.
    name = "images"
    return default_storage.url(name).removesuffix(name)
