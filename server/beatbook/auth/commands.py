import sys
from typing import Annotated, Any

import typer
from pydantic import TypeAdapter, ValidationError

from beatbook.auth import service
from beatbook.auth.passwords import hash_password
from beatbook.auth.schemas import NewPassword
from beatbook.console import exit_with_error, require_database
from beatbook.database import open_session
from beatbook.users.models import Role, User
from beatbook.wire import Code, Name

app = typer.Typer()

EmployeeCodeOption = Annotated[str, typer.Option(help="The code that the user signs in with.")]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input.")
]


def _validate_text(label: str, value: str, text_type: Any) -> str:
    try:
        return TypeAdapter[str](text_type).validate_python(value)
    except ValidationError as error:
        exit_with_error(f"{label}: {error.errors()[0]['msg']}")


def _read_password(use_stdin: bool) -> str:
    if use_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    return _validate_text("password", password, NewPassword)


@app.command()
def create_admin(
    employee_code: EmployeeCodeOption,
    name: Annotated[str, typer.Option(help="The administrator's full name.")],
    password_stdin: PasswordStdinOption = False,
) -> None:
    """Create an administrator."""
    require_database()
    admin = User(
        employee_code=_validate_text("--employee-code", employee_code, Code),
        name=_validate_text("--name", name, Name),
        role=Role.ADMIN,
        password_hash=hash_password(_read_password(password_stdin)),
    )
    with open_session() as session:
        if service.find_user(session, admin.employee_code):
            exit_with_error(f"employee code {admin.employee_code!r} is already in use")
        session.add(admin)
    typer.echo(f"Created administrator {admin.employee_code}.")


@app.command()
def reset_password(
    employee_code: EmployeeCodeOption, password_stdin: PasswordStdinOption = False
) -> None:
    """Set a user's password and revoke their refresh tokens."""
    require_database()
    password = _read_password(password_stdin)
    with open_session() as session:
        user = service.find_user(session, employee_code.strip())
        if user is None:
            exit_with_error(f"no user has employee code {employee_code!r}")
        service.set_password(session, user, password)
    typer.echo(f"Changed the password of {user.employee_code}.")
