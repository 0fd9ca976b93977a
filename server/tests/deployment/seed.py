"""Creates one entry of each kind when `manage.py shell` imports this module."""

from datetime import datetime

from ringsum.core.days import BERLIN
from tests.factories.events import EventFactory
from tests.factories.feed import PostFactory
from tests.factories.housing import HousingListingFactory
from tests.factories.news import NewsArticleFactory

EventFactory(title="Jazz am Fluss", starts_at=datetime(2090, 5, 8, 20, tzinfo=BERLIN))
NewsArticleFactory()
HousingListingFactory()
PostFactory()
