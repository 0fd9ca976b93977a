import pytest

IOS_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_ios_association_covers_share_pages_and_magic_link(client, settings):
    settings.IOS_APP_IDS = ["ABCDE12345.de.ringsum.app"]

    assert client.get(IOS_PATH).json()["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.de.ringsum.app"],
            "components": [
                {"/": "/share/*.ics", "exclude": True},
                {"/": "/share/*"},
                {"/": "/magic-link*"},
            ],
        }
    ]


def test_android_association_names_package_and_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    assert client.get(ANDROID_PATH).json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "de.ringsum.app",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


@pytest.mark.parametrize("path", [IOS_PATH, ANDROID_PATH])
def test_association_is_not_published_without_settings(client, path):
    assert client.get(path).status_code == 404
