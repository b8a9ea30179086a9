from sqlalchemy import text

from pasapas.scans import creation
from pasapas.scans.letter_analysis import analyze_letter
from tests.scans.api_calls import scan_letter

OPEN_TRANSACTION_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'"
)


async def test_analysis_holds_no_database_connection(client, database_engine, monkeypatch):
    transaction_counts = []

    def count_transactions_and_analyze(pages, today):
        with database_engine.connect() as connection:
            transaction_counts.append(connection.scalar(OPEN_TRANSACTION_COUNT_QUERY))
        return analyze_letter(pages, today)

    monkeypatch.setattr(creation, "analyze_letter", count_transactions_and_analyze)

    await scan_letter(client)

    assert transaction_counts == [0]
