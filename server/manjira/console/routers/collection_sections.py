"""What differs between the console's album pages and its movie pages."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends
from sqlalchemy.orm import Session

from manjira.catalogue.collection_service import ALBUMS, MOVIES, CollectionKind
from manjira.console.forms import AlbumForm, MovieForm
from manjira.console.listings import find_collection
from manjira.errors import NotFoundError


class SectionName(StrEnum):
    ALBUMS = "albums"
    MOVIES = "movies"


@dataclass(frozen=True)
class CollectionSection:
    name: SectionName
    noun: str
    kind: CollectionKind
    form_class: type[AlbumForm]

    def get_collection(self, db: Session, collection_id: UUID) -> dict[str, Any]:
        collection = find_collection(db, self.kind, collection_id)
        if collection is None:
            raise NotFoundError(self.kind.model.__name__, collection_id)
        return collection


_SECTIONS = {
    SectionName.ALBUMS: CollectionSection(SectionName.ALBUMS, "album", ALBUMS, AlbumForm),
    SectionName.MOVIES: CollectionSection(SectionName.MOVIES, "movie", MOVIES, MovieForm),
}


async def _get_section(section_name: SectionName) -> CollectionSection:
    return _SECTIONS[section_name]


Section = Annotated[CollectionSection, Depends(_get_section)]
