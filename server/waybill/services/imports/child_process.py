"""Runs a reader in a short-lived child process.

Parsing a large feed takes seconds of CPU, which would block every request of a gevent worker, and
a sparse workbook of a few kilobytes makes the XLSX library allocate gigabytes. The child has a low
priority and a memory limit, and gevent waits for it cooperatively.
"""

import os
import pickle
import signal
import subprocess
import sys
import threading
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar, cast

import waybill
from waybill.services.errors import RuleError
from waybill.services.imports.limits import MAX_READER_MEMORY_BYTES, READER_TIMEOUT_SECONDS
from waybill.services.imports.tables import ImportOptions

Result = TypeVar("Result")

NICENESS = 10
OUT_OF_MEMORY_EXIT_CODE = 3
# Native code aborts when an allocation fails.
OUT_OF_MEMORY_RETURN_CODES = (OUT_OF_MEMORY_EXIT_CODE, -signal.SIGABRT)

# One child at a time for each server process, so that concurrent imports do not add up in memory.
_child_lock = threading.Lock()


def run_reader(
    reader: Callable[[bytes, ImportOptions], Result], content: bytes, options: ImportOptions
) -> Result:
    """Return `reader(content, options)`, or raise the RuleError that it raised."""
    try:
        with _child_lock:
            child = subprocess.run(
                [sys.executable, "-m", __name__],
                input=pickle.dumps((reader, content, options)),
                capture_output=True,
                cwd=Path(waybill.__file__).parent.parent,
                timeout=READER_TIMEOUT_SECONDS,
                check=False,
            )
    except subprocess.TimeoutExpired as error:
        raise _build_resource_error(f"{READER_TIMEOUT_SECONDS} seconds") from error
    if child.returncode in OUT_OF_MEMORY_RETURN_CODES:
        raise _build_resource_error(f"{MAX_READER_MEMORY_BYTES} bytes of memory")
    if child.returncode != 0:
        raise RuntimeError(
            f"reader exited with {child.returncode}: {child.stderr.decode(errors='replace')}"
        )
    result, error_arguments = pickle.loads(child.stdout)
    if error_arguments is not None:
        raise RuleError(*error_arguments)
    return cast(Result, result)


def _build_resource_error(limit: str) -> RuleError:
    return RuleError("import_too_complex", f"reading the file needs over {limit}", field="file")


def _limit_resources() -> None:
    # macOS rejects an address space limit this low, and Windows has no `resource` module.
    if sys.platform == "linux":
        import resource

        os.nice(NICENESS)
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
        resource.setrlimit(resource.RLIMIT_AS, (MAX_READER_MEMORY_BYTES, MAX_READER_MEMORY_BYTES))


def _serve_request() -> None:
    reader, content, options = pickle.load(sys.stdin.buffer)
    result = error_arguments = None
    try:
        result = reader(content, options)
    except RuleError as error:
        error_arguments = (error.code, error.message, error.field, error.details)
    except MemoryError:
        sys.exit(OUT_OF_MEMORY_EXIT_CODE)
    pickle.dump((result, error_arguments), sys.stdout.buffer)


if __name__ == "__main__":
    _limit_resources()
    _serve_request()
