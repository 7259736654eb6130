import socket
import ssl
import subprocess

import pytest
from flask import Flask

from tests.support.processes import find_free_port
from tests.support.smtp import run_smtp_server
from waybill.gateways import mail


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, followed by its key."""
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    command = "openssl req -x509 -newkey ed25519 -nodes -keyout - -subj /CN=test -addext"
    arguments = [*command.split(), "subjectAltName=IP:127.0.0.1"]
    path.write_bytes(subprocess.run(arguments, capture_output=True, check=True).stdout)
    return path


@pytest.fixture(params=[("MAIL_USE_TLS", "tls_context"), ("MAIL_USE_SSL", "ssl_context")])
def tls_server(request, certificate_path):
    """Yield the client's settings and the received messages, for STARTTLS and implicit TLS."""
    setting_name, option_name = request.param
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    port = find_free_port()
    with run_smtp_server(port, **{option_name: context}) as messages:
        yield {"MAIL_PORT": port, setting_name: True}, messages


def send_mail(settings, subject="Hello", body="Text"):
    app = Flask(__name__)
    app.config.update(settings, MAIL_SERVER="127.0.0.1", MAIL_DEFAULT_SENDER="waybill@example.com")
    with app.app_context():
        mail.SmtpMailGateway().send("ana@example.com", subject, body)


def test_untrusted_certificate_is_refused(tls_server):
    settings, messages = tls_server

    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(settings)
    assert messages == []


def test_trusted_certificate_is_accepted(tls_server, certificate_path, monkeypatch):
    settings, messages = tls_server
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail(settings)

    assert [message["To"] for message in messages] == ["ana@example.com"]


def test_silent_server_times_out(monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)

    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(OSError, match="timed out"),
    ):
        send_mail({"MAIL_PORT": listener.getsockname()[1]})


def test_user_text_stays_text():
    port = find_free_port()
    body = "停車 " * 500
    with run_smtp_server(port) as messages:
        send_mail({"MAIL_PORT": port}, "From Zoë\r\nBcc: eve@example.com", body)

    [message] = messages
    assert (message["Subject"], message["Bcc"]) == ("From Zoë Bcc: eve@example.com", None)
    assert message.get_content().split() == body.split()
