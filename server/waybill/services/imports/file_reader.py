"""Reads a file of any supported format, which is told by its content and not by its name."""

import csv
import io
import lzma
import zlib
from zipfile import BadZipFile, ZipFile

from python_calamine import CalamineError, PasswordError

from waybill.services.errors import RuleError
from waybill.services.imports.csv_reader import read_csv
from waybill.services.imports.gtfs_reader import read_gtfs
from waybill.services.imports.limits import MAX_UNPACKED_BYTES, MEGABYTE
from waybill.services.imports.tables import ImportOptions, Table
from waybill.services.imports.xlsx_reader import read_xlsx

ZIP_SIGNATURES = (b"PK\x03\x04", b"PK\x05\x06")
# The container of XLS workbooks and of password-protected XLSX workbooks.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
WORKBOOK_MEMBERS = {"xl/workbook.xml", "content.xml"}
ZIP_ENCRYPTED_FLAG = 0x1

# zipfile reports damage through the errors of its decompressors and of seek and decode calls.
DAMAGED_FILE_ERRORS = (
    BadZipFile,
    CalamineError,
    EOFError,
    NotImplementedError,
    OSError,
    OverflowError,
    ValueError,
    csv.Error,
    lzma.LZMAError,
    zlib.error,
)


def read_table(content: bytes, options: ImportOptions) -> Table:
    if not content.startswith((*ZIP_SIGNATURES, COMPOUND_FILE_SIGNATURE)):
        return read_csv(content, options)
    try:
        if content.startswith(COMPOUND_FILE_SIGNATURE):
            return read_xlsx(content, options)
        return _read_zip(content, options)
    except PasswordError as error:
        raise _build_password_error() from error
    except DAMAGED_FILE_ERRORS as error:
        if isinstance(error, CalamineError) and "Cell limit exceeded" in str(error):
            raise RuleError("import_too_complex", str(error), field="file") from error
        raise RuleError("import_damaged_file", "file is damaged", field="file") from error


def _read_zip(content: bytes, options: ImportOptions) -> Table:
    with ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        if any(member.flag_bits & ZIP_ENCRYPTED_FLAG for member in members):
            raise _build_password_error()
        unpacked_bytes = sum(member.file_size for member in members)
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise RuleError(
                "import_unpacked_too_large",
                f"file unpacks to {unpacked_bytes} bytes; the limit is {MAX_UNPACKED_BYTES}",
                field="file",
                details={"limit_mb": MAX_UNPACKED_BYTES // MEGABYTE},
            )
        if WORKBOOK_MEMBERS.intersection(archive.namelist()):
            return read_xlsx(content, options)
        return read_gtfs(archive, options)


def _build_password_error() -> RuleError:
    return RuleError("import_password_protected", "file is encrypted", field="file")
