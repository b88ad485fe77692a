from tappet.models.sync import StoredMutationResult
from tappet.sync.schemas import PullResponse
from tests.api_contract.database_snapshot import DatabaseSnapshot
from tests.api_contract.encoding import encode_request
from tests.api_contract.example import FORBIDDEN, INVALID, NOT_FOUND, UNAUTHORIZED
from tests.api_contract.responses import get_outcome
from tests.api_contract.seed import seed_organisation

REFUSALS = (UNAUTHORIZED, FORBIDDEN, NOT_FOUND, INVALID)


class SeededApi:
    """Two seeded organisations. Every request finds them unchanged by earlier requests."""

    def __init__(self, http_client, connection):
        organisation = seed_organisation(http_client, ["Riverside", "Northgate"])
        other_organisation = seed_organisation(http_client, ["Hillside"])
        self.site, self.other_site = organisation.sites
        self.other_organisation_site = other_organisation.sites[0]
        self.clients = {
            "operator": self.site.operator,
            "manager": self.site.manager,
            "admin": organisation.admin,
            "other_site_manager": self.other_site.manager,
            "other_organisation_admin": other_organisation.admin,
        }
        self._cursors = {caller: client.pull_changes().cursor for caller, client in self.clients.items()}
        self._http_client = http_client
        self._connection = connection
        self._snapshot = DatabaseSnapshot(connection)
        self.has_changes = False

    def send_example(self, operation, caller, inputs=None):
        inputs = self.site.resolve_placeholders(inputs or operation.example.inputs)
        return self.send_request(caller, encode_request(operation, inputs))

    def send_request(self, caller, request):
        self._reset_database()
        headers = dict(request["headers"])
        if caller != "anonymous":
            headers["Authorization"] = f"Bearer {self.clients[caller].token}"
        self.has_changes = request["method"] != "GET"
        response = self._http_client.request(**{**request, "headers": headers})
        self.has_changes &= get_outcome(response) not in REFUSALS
        return response

    def pull_changes(self, caller):
        """Pull what the last request changed. Raises unless the response is a valid PullResponse."""
        parameters = {"cursor": self._cursors[caller]}
        response = self.clients[caller].send_request("GET", "/sync/pull", params=parameters)
        PullResponse.model_validate_json(response.raise_for_status().content)
        return response

    def _reset_database(self):
        if self.has_changes:
            self._snapshot.restore_tables()
        else:
            # A rejected mutation's stored result would answer the next mutation with the same id.
            self._connection.execute(f"DELETE FROM {StoredMutationResult.__tablename__}")
