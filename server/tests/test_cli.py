import os
import subprocess

from tests.support.infrastructure import create_temporary_database, start_command


def test_command_on_an_unmigrated_database_names_migrate():
    with create_temporary_database() as database_url:
        environment = os.environ | {"DATABASE_URL": database_url}
        with start_command("reindex-search", env=environment, stderr=subprocess.PIPE) as process:
            _, stderr = process.communicate()

    assert stderr == b"The database schema is out of date; run `python -m manjira migrate`\n"
