"""Imports every domain's models, so that `metadata` describes the whole schema."""

from importlib import import_module

from manjira.orm import Base

DOMAINS = ("accounts", "catalogue", "console", "ingest", "library", "ratings", "reports", "search")

for domain in DOMAINS:
    import_module(f"manjira.{domain}.models")

metadata = Base.metadata
