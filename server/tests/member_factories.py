from uuid import UUID

from dev.api_client import PASSWORD, MemberClient, generate_email
from tappet.accounts.passwords import hash_password
from tappet.accounts.registration import register_member
from tappet.authentication.sessions import create_session_token
from tappet.change_tracking.change_set import track_changes
from tappet.models.organisations import Member


def insert_member(runtime, admin, display_name, role, site_id, *, manager_id=None):
    """Add a signed-in member to admin's organisation in one transaction, which is faster than an invite."""
    email = generate_email()
    member = Member(display_name=display_name, role=role, site_ids=[UUID(site_id)], manager_id=manager_id)
    with runtime.session_factory.begin() as session, track_changes(session, admin.org_id) as changes:
        register_member(changes, member, email=email, password_hash=hash_password(PASSWORD))
        token = create_session_token(session, runtime.settings, user_id=member.id)
    identity = {"userId": str(member.id), "orgId": admin.org_id}
    return MemberClient(admin.http_client, email, {"token": token, "member": identity})
