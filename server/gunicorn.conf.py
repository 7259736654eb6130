"""Settings that gunicorn reads from its working directory."""

import os

wsgi_app = "wsgi:app"
bind = f"{os.environ.get('API_HOST', '127.0.0.1')}:{os.environ.get('API_PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Every open socket counts as a connection.
worker_connections = 5000
# Preloading would import psycopg before gevent patches the process, and queries would then block.
preload_app = False
# Longer than the proxy's idle timeout, so that the proxy is the side that closes a connection.
keepalive = 75
# Sockets never finish, so a worker that has any always waits this long before it exits.
graceful_timeout = 10
# The application logs each request itself. An access log would record search terms.
accesslog = None
control_socket_disable = True
