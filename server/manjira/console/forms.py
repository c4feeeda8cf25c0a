"""The console's forms. A field that edits a row has the name of its column."""

from calendar import day_name
from hashlib import sha256
from http import HTTPStatus
from typing import Any

from sqlalchemy.orm import Session
from starlette.datastructures import ImmutableMultiDict
from wtforms import (
    DateField,
    EmailField,
    Field,
    Form,
    HiddenField,
    PasswordField,
    SearchField,
    SelectField,
    TextAreaField,
    URLField,
)
from wtforms.validators import DataRequired, Optional, ValidationError

from manjira.catalogue.collection_service import ALBUMS, MOVIES
from manjira.catalogue.lyrics import MAX_LYRICS_LENGTH
from manjira.catalogue.video_links import InvalidLinkError, parse_https_url, parse_video_link
from manjira.console.fields import (
    ArtworkField,
    CollectionField,
    DeityField,
    NameListField,
    NumberField,
    ReferenceField,
    build_language_field,
    build_text_field,
    clean_line,
    clean_lines,
    limit_length,
)
from manjira.errors import InvalidInputError
from manjira.ingest.fields import MAX_YEAR, MIN_YEAR
from manjira.search.service import MAX_QUERY_LENGTH

MAX_TRACK_NUMBER = 9999
MAX_EXTERNAL_ID = 2**31 - 1


class ConsoleForm(Form):  # type: ignore[misc]
    # Digests of the values that the page first showed. A save writes only the fields that differ
    # from them, so it cannot undo what an import or another operator changed in the meantime.
    initial_digests = HiddenField()

    def __init__(
        self, db: Session, form_data: ImmutableMultiDict[str, Any] | None = None, **options: object
    ) -> None:
        super().__init__(form_data, **options)
        for field in self:
            if isinstance(field, ReferenceField):
                field.load_rows(db)
        if form_data is None:
            self.initial_digests.data = " ".join(map(_digest_field, self._list_value_fields()))

    def get_values(self) -> dict[str, Any]:
        return {field.short_name: field.data for field in self._list_value_fields()}

    def get_changes(self) -> dict[str, Any]:
        initial_digests = str(self.initial_digests.data).split()
        return {
            field.short_name: field.data
            for field in self._list_value_fields()
            if field.raw_data and _digest_field(field) not in initial_digests
        }

    def get_status_code(self) -> int:
        if any(isinstance(field, ArtworkField) and field.has_storage_error for field in self):
            return HTTPStatus.SERVICE_UNAVAILABLE
        return HTTPStatus.UNPROCESSABLE_ENTITY if self.errors else HTTPStatus.OK

    def raise_if_invalid(self) -> None:
        """For forms that have no page of their own on which to show errors."""
        if not self.validate():
            field = next(field for field in self if field.errors)
            raise InvalidInputError(f"{field.label.text}: {field.errors[0]}")

    def _list_value_fields(self) -> list[Field]:
        return [field for field in self if field is not self.initial_digests]


def _digest_field(field: Field) -> str:
    return sha256(repr((field.short_name, field.data)).encode()).hexdigest()[:12]


class SignInForm(Form):  # type: ignore[misc]
    email = EmailField("Email", [DataRequired("Enter your email.")], filters=[clean_line])
    password = PasswordField("Password", [DataRequired("Enter your password.")])


class ArtworkForm(ConsoleForm):
    artwork_hash = ArtworkField("Artwork")

    def process(
        self,
        formdata: ImmutableMultiDict[str, Any] | None = None,
        *arguments: object,
        **options: object,
    ) -> None:
        super().process(formdata, *arguments, **options)
        if formdata and "remove_artwork" in formdata:
            self.artwork_hash.data = None


class ItemForm(ArtworkForm):
    title = build_text_field("Title", required_message="Enter a title.")
    native_title = build_text_field("Title in its own script")
    language = build_language_field(
        "Language", "Choose a language", validators=[DataRequired("Choose a language.")]
    )


class TrackForm(ConsoleForm):
    disc_number = NumberField("Disc", 1, MAX_TRACK_NUMBER)
    track_number = NumberField("Track", 1, MAX_TRACK_NUMBER)


