import pytest

from manjira.database import open_transaction
from manjira.search.indexing import reindex_catalogue


@pytest.fixture
def search(api):
    """Return a function that indexes the catalogue and returns the body of GET /search."""

    def fetch_results(query):
        with open_transaction() as db:
            reindex_catalogue(db)
        return api.get("/search", params={"q": query}).raise_for_status().json()

    return fetch_results


@pytest.fixture
def search_titles(search):
    """Return a function that returns the titles in one segment of the results, best first."""

    def fetch_titles(query, segment="songs"):
        return [item["title"] for item in search(query)[segment]]

    return fetch_titles
