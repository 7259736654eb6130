"""Keeps CPU-bound work from blocking a gevent worker."""

from collections.abc import Callable
from functools import cache
from typing import ParamSpec, TypeVar

from gevent import monkey
from gevent.threadpool import ThreadPool

THREAD_COUNT = 2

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
            return function(*args, **kwargs)
        except Exception as error:
            return error

    outcome: Result | Exception = _get_pool().apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


@cache
def _get_pool() -> ThreadPool:
    """Return a pool apart from the hub's, which also resolves host names and must stay free."""
    return ThreadPool(THREAD_COUNT)
