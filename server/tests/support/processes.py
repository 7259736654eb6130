"""Runs the production entry points and a private Redis as child processes on loopback."""

import os
import signal
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
START_TIMEOUT_SECONDS = 90


def wait_until(get_value, timeout_seconds=30):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value.__qualname__} stayed false for {timeout_seconds} s")
        time.sleep(0.05)
    return value


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class ChildProcess:
    """A command in a process group of its own. As a context manager it starts and stops."""

    def __init__(self, command, settings=None):
        self._command = [str(argument) for argument in command]
        self._environment = {**os.environ, **(settings or {})}
        self._log_file = tempfile.NamedTemporaryFile(suffix=".log")  # noqa: SIM115
        self._process = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()
        self._log_file.close()

    @property
    def pid(self):
        return self._process.pid

    def is_ready(self):
        return True

    def start(self):
        self._process = subprocess.Popen(
            self._command,
            cwd=SERVER_DIRECTORY,
            env=self._environment,
            stdout=self._log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
        try:
            wait_until(self._check_started, START_TIMEOUT_SECONDS)
        except BaseException:
            self.stop()
            raise

    def stop(self):
        if self._process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.pid, signal.SIGKILL)
            self._process.wait()

    def read_log(self):
        return Path(self._log_file.name).read_text()

    @contextmanager
    def stopped(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def suspended(self):
        """Keep the connections open and answer none of them."""
        os.killpg(self.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.pid, signal.SIGCONT)

    def _check_started(self):
        if self._process.poll() is not None:
            raise RuntimeError(f"{' '.join(self._command)} exited:\n{self.read_log()}")
        return self.is_ready()


class RedisProcess(ChildProcess):
    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"
        super().__init__(["redis-server", "--bind", "127.0.0.1", "--port", self.port, "--save", ""])

    def is_ready(self):
        return is_port_open(self.port)


class GunicornProcess(ChildProcess):
    """`settings` are the environment variables, such as those of `build_production_settings`."""

    def __init__(self, settings, worker_count=1):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        super().__init__(
            [sys.executable, "-m", "gunicorn"],
            {
                **settings,
                "API_HOST": "127.0.0.1",
                "API_PORT": str(self.port),
                "WEB_CONCURRENCY": str(worker_count),
            },
        )

    def is_ready(self):
        try:
            return requests.get(f"{self.url}/health", timeout=5).ok
        except requests.RequestException:
            return False

    def get_worker_pids(self):
        result = subprocess.run(["pgrep", "-P", str(self.pid)], capture_output=True, text=True)
        return [int(pid) for pid in result.stdout.split()]


class CeleryProcess(ChildProcess):
    """`celery worker` or `celery beat`, with further `options`."""

    def __init__(self, settings, subcommand, *options):
        command = [sys.executable, "-m", "celery", "-A", "celery_app", subcommand]
        super().__init__([*command, "--loglevel", "INFO", *options], settings)

    def is_ready(self):
        log = self.read_log()
        return " ready." in log or "beat: Starting" in log


def build_production_settings(settings, redis_url, mail_port=None):
    """Add what production requires to DATABASE_URL, SECRET_KEY and UPLOAD_DIRECTORY."""
    return {
        **settings,
        "REDIS_URL": redis_url,
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(mail_port or find_free_port()),
        "MAIL_USE_TLS": "false",
        "MAIL_USE_SSL": "false",
        "MAIL_USERNAME": "",
        "MAIL_DEFAULT_SENDER": "Waybill <waybill@example.com>",
    }
