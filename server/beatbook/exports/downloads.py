"""Sends a table as a file download."""

import tempfile
from typing import Any

from fastapi.responses import StreamingResponse
from starlette.background import BackgroundTask

from beatbook.exports.writers import FileFormat, Table, write_csv, write_xlsx

CHUNK_SIZE_BYTES = 256 * 1024
MEDIA_TYPES = {
    FileFormat.CSV: "text/csv",
    FileFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
DOWNLOAD_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}
}


def create_download(table: Table, stem: str, file_format: FileFormat) -> StreamingResponse:
    """Writes the whole file first, so that a failure is an error reply and not a short file."""
    file = tempfile.TemporaryFile()  # noqa: SIM115 (closed after the response)
    try:
        if file_format == FileFormat.XLSX:
            write_xlsx(table, file)
        else:
            # Excel reads a CSV file as UTF-8 only after a byte order mark.
            write_csv(table, file, "utf-8-sig")
    except Exception:
        file.close()
        raise
    headers = {
        "content-disposition": f'attachment; filename="{stem}.{file_format}"',
        "content-length": str(file.tell()),
    }
    file.seek(0)
    return StreamingResponse(
        iter(lambda: file.read(CHUNK_SIZE_BYTES), b""),
        media_type=MEDIA_TYPES[file_format],
        headers=headers,
        background=BackgroundTask(file.close),
    )
