from typing import Any, cast

from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext as _

from ringsum.core.days import BERLIN, get_berlin_date
from ringsum.events.formatting import format_price
from ringsum.events.models import Event, EventStatus, Venue
from ringsum.share.formatting import format_schedule, get_last_day
from ringsum.share.page import Fact, Link, SharePage, build_share_url, filter_https_links


def build_event_page(event: Event) -> SharePage:
    venue = get_venue(event)
    days, hours = format_schedule(event)
    price = format_price(event)
    notice = _get_notice(event)
    return SharePage(
        url=build_share_url("share:event", event),
        app_path=f"event/{event.id}",
        title=event.title,
        summary=" · ".join(filter(None, [notice, days, hours, venue.name, price])),
        badge=event.get_category_display(),
        category=event.category,
        notice=notice,
        images=[event.image] if event.image else [],
        facts=[
            Fact(_("When"), days, hours),
            Fact(_("Where"), venue.name, venue.address),
            Fact(_("Admission"), price),
        ],
        text=event.description,
        links=_build_links(event, is_attendable=not notice),
        schema=_build_schema(event, venue),
    )


def get_venue(event: Event) -> Venue:
    # The constraint event_public_has_venue guarantees one.
    return cast(Venue, event.venue)


def _get_notice(event: Event) -> str:
    if event.status == EventStatus.CANCELLED:
        return _("This event has been cancelled.")
    if event.listed_until <= timezone.now():
        return _("This event is over.")
    return ""


def _build_links(event: Event, *, is_attendable: bool) -> list[Link]:
    organiser_link = Link(_("Organiser"), event.organiser_url)
    if not is_attendable:
        return filter_https_links(organiser_link)
    return [
        *filter_https_links(Link(_("Tickets"), event.ticket_url), organiser_link),
        Link(_("Add to calendar"), reverse("share:calendar", args=[event.id])),
    ]


def _build_schema(event: Event, venue: Venue) -> dict[str, Any]:
    status = "EventCancelled" if event.status == EventStatus.CANCELLED else "EventScheduled"
    schema: dict[str, Any] = {
        "@type": "Event",
        "description": event.description,
        "eventStatus": f"https://schema.org/{status}",
        "isAccessibleForFree": event.is_free,
        "location": {
            "@type": "Place",
            "name": venue.name,
            "address": venue.address,
            "geo": {"@type": "GeoCoordinates", "latitude": venue.lat, "longitude": venue.lon},
        },
    }
    if event.is_all_day:
        schema["startDate"] = get_berlin_date(event.starts_at)
        schema["endDate"] = get_last_day(event)
    else:
        schema["startDate"] = event.starts_at.astimezone(BERLIN)
        if event.ends_at:
            schema["endDate"] = event.ends_at.astimezone(BERLIN)
    price = 0 if event.is_free else event.price_min
    if price is not None:
        schema["offers"] = {"@type": "Offer", "price": float(price), "priceCurrency": "EUR"}
    return schema