class SongForm(ItemForm, TrackForm):
    singer = build_text_field("Singer")
    deity_id = DeityField("Deity or theme", "None")
    album_id = CollectionField("Album", ALBUMS)
    movie_id = CollectionField("Movie", MOVIES)
    lyrics = TextAreaField(
        "Lyrics",
        [limit_length(MAX_LYRICS_LENGTH)],
        filters=[clean_lines],
        description="Plain text, or LRC with a time such as [01:24.50] before each line.",
    )


class BulkSongForm(ConsoleForm):
    """A blank field leaves the songs' values as they are."""

    singer = build_text_field("Singer")
    language = build_language_field("Language", "Leave as it is")
    deity_id = DeityField("Deity or theme", "Leave as it is")
    album_id = CollectionField("Album", ALBUMS)
    movie_id = CollectionField("Movie", MOVIES)


class AlbumForm(ItemForm):
    year = NumberField("Year", MIN_YEAR, MAX_YEAR)


class MovieForm(AlbumForm):
    external_movie_id = NumberField(
        "External id", 1, MAX_EXTERNAL_ID, description="Its number in a film database, if any."
    )


class VideoForm(ConsoleForm):
    title = build_text_field("Title", required_message="Enter a title.")
    link = URLField(
        "Link",
        [DataRequired("Paste the video's link.")],
        filters=[clean_line],
        description="A YouTube link, or another site's https embed link.",
    )
    thumbnail_url = URLField(
        "Thumbnail link",
        [Optional()],
        filters=[clean_line],
        description="Optional. YouTube videos bring their own.",
    )

    def validate_link(self, field: Field) -> None:
        try:
            self.video_link = parse_video_link(field.data)
        except InvalidLinkError as error:
            raise ValidationError(str(error)) from error

    def validate_thumbnail_url(self, field: Field) -> None:
        try:
            field.data = str(parse_https_url(field.data))
        except InvalidLinkError as error:
            raise ValidationError(str(error)) from error


class DeityForm(ArtworkForm):
    name = build_text_field("Name", required_message="Enter a name.")
    native_name = build_text_field("Name in its own script")
    alternative_names = NameListField(
        "Alternative names",
        description="Separate them with commas. Search and imports match every name.",
    )


class WeekdayForm(ConsoleForm):
    """Has a field for each day from Monday to Sunday."""


WEEKDAY_FIELD_NAMES = {iso_weekday: f"weekday_{iso_weekday}" for iso_weekday in range(1, 8)}
for _iso_weekday, _field_name in WEEKDAY_FIELD_NAMES.items():
    setattr(WeekdayForm, _field_name, DeityField(day_name[_iso_weekday - 1], "Nothing"))


class FestivalForm(ConsoleForm):
    name = build_text_field("Festival", required_message="Enter the festival's name.")
    falls_on = DateField("Date", [DataRequired("Choose a date.")])
    deity_id = DeityField(
        "Deity or theme", "Choose one", validators=[DataRequired("Choose a deity or theme.")]
    )


class UploadForm(ConsoleForm):
    language = build_language_field("Language", "From each file's tags")
    deity_id = DeityField("Deity or theme", "None")
    album_id = CollectionField("Album", ALBUMS)
    movie_id = CollectionField("Movie", MOVIES)


class RetryForm(ConsoleForm):
    language = build_language_field("Language for retries", "Same language")


class FilterForm(ConsoleForm):
    q = SearchField("Search", [limit_length(MAX_QUERY_LENGTH)], filters=[clean_line])
    language = build_language_field("Language", "All languages")


class SongFilterForm(FilterForm):
    deity_id = DeityField("Deity or theme", "All deities")
    show = SelectField(
        "Show",
        choices=[
            ("", "All songs"),
            ("active", "In the app"),
            ("withdrawn", "Withdrawn"),
            ("no_deity", "Without a deity"),
            ("no_lyrics", "Without lyrics"),
        ],
        coerce=clean_line,
    )


class CollectionFilterForm(FilterForm):
    sort = SelectField("Sort", choices=[("", "A to Z"), ("added", "Newest first")], default="")
