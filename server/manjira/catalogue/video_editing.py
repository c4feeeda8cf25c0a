"""The videos of an album or movie, as an operator manages them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from manjira.catalogue.collection_service import CollectionKind
from manjira.catalogue.models import Video
from manjira.catalogue.video_links import VideoLink


def list_videos(db: Session, kind: CollectionKind, collection_id: UUID) -> Sequence[Video]:
    statement = select(Video).filter_by(**_build_reference(kind, collection_id))
    return db.scalars(statement.order_by(Video.added_at, Video.id)).all()


def add_video(
    db: Session, kind: CollectionKind, collection_id: UUID, title: str, link: VideoLink
) -> None:
    reference = _build_reference(kind, collection_id)
    db.add(
        Video(title=title, embed_url=link.embed_url, thumbnail_url=link.thumbnail_url, **reference)
    )


def delete_video(db: Session, kind: CollectionKind, collection_id: UUID, video_id: UUID) -> None:
    db.execute(delete(Video).filter_by(id=video_id, **_build_reference(kind, collection_id)))


def _build_reference(kind: CollectionKind, collection_id: UUID) -> dict[str, UUID]:
    """Videos and songs name their collection by columns of the same name."""
    return {kind.song_column.key: collection_id}
