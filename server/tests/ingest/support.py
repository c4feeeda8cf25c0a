from sqlalchemy import select, update

from manjira.catalogue.models import Song
from manjira.config import get_settings
from manjira.database import open_reader, open_transaction
from manjira.ingest.directory import scan_directory
from manjira.ingest.importer import import_source
from manjira.ingest.manifest import read_manifest


def import_directory(directory, default_language="hi", **options):
    source = scan_directory(directory, media_directory=get_settings().media_directory)
    return import_source(source, default_language=default_language, **options)


def write_manifest(directory, *lines, encoding="utf-8"):
    path = directory / "manifest.csv"
    path.write_bytes("".join(f"{line}\n" for line in lines).encode(encoding))
    return path


def import_lines(directory, *lines, default_language="hi", **options):
    source = read_manifest(write_manifest(directory, *lines))
    return import_source(source, default_language=default_language, **options)


def fetch_all(model=Song):
    with open_reader() as db:
        return db.scalars(select(model).order_by(model.title)).all()


def fetch_one(model=Song):
    [row] = fetch_all(model)
    return row


def update_all(model, **columns):
    with open_transaction() as db:
        db.execute(update(model).values(**columns))


def edit_in_console(model, **columns):
    update_all(model, **columns, edited_fields=list(columns))


def format_messages(messages):
    return [f"{message.label}: {message.text}" for message in messages]
