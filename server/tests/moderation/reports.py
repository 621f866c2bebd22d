from sokuri.moderation.models import Case
from tests.clients import create_client
from tests.factories import UserFactory


def send_report(client, entry, reason="spam"):
    return client.post(f"/entries/{entry.id}/report", {"reason": reason})


def add_reports(entry, report_count):
    """Report `entry` from `report_count` new accounts, and return its case."""
    for reporter in UserFactory.create_batch(report_count):
        assert send_report(create_client(reporter), entry).status_code == 204
    return Case.objects.get(entry_id=entry.id, author=entry.user)


def is_hidden(entry):
    entry.refresh_from_db()
    return entry.hidden
