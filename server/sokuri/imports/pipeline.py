"""From a job's source to a saved recipe. Origins are read cheapest first, until the recipe is complete."""

from datetime import timedelta

from sokuri.extraction.document import Origin, SourceDocument, TextBlock
from sokuri.imports.attempts import Attempt
from sokuri.imports.collector import RecipeCollector
from sokuri.imports.errors import ImportFailedError
from sokuri.imports.links import Link
from sokuri.imports.models import ImportErrorCode, ImportStatus
from sokuri.imports.recognition.frames import read_on_screen_text
from sokuri.imports.recognition.photos import read_photo_text
from sokuri.imports.recognition.speech import transcribe_speech
from sokuri.imports.sources.blogs import fetch_blog_post
from sokuri.imports.sources.client import HttpClient
from sokuri.imports.sources.previews import fetch_preview
from sokuri.imports.sources.short_links import resolve_short_link
from sokuri.imports.sources.thumbnails import store_thumbnail
from sokuri.imports.sources.videos import VideoPost, download_video
from sokuri.media.images import open_image
from sokuri.recipes.models import Platform

# Decoding stops this long before the deadline, which leaves time to read, extract and save what it has found.
SAVE_MARGIN = timedelta(seconds=20)


def import_source(attempt: Attempt) -> SourceDocument | None:
    """Finish `attempt`, or return the text found so far if it has to continue with `import_video_file`."""
    job = attempt.job
    if job.platform == Platform.TEXT:
        RecipeCollector(attempt, SourceDocument(job.title, [TextBlock(Origin.DESCRIPTION, job.text)])).save_recipe()
    elif job.platform == Platform.PHOTO:
        import_photo(attempt)
    else:
        link = resolve_link(attempt)
        client = HttpClient(link.url, job.deadline_at)
        if link.platform != Platform.BLOG:
            return import_video_post(attempt, link, client)
        import_blog_post(attempt, link, client)
    return None


def import_photo(attempt: Attempt) -> None:
    assert attempt.job.photo_id is not None
    recognized = read_photo_text(open_image(attempt.job.photo_id))
    collector = RecipeCollector(attempt, SourceDocument("", []))
    collector.add_recognized_text(Origin.PHOTO_TEXT, recognized)
    collector.save_recipe()


def import_blog_post(attempt: Attempt, link: Link, client: HttpClient) -> None:
    document = fetch_blog_post(link.url, client)
    attach_thumbnail(attempt, document, client)
    RecipeCollector(attempt, document).save_recipe()


def resolve_link(attempt: Attempt) -> Link:
    job = attempt.job
    assert job.source_url is not None
    if job.source_url != job.short_url:
        return Link(Platform(job.platform), job.source_url)
    link = resolve_short_link(job.short_url, HttpClient(job.short_url, job.deadline_at))
    attempt.update(platform=link.platform, source_url=link.url)
    return link


def attach_thumbnail(attempt: Attempt, document: SourceDocument, client: HttpClient) -> None:
    if attempt.job.thumbnail_id is None and document.thumbnail_url:
        attempt.update(thumbnail=store_thumbnail(attempt.job.user_id, document.thumbnail_url, client))


def import_video_post(attempt: Attempt, link: Link, client: HttpClient) -> SourceDocument | None:
    try:
        post = VideoPost(link, client)
    except ImportFailedError as error:
        if error.code != ImportErrorCode.SOURCE_BLOCKED:
            raise
        import_preview(attempt, link, client)
        return None

    document = post.get_document()
    attach_thumbnail(attempt, document, client)
    collector = RecipeCollector(attempt, document)
    if not collector.is_complete:
        collector.add_text(Origin.CREATOR_COMMENT, post.fetch_creator_comments())
    if not collector.is_complete:
        attempt.update(status=ImportStatus.TRANSCRIBING)
        collector.add_text(Origin.SUBTITLES, post.fetch_subtitles())
    if not collector.is_complete and post.has_video:
        post.check_duration()
        return collector.document
    collector.save_recipe()
    return None


def import_preview(attempt: Attempt, link: Link, client: HttpClient) -> None:
    """A platform that blocks the post may still serve its link preview, which has a title and sometimes the caption."""
    if document := fetch_preview(link, client):
        attach_thumbnail(attempt, document, client)
        collector = RecipeCollector(attempt, document)
        if collector.is_complete:
            collector.save_recipe()
            return
    raise ImportFailedError(ImportErrorCode.SOURCE_BLOCKED)


def import_video_file(attempt: Attempt, document: SourceDocument) -> None:
    job = attempt.job
    collector = RecipeCollector(attempt, document)
    link = resolve_link(attempt)
    video = download_video(link, HttpClient(link.url, job.deadline_at))
    stop_at = job.deadline_at - SAVE_MARGIN
    # Subtitles already hold what is said.
    if not any(block.origin == Origin.SUBTITLES for block in document.blocks):
        collector.add_text(Origin.SPEECH, transcribe_speech(video.audio_file, stop_at))
    if not collector.is_complete:
        collector.add_recognized_text(Origin.ON_SCREEN_TEXT, read_on_screen_text(video.video_file, stop_at))
    collector.save_recipe()
