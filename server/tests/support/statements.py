"""Recording of the SQL statements that a block runs."""

from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
