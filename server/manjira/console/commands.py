import sys

import typer
from pydantic import TypeAdapter, ValidationError

from manjira.accounts.passwords import (
    PASSWORD_RULE_MESSAGE,
    hash_password,
    is_valid_password,
)
from manjira.accounts.schemas import Email
from manjira.config import get_settings
from manjira.console.operators import save_operator
from manjira.database import open_transaction

commands = typer.Typer()


@commands.command("create-operator")
def create_operator(email: str) -> None:
    """Create a console operator, or reset an existing one's password and end its sessions.

    The password is prompted for, or read from the first line of piped standard input.
    """
    get_settings()
    try:
        email = TypeAdapter(Email).validate_python(email)
    except ValidationError:
        sys.exit(f"EMAIL must be an email address, got {email!r}")
    password = _read_password()
    if not is_valid_password(password):
        sys.exit(f"The {PASSWORD_RULE_MESSAGE}")
    password_hash = hash_password(password)
    with open_transaction() as db:
        is_new = save_operator(db, email, password_hash)
    typer.echo(f"Created operator {email}" if is_new else f"Reset the password of {email}")


def _read_password() -> str:
    if sys.stdin.isatty():
        return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))
    return sys.stdin.readline().rstrip("\r\n")
