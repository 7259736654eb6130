"""Stores uploaded files."""

import os
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import BinaryIO, Protocol

from werkzeug.utils import secure_filename


class FileStorage(Protocol):
    def save(self, name: str, content: bytes) -> None: ...

    def open(self, name: str) -> BinaryIO:
        """Return the file for reading. Raise `FileNotFoundError` if there is none."""

    def delete(self, name: str) -> None:
        """Remove the file if it exists."""


class DirectoryFileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save(self, name: str, content: bytes) -> None:
        """Write `content` durably and atomically: a reader never sees a partial file."""
        path = self._get_path(name)
        path.parent.mkdir(parents=True, exist_ok=True)
        with NamedTemporaryFile(dir=path.parent, delete=False) as temporary_file:
            try:
                temporary_file.write(content)
                temporary_file.flush()
                os.fsync(temporary_file.fileno())
                Path(temporary_file.name).replace(path)
            finally:
                Path(temporary_file.name).unlink(missing_ok=True)

    def open(self, name: str) -> BinaryIO:
        return self._get_path(name).open("rb")

    def delete(self, name: str) -> None:
        self._get_path(name).unlink(missing_ok=True)

    def _get_path(self, name: str) -> Path:
        safe_name = secure_filename(name)
        return self._directory / safe_name[:2] / safe_name
