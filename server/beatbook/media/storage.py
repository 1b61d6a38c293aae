import os
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from beatbook.settings import get_settings

_fsync = aiofiles.os.wrap(os.fsync)


def get_media_path(media_id: UUID) -> Path:
    """Spreads files over 256 subdirectories by the first byte of `media_id`."""
    return get_settings().media_directory / media_id.hex[:2] / media_id.hex


async def write_media_file(media_id: UUID, content: bytes) -> None:
    """Returns once `content` is on disk, because the phone deletes its copy after the reply."""
    path = get_media_path(media_id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        await _fsync(file.fileno())
