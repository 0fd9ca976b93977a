from celery import shared_task

from ringsum.search.indexing import flag_ended_events, index_renamed_cities


@shared_task
def refresh_index() -> None:
    flag_ended_events()
    index_renamed_cities()
