"""A client that reads the console's pages and submits their forms as a browser does."""

from dataclasses import dataclass, field
from html.parser import HTMLParser

from manjira.accounts.passwords import hash_password
from manjira.console.models import Operator
from manjira.database import open_transaction
from manjira.reports.models import ProblemReport
from manjira.search.indexing import reindex_catalogue
from tests.support.factories import TEST_PASSWORD, create_test_listener, insert_row

OPERATOR_EMAIL = "operator@example.com"
JSON_HEADERS = {"Accept": "application/json"}


@dataclass
class HtmlForm:
    attributes: dict
    values: dict = field(default_factory=dict)


class Page(HTMLParser):
    def __init__(self, response):
        super().__init__()
        self.response = response
        # The first form collects the controls of a fragment, which has no form of its own.
        self.forms = [HtmlForm({})]
        self.tags = []
        self._texts = []
        self._control_name = None
        self._is_in_textarea = False
        self.feed(response.text)
        self.text = " ".join(" ".join(self._texts).split())

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        self.tags.append((tag, attributes))
        if tag == "form":
            self.forms.append(HtmlForm(attributes))
        elif tag in ("input", "select", "textarea") and "name" in attributes:
            self._control_name = attributes["name"]
            self._is_in_textarea = tag == "textarea"
            if attributes.get("type") not in ("file", "checkbox"):
                self.forms[-1].values[self._control_name] = attributes.get("value") or ""
        elif tag == "option" and "selected" in attributes:
            self.forms[-1].values[self._control_name] = attributes["value"]

    def handle_endtag(self, tag):
        self._is_in_textarea = False

    def handle_data(self, text):
        self._texts.append(text)
        if self._is_in_textarea:
            lines = text.removeprefix("\r\n").splitlines()
            self.forms[-1].values[self._control_name] = "\r\n".join(lines)

    def find_form(self, field_name):
        return next(form for form in self.forms if field_name in form.values)

    def list_attributes(self, attribute_name):
        return [each[attribute_name] for _, each in self.tags if attribute_name in each]

    def list_song_titles(self):
        return self.list_attributes("data-title")

    def find_next_url(self):
        hrefs = [each["href"] for _, each in self.tags if each.get("rel") == "next"]
        return str(self.response.url.join(hrefs[0])) if hrefs else None


class ConsoleClient:
    def __init__(self, http):
        self.http = http

    def open_page(self, path, **params):
        url = path if path.startswith("https://") else f"/console{path}"
        return Page(self.http.get(url, params=params or None))

    def get_csrf_token(self):
        return self.open_page("/sign-in").find_form("csrf_token").values["csrf_token"]

    def post(self, path, data=None, **options):
        form_data = {"csrf_token": self.get_csrf_token(), **(data or {})}
        return self.http.post(f"/console{path}", data=form_data, **options)

    def submit_form(self, page, files=None, **changes):
        """Submit the form of `page` that has the first field of `changes`."""
        form = page.find_form(next(iter(changes)))
        url = page.response.url.join(form.attributes.get("action", ""))
        return Page(self.http.post(url, data=form.values | changes, files=files))

    def edit(self, path, files=None, **changes):
        return self.submit_form(self.open_page(path), files, **changes)

    def sign_in(self, email=OPERATOR_EMAIL, password=TEST_PASSWORD):
        return self.edit("/sign-in", email=email, password=password)

    def is_signed_in(self):
        return self.http.get("/console/", follow_redirects=False).status_code == 200


def create_test_operator():
    return insert_row(Operator(email=OPERATOR_EMAIL, password_hash=hash_password(TEST_PASSWORD)))


def create_test_report(song, user=None, **columns):
    user = user or create_test_listener()
    return insert_row(ProblemReport(user_id=user.id, song_id=song.id, **{"type": "play"} | columns))


def index_catalogue():
    with open_transaction() as db:
        reindex_catalogue(db)


def search_song_titles(api, query):
    return [song["title"] for song in api.get("/search", params={"q": query}).json()["songs"]]
