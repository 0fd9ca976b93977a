from django.utils.translation import gettext as _

from ringsum.core.formatting import format_euros
from ringsum.events.models import Event


def format_price(event: Event) -> str:
    if event.is_free:
        return _("Free")
    if event.price_min is None:
        return _("Price unknown")
    return _("from %(price)s") % {"price": format_euros(event.price_min)}
