from tappet.core.errors import ConflictError, InvalidInputError


class FailureCommentRequiredError(InvalidInputError):
    code = "failure_comment_required"


class InspectionIncompleteError(InvalidInputError):
    code = "inspection_incomplete"


class TemplateChangedError(ConflictError):
    code = "inspection_template_changed"


class RunVoidedError(ConflictError):
    code = "inspection_run_voided"


class FollowUpExistsError(ConflictError):
    code = "follow_up_exists"
