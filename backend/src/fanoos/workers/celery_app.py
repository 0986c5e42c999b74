from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from fanoos.workers.tasks import run_cleanup

CLEANUP_INTERVAL = timedelta(minutes=10)
REDIS_TIMEOUT_SECONDS = 2


def create_celery_app(app: Flask, broker_url: str) -> "Celery[Any]":
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, broker=broker_url, task_cls=AppContextTask)
    celery_app.conf.update(
        task_ignore_result=True,
        # A task whose worker dies is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        # Publishing happens inside a request, which must fail before the client's timeout.
        task_publish_retry_policy={"max_retries": 1},
        broker_transport_options={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        beat_schedule={"cleanup": {"task": run_cleanup.name, "schedule": CLEANUP_INTERVAL}},
    )
    celery_app.set_default()
    return celery_app
