from manjira.database import open_transaction
from manjira.library.writes import delete_expired_records
from manjira.worker import register_periodic_task


@register_periodic_task(interval_sec=3600)
def prune_idempotency_records() -> None:
    with open_transaction() as db:
        delete_expired_records(db)
