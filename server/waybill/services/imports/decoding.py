"""Decodes the bytes of a text file."""

import math
from typing import NamedTuple

from charset_normalizer import from_bytes

from waybill.services.errors import RuleError

DETECTED_ENCODINGS = [
    *["utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32"],
    *["cp1252", "cp1251", "cp1253", "cp1255", "cp1256", "cp874"],
    *["cp932", "cp949", "cp950", "gb18030"],
]
# A list of names is too short to tell the other Latin code pages from cp1252, so the user picks.
ENCODINGS = [*DETECTED_ENCODINGS, "cp1250", "cp1254", "cp1257", "cp1258", "cp850", "mac_roman"]

# The default threshold is made for prose, and rejects short tables of names and numbers.
MESS_THRESHOLD = 0.5


class DecodedText(NamedTuple):
    text: str
    encoding: str


def decode_text(content: bytes, encoding: str | None) -> DecodedText:
    """Decode `content` as `encoding`, or as the likeliest of DETECTED_ENCODINGS if it is None."""
    # The library settles on plausible UTF-8 only after it has tried ASCII.
    candidates = [encoding] if encoding else ["ascii", *DETECTED_ENCODINGS]
    threshold = math.inf if encoding else MESS_THRESHOLD
    match = from_bytes(content, cp_isolation=candidates, threshold=threshold).best()
    if match is not None:
        return DecodedText(str(match), "utf_8" if match.encoding == "ascii" else match.encoding)
    if encoding:
        raise RuleError(
            "import_wrong_encoding", f"file is not valid {encoding} text", field="encoding"
        )
    raise RuleError("import_not_a_table", "file is not text, XLSX or a GTFS zip", field="file")
