from dataclasses import replace
from uuid import UUID

from fastapi import APIRouter, Request, Response

from manjira.catalogue import video_editing
from manjira.catalogue.song_service import MAX_VIDEO_COUNT
from manjira.console.forms import VideoForm
from manjira.console.pages import redirect_to, render_page
from manjira.console.routers.collection_sections import CollectionSection, Section
from manjira.console.security import OperatorFormData
from manjira.database import open_reader, open_transaction

router = APIRouter(prefix="/{section_name}/{collection_id}/videos")


@router.get("")
def list_videos(request: Request, section: Section, collection_id: UUID) -> Response:
    with open_reader() as db:
        form = VideoForm(db)
    return _render_videos(request, section, collection_id, form)


@router.post("")
def add_video(
    request: Request, section: Section, collection_id: UUID, form_data: OperatorFormData
) -> Response:
    with open_reader() as db:
        section.get_collection(db, collection_id)
        videos = video_editing.list_videos(db, section.kind, collection_id)
        form = VideoForm(db, form_data)
    if form.validate():
        if any(video.embed_url == form.video_link.embed_url for video in videos):
            form.link.errors.append("This video is already on the list.")
        elif len(videos) >= MAX_VIDEO_COUNT:
            form.link.errors.append(f"The limit is {MAX_VIDEO_COUNT} videos. Remove one first.")
    if form.errors:
        return _render_videos(request, section, collection_id, form)

    thumbnail_url = form.thumbnail_url.data or form.video_link.thumbnail_url
    link = replace(form.video_link, thumbnail_url=thumbnail_url)
    with open_transaction() as db:
        video_editing.add_video(db, section.kind, collection_id, form.title.data, link)
    return redirect_to(request, f"/{section.name}/{collection_id}/videos", "Video added")


@router.post("/{video_id}/delete")
def delete_video(
    request: Request, section: Section, collection_id: UUID, video_id: UUID
) -> Response:
    with open_transaction() as db:
        video_editing.delete_video(db, section.kind, collection_id, video_id)
    return redirect_to(request, f"/{section.name}/{collection_id}/videos", "Video removed")


def _render_videos(
    request: Request, section: CollectionSection, collection_id: UUID, form: VideoForm
) -> Response:
    with open_reader() as db:
        collection = section.get_collection(db, collection_id)
        videos = video_editing.list_videos(db, section.kind, collection_id)
    return render_page(
        request,
        "collection_videos.html",
        form.get_status_code(),
        section=section,
        collection=collection,
        videos=videos,
        form=form,
    )
