"""Prints a password reset code for any account: `python -m tappet.accounts.issue_reset_code EMAIL`."""

import argparse
import sys

from sqlalchemy.orm import Session

from tappet.accounts.codes import format_code
from tappet.accounts.credentials import find_active_account
from tappet.accounts.password_resets import issue_reset_code
from tappet.core.database import create_database_engine
from tappet.core.settings import DatabaseSettings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("email", type=str.lower)
    email = parser.parse_args().email
    with Session(create_database_engine(DatabaseSettings().database_url)) as session, session.begin():
        account = find_active_account(session, email)
        if account is None:
            sys.exit(f"No active account has email {email!r}")
        code = issue_reset_code(session, account.user_id).code
    print(format_code(code))


if __name__ == "__main__":
    main()
