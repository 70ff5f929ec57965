"""Media files on disk."""

import os
import re
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryFile
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from siteround.errors import BadRequestError, PayloadTooLargeError, UnsupportedMediaTypeError
from siteround.jobs.models import MediaKind
from siteround.settings import Settings

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096
CHUNK_BYTES = 256 * 1024


@dataclass(frozen=True)
class MediaFormat:
    content_type: str
    signature: re.Pattern[bytes]


MEDIA_FORMATS: dict[MediaKind, MediaFormat] = {
    "photo": MediaFormat("image/jpeg", re.compile(rb"\xff\xd8\xff")),
    "voice": MediaFormat(
        "audio/mp4", re.compile(rb".{4}ftyp(M4A |mp4[12]|iso[m2-9]|3gp[4-6])", re.DOTALL)
    ),
}


def get_media_path(settings: Settings, member_id: UUID, media_id: UUID) -> Path:
    return settings.media_directory / str(member_id) / str(media_id)


def get_staging_directory(settings: Settings) -> Path:
    """It is inside the media directory, because a rename is atomic only within a file system."""
    return settings.media_directory / "staging"


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        message = f"The file exceeds the limit of {MAX_FILE_MEGABYTES} MB"
        raise PayloadTooLargeError("media_too_large", message)


async def stream_limited_body(request: Request) -> AsyncGenerator[bytes]:
    check_file_size(int(request.headers.get("content-length", 0)) - MULTIPART_OVERHEAD_BYTES)
    byte_count = 0
    try:
        async for chunk in request.stream():
            byte_count += len(chunk)
            check_file_size(byte_count - MULTIPART_OVERHEAD_BYTES)
            yield chunk
    except ClientDisconnect as error:
        raise BadRequestError("invalid_upload", "The body is incomplete") from error


@asynccontextmanager
async def open_form_file(request: Request) -> AsyncIterator[UploadFile]:
    parser = MultiPartParser(request.headers, stream_limited_body(request), max_files=1)
    try:
        form = await parser.parse()
    except (MultiPartException, FormParserError) as error:
        raise BadRequestError("invalid_upload", "The multipart body is malformed") from error
    try:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise BadRequestError("invalid_upload", "The body has no complete part named file")
        yield upload
    finally:
        await form.close()


@asynccontextmanager
async def open_body_file(request: Request) -> AsyncIterator[UploadFile]:
    with TemporaryFile() as file:
        upload = UploadFile(file, size=0)
        async for chunk in stream_limited_body(request):
            await upload.write(chunk)
        await upload.seek(0)
        yield upload


async def write_upload(upload: UploadFile, kind: MediaKind, path: Path) -> None:
    check_file_size(upload.size or 0)
    chunk = await upload.read(CHUNK_BYTES)
    media_format = MEDIA_FORMATS[kind]
    if not media_format.signature.match(chunk):
        message = f"The content of a {kind} must be {media_format.content_type}"
        raise UnsupportedMediaTypeError("unsupported_media", message)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        while chunk:
            await file.write(chunk)
            chunk = await upload.read(CHUNK_BYTES)
        await file.flush()
        await run_in_threadpool(os.fsync, file.fileno())


@asynccontextmanager
async def stage_upload(
    request: Request, kind: MediaKind, settings: Settings
) -> AsyncIterator[Path]:
    """Yield the path of the request's complete file. It is deleted unless it was moved."""
    path = get_staging_directory(settings) / uuid4().hex
    is_form = request.headers.get("content-type", "").startswith("multipart/form-data")
    open_upload = open_form_file if is_form else open_body_file
    try:
        async with open_upload(request) as upload:
            await write_upload(upload, kind, path)
        yield path
    finally:
        await run_in_threadpool(path.unlink, missing_ok=True)


def move_staged_file(staged_path: Path, path: Path) -> None:
    """The first upload wins: a repeated upload never alters stored evidence."""
    if path.exists():
        return
    path.parent.mkdir(exist_ok=True)
    staged_path.replace(path)
    directory_descriptor = os.open(path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)
