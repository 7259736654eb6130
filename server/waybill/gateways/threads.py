"""Keeps CPU-bound work from blocking a gevent worker."""

import os
import sys
from collections.abc import Callable
from functools import cache
from typing import ParamSpec, TypeVar

from gevent import monkey
from gevent.threadpool import ThreadPool

THREAD_COUNT = 2
NICE_INCREMENT = 10

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def is_gevent_active() -> bool:
    return bool(monkey.is_module_patched("socket"))


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Call `function` on a native thread while other greenlets run. It has no Flask context."""
    if not is_gevent_active():
        return function(*args, **kwargs)

    # The pool prints the traceback of any exception it sees, expected ones included.
    def capture_outcome() -> Result | Exception:
        try:
            _lower_thread_priority()
            return function(*args, **kwargs)
        except Exception as error:
            return error

    outcome: Result | Exception = _get_pool().apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


def _lower_thread_priority() -> None:
    """Let requests run first when the cores are busy. Only Linux sets priority by thread."""
    if sys.platform == "linux":
        process_niceness = os.getpriority(os.PRIO_PROCESS, os.getpid())
        os.setpriority(os.PRIO_PROCESS, 0, process_niceness + NICE_INCREMENT)


@cache
def _get_pool() -> ThreadPool:
    """Return a pool apart from the hub's, which also resolves host names and must stay free."""
    return ThreadPool(THREAD_COUNT)
