"""Readers of `{items, nextCursor}` responses."""


def list_titles(api, path, **params):
    return [item["title"] for item in api.get(path, params=params).json()["items"]]


def list_all_titles(api, path, **params):
    page = api.get(path, params=params).json()
    titles = [item["title"] for item in page["items"]]
    if page["nextCursor"] is None:
        return titles
    return titles + list_all_titles(api, path, **params | {"cursor": page["nextCursor"]})
