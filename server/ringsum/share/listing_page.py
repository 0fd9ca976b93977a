from decimal import Decimal
from typing import Any

from django.utils.formats import date_format
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from ringsum.core.days import get_berlin_today
from ringsum.core.formatting import format_euros, format_number
from ringsum.housing.models import HousingListing, HousingType
from ringsum.share.formatting import format_day
from ringsum.share.page import Fact, Link, SharePage, build_share_url, filter_https_links


def build_listing_page(listing: HousingListing) -> SharePage:
    rent = _("%(rent)s per month") % {"rent": format_euros(listing.rent_total)}
    rent_split = _("%(base)s base rent + %(extras)s extras") % {
        "base": format_euros(listing.rent_base),
        "extras": format_euros(listing.rent_extras),
    }
    rooms = ngettext("%(count)s room", "%(count)s rooms", 1 if listing.rooms == 1 else 2) % {
        "count": format_number(listing.rooms)
    }
    size = f"{format_number(listing.size_sqm)} m² · {rooms}"
    is_available = listing.available_from <= get_berlin_today()
    facts = [
        Fact(_("Rent"), rent, rent_split),
        Fact(_("Size"), size),
        Fact(_("Move in"), _("Now") if is_available else format_day(listing.available_from)),
        Fact(_("Term"), _format_term(listing)),
    ]
    if listing.deposit is not None:
        facts.append(Fact(_("Deposit"), format_euros(listing.deposit)))
    if listing.energy_certificate_type:
        facts.append(_build_energy_fact(listing))
    return SharePage(
        url=build_share_url("share:listing", listing),
        app_path=f"listing/{listing.id}",
        title=f"{listing.district}, {listing.city.name}",
        summary=f"{listing.get_type_display()} · {rent} · {size}",
        badge=listing.get_type_display(),
        images=listing.images,
        facts=facts,
        links=filter_https_links(Link(_("Go to the provider"), listing.provider_url)),
        schema=_build_schema(listing),
    )


def _format_term(listing: HousingListing) -> str:
    minimum, maximum = listing.min_months, listing.max_months
    if minimum and maximum and minimum != maximum:
        return _("%(minimum)d to %(maximum)d months") % {"minimum": minimum, "maximum": maximum}
    count = maximum or minimum
    if not count:
        return _("Unlimited")
    if minimum == maximum:
        template = ngettext("%(count)d month", "%(count)d months", count)
    elif maximum:
        template = ngettext("Up to %(count)d month", "Up to %(count)d months", count)
    else:
        template = ngettext("At least %(count)d month", "At least %(count)d months", count)
    return template % {"count": count}


def _build_energy_fact(listing: HousingListing) -> Fact:
    details = []
    if listing.energy_class:
        details.append(_("Class %(name)s") % {"name": listing.energy_class})
    if listing.final_energy is not None:
        details.append(
            _("final energy %(value)s") % {"value": _format_energy(listing.final_energy)}
        )
    if listing.primary_energy is not None:
        details.append(
            _("primary energy %(value)s") % {"value": _format_energy(listing.primary_energy)}
        )
    if listing.heating_source:
        details.append(listing.heating_source)
    if listing.construction_year:
        details.append(_("built in %(year)d") % {"year": listing.construction_year})
    if listing.energy_issued_on:
        details.append(_("issued on %(day)s") % {"day": date_format(listing.energy_issued_on)})
    return Fact(_("Energy"), listing.get_energy_certificate_type_display(), ", ".join(details))


def _format_energy(value: Decimal) -> str:
    return f"{format_number(value)} kWh/(m²·a)"


def _build_schema(listing: HousingListing) -> dict[str, Any]:
    return {
        "@type": "RealEstateListing",
        "datePosted": listing.published_at,
        "about": {
            "@type": "Room" if listing.type == HousingType.SHARED_ROOM else "Apartment",
            "numberOfRooms": float(listing.rooms),
            "floorSize": {
                "@type": "QuantitativeValue",
                "value": float(listing.size_sqm),
                "unitCode": "MTK",
            },
            "address": {
                "@type": "PostalAddress",
                "addressLocality": listing.city.name,
                "addressCountry": "DE",
            },
        },
        "offers": {
            "@type": "Offer",
            "businessFunction": "http://purl.org/goodrelations/v1#LeaseOut",
            "priceSpecification": {
                "@type": "UnitPriceSpecification",
                "price": float(listing.rent_total),
                "priceCurrency": "EUR",
                "unitCode": "MON",
            },
        },
    }
