from celery.worker.consumer import Consumer
from kombu.common import ignore_errors


class ReconnectingConsumer(Consumer):
    """Survives the loss of Redis while the worker holds an unacknowledged task.

    Celery 5.7 detaches the broken connection from its transport and then closes it. Closing tries
    to requeue such tasks, and the resulting AttributeError ends the worker.
    """

    def on_connection_error_after_connected(self, exc: Exception) -> None:
        if self.connection:
            ignore_errors(self.connection, self.connection.close)
        super().on_connection_error_after_connected(exc)
