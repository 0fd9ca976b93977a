"""The files with which iOS and Android verify that the app may open this server's links."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

# Android takes its paths from the intent filters in app.config.ts. The first match wins.
IOS_LINK_COMPONENTS = [
    {"/": "/share/*.ics", "exclude": True},
    {"/": "/share/*"},
    {"/": "/magic-link*"},
]


@require_safe
def get_ios_association(request: HttpRequest) -> JsonResponse:
    if not settings.IOS_APP_IDS:
        raise Http404("IOS_APP_IDS is not set")
    details = {"appIDs": settings.IOS_APP_IDS, "components": IOS_LINK_COMPONENTS}
    return JsonResponse({"applinks": {"details": [details]}})


@require_safe
def get_android_association(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        raise Http404("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
