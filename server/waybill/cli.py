"""Commands for `flask`."""

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError

from waybill.api.schemas.auth import NewAccountSchema
from waybill.services.errors import RuleError
from waybill.services.identity.auth import create_agent
from waybill.services.transaction import run_in_transaction


@click.command("create-agent")
@click.option("--name", prompt=True)
@click.option("--email", prompt=True)
@click.password_option(envvar="AGENT_PASSWORD", show_envvar=True)
@with_appcontext
def create_agent_command(**options: str) -> None:
    """Create an approved support agent."""
    try:
        values = NewAccountSchema().load(options)
        agent = run_in_transaction(lambda: create_agent(**values))
    except ValidationError as error:
        lines = [f"{field}: {' '.join(texts)}" for field, texts in error.messages_dict.items()]
        raise click.ClickException("\n".join(lines)) from None
    except RuleError as error:
        raise click.ClickException(error.message) from None
    click.echo(f"Created agent {agent.email}")
