from datetime import datetime
from typing import cast

from django.utils.text import Truncator
from django.utils.translation import gettext as _

from ringsum.core.days import BERLIN
from ringsum.news.models import NewsArticle
from ringsum.share.formatting import format_day
from ringsum.share.page import Fact, Link, SharePage, build_share_url, filter_https_links

MAX_SUMMARY_LENGTH = 200


def build_article_page(article: NewsArticle) -> SharePage:
    # The constraint article_public_has_date guarantees a date.
    published_at = cast(datetime, article.published_at).astimezone(BERLIN)
    return SharePage(
        url=build_share_url("share:article", article),
        app_path=f"article/{article.id}",
        title=article.title,
        summary=Truncator(article.teaser).chars(MAX_SUMMARY_LENGTH),
        badge=article.city.name if article.city else _("Bavaria"),
        images=[article.image] if article.image else [],
        facts=[Fact(_("Source"), article.source_name, format_day(published_at.date()))],
        text=article.teaser,
        links=filter_https_links(Link(_("Read at the source"), article.source_url)),
        schema={
            "@type": "NewsArticle",
            "headline": article.title,
            "description": article.teaser,
            "datePublished": published_at,
            "publisher": {"@type": "Organization", "name": article.source_name},
        },
    )
