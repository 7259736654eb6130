"""Builds import files in memory."""

import io
import zipfile

from openpyxl import Workbook

GTFS_FILES = {
    "routes.txt": "route_id,route_short_name,route_long_name\nR1,7,Coast Line\nR2,9,Hill Line\n",
    "trips.txt": "route_id,service_id,trip_id\nR1,daily,morning\nR2,daily,night\n",
    "stops.txt": (
        "stop_id,stop_name,stop_lat,stop_lon\n"
        "A,Central,22.56,88.35\n"
        "B,Airport,22.65,88.44\n"
        "C,Harbour,22.19,88.19\n"
    ),
    "stop_times.txt": (
        "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n"
        "morning,5:50:00,6:00:00,A,1\n"
        "night,23:30:00,23:30:00,C,1\n"
        "morning,7:10:30,7:10:30,C,10\n"
        "morning,6:25:00,6:30:00,B,2\n"
        "night,25:05:00,25:05:00,A,2\n"
    ),
}


def build_zip(files):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in files.items():
            archive.writestr(zipfile.ZipInfo(name), content, zipfile.ZIP_DEFLATED)
    return buffer.getvalue()


def read_zip(content):
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def build_feed(**replacements):
    """Build a GTFS zip. `stops="…"` replaces stops.txt, and `stops=None` leaves it out."""
    files = GTFS_FILES | {f"{name}.txt": content for name, content in replacements.items()}
    return build_zip({name: content for name, content in files.items() if content is not None})


def build_workbook(sheets):
    """Build an XLSX file from `{sheet name: rows}`, where rows may be `{cell address: value}`."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        if isinstance(rows, dict):
            for address, value in rows.items():
                sheet[address] = value
        else:
            for row in rows:
                sheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def post_file(client, path, content, **form):
    content = content.encode() if isinstance(content, str) else content
    return client.post(path, data={**form, "file": (io.BytesIO(content), "upload")})
