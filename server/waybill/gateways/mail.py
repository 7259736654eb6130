"""Sends mail through an SMTP server."""

import smtplib
import ssl
import textwrap
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message

SMTP_TIMEOUT_SECONDS = 15
# SMTP allows 998 bytes a line, and a character takes up to 4.
MAX_LINE_LENGTH = 240


class MailGateway(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None:
        """Send one plain-text mail. Raise `OSError` if the server did not accept it."""


class SmtpMailGateway:
    """Uses the `MAIL_*` settings of the current Flask application."""

    def send(self, recipient: str, subject: str, body: str) -> None:
        mail = Mail(current_app)
        message = Message(
            subject=" ".join(subject.split()),
            recipients=[recipient],
            body="\n".join(textwrap.fill(line, MAX_LINE_LENGTH) for line in body.splitlines()),
        )
        with _VerifiedConnection(mail) as connection:
            connection.send(message)


class _VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = self.mail
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.use_ssl:
            host = smtplib.SMTP_SSL(
                settings.server, settings.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        else:
            host = smtplib.SMTP(settings.server, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
            if settings.use_tls:
                host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        return host
