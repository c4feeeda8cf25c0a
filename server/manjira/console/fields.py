"""WTForms fields whose `data` is ready to store. Operators read the validation messages."""

import re
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile
from wtforms import Field, Form, HiddenField, IntegerField, SelectField, StringField, widgets
from wtforms.validators import DataRequired, Length, NumberRange, Optional, ValidationError

from manjira.catalogue.collection_service import CollectionKind
from manjira.catalogue.models import MAX_TITLE_LENGTH, Deity
from manjira.console.formatting import format_sentence, get_language_name
from manjira.ingest.fields import clean_text
from manjira.languages import FEATURED_LANGUAGE_CODES, LANGUAGE_NAMES
from manjira.media.artwork import check_image_size, store_artwork
from manjira.media.errors import STORAGE_FULL_MESSAGE, InvalidMediaError

MAX_ALTERNATIVE_NAME_COUNT = 30

_ARTWORK_HASH = re.compile(r"[0-9a-f]{64}")


def _build_language_choices(codes: Iterable[str]) -> list[tuple[str, str]]:
    return [(code, get_language_name(code)) for code in codes]


_FEATURED_LANGUAGE_CHOICES = _build_language_choices(FEATURED_LANGUAGE_CODES)
_OTHER_LANGUAGE_CHOICES = _build_language_choices(
    sorted(LANGUAGE_NAMES.keys() - set(FEATURED_LANGUAGE_CODES), key=get_language_name)
)


def clean_line(text: object) -> str | None:
    return (" ".join(clean_text(text).split()) or None) if isinstance(text, str) else None


def clean_lines(text: object) -> str | None:
    return ("\n".join(clean_text(text).splitlines()) or None) if isinstance(text, str) else None


def parse_uuid(value: object) -> UUID | None:
    return UUID(str(value)) if value else None


def limit_length(max_length: int) -> Length:
    return Length(max=max_length, message=f"Use at most {max_length:,} characters.")


def build_text_field(
    label: str, *, required_message: str | None = None, description: str = ""
) -> StringField:
    validators = [DataRequired(required_message)] if required_message else []
    validators.append(limit_length(MAX_TITLE_LENGTH))
    return StringField(label, validators, filters=[clean_line], description=description)


def build_language_field(label: str, blank_label: str, **options: object) -> SelectField:
    choices = [("", blank_label), *_FEATURED_LANGUAGE_CHOICES, *_OTHER_LANGUAGE_CHOICES]
    return SelectField(label, choices=choices, coerce=clean_line, **options)


class NumberField(IntegerField):  # type: ignore[misc]
    data: int | None

    def __init__(self, label: str, minimum: int, maximum: int, **options: object) -> None:
        self._message = f"Enter a whole number from {minimum} to {maximum}."
        range_validator = NumberRange(minimum, maximum, self._message)
        super().__init__(label, [Optional(), range_validator], **options)

    def process_formdata(self, values: list[object]) -> None:
        try:
            self.data = int(str(values[0])) if values else self.data
        except ValueError:
            # NumberRange reports the missing number, unless the field is blank.
            self.data = None

    def _value(self) -> str:
        return str(self.raw_data[0]) if self.raw_data else str(self.data or "")


class ReferenceField:
    """A field that names a row. `ConsoleForm` calls `load_rows` once the field has its data."""

    def load_rows(self, db: Session) -> None:
        raise NotImplementedError


class DeityField(ReferenceField, SelectField):  # type: ignore[misc]
    def __init__(self, label: str, blank_label: str, **options: object) -> None:
        super().__init__(label, coerce=parse_uuid, choices=[("", blank_label)], **options)

    def load_rows(self, db: Session) -> None:
        # Forms with several of these fields share one query.
        if "deity_choices" not in db.info:
            rows = db.execute(select(Deity.id, Deity.name).order_by(Deity.sort_key))
            db.info["deity_choices"] = [tuple(row) for row in rows]
        self.choices += db.info["deity_choices"]


class CollectionField(ReferenceField, HiddenField):  # type: ignore[misc]
    """An album's or a movie's id, which the page's picker finds by search."""

    def __init__(self, label: str, kind: CollectionKind, **options: object) -> None:
        super().__init__(label, filters=[self._parse_id], **options)
        self.kind = kind
        self.collection_title: str | None = None

    def load_rows(self, db: Session) -> None:
        if self.data is not None:
            model = self.kind.model
            self.collection_title = db.scalar(select(model.title).where(model.id == self.data))

    def pre_validate(self, form: Form) -> None:
        if self.raw_data and self.raw_data[0] and self.collection_title is None:
            raise ValidationError(f"That {self.label.text.lower()} no longer exists.")

    @staticmethod
    def _parse_id(value: object) -> UUID | None:
        try:
            return parse_uuid(value)
        except ValueError:
            return None


class ArtworkField(Field):  # type: ignore[misc]
    """An artwork hash. The page submits the current hash, then a file that may replace it.

    The file is stored at once, so that a form with an error elsewhere keeps the new image.
    """

    data: str | None
    has_storage_error = False

    def process_formdata(self, values: list[str | UploadFile]) -> None:
        for value in values:
            if isinstance(value, str):
                self.data = value if _ARTWORK_HASH.fullmatch(value) else self.data
            elif value.filename:
                self.data = self._store_image(value)

    def _store_image(self, upload: UploadFile) -> str:
        try:
            check_image_size(upload.size or 0)
            return store_artwork(upload.file.read())
        except InvalidMediaError as error:
            self.has_storage_error = str(error) == STORAGE_FULL_MESSAGE
            raise ValueError(format_sentence(str(error))) from error


class NameListField(Field):  # type: ignore[misc]
    """Distinct names, typed with commas or line breaks between them."""

    widget = widgets.TextArea()

    def process_formdata(self, values: list[object]) -> None:
        names = map(clean_line, re.split(r"[,\n]", clean_lines(values[0]) or "") if values else [])
        self.data = list({name.casefold(): name for name in names if name}.values())

    def pre_validate(self, form: Form) -> None:
        if len(self.data) > MAX_ALTERNATIVE_NAME_COUNT:
            raise ValidationError(f"Use at most {MAX_ALTERNATIVE_NAME_COUNT} names.")
        if any(len(name) > MAX_TITLE_LENGTH for name in self.data):
            raise ValidationError(f"Use at most {MAX_TITLE_LENGTH} characters in each name.")

    def _value(self) -> str:
        return ", ".join(self.data or [])
