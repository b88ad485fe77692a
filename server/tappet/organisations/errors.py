from tappet.core.errors import ConflictError


class LastAdminError(ConflictError):
    code = "last_admin"


class TeamNameTakenError(ConflictError):
    code = "team_name_taken"
