from datetime import UTC, datetime

from dev.api_client import read_json
from tappet.schedules.jobs import generate_scheduled_work
from tests.factories import complete_work_order, create_asset

# A Monday.
START_TIME = datetime(2025, 1, 6, 9, 0, tzinfo=UTC)


class SchedulePlant:
    """An organisation with one asset at a site in UTC, under a clock that the test moves."""

    def __init__(self, admin, runtime, clock):
        self.admin = admin
        self.runtime = runtime
        self.clock = clock
        self.site_id = admin.create_site("Riverside", "UTC")
        self.asset = create_asset(admin, self.site_id)

    def build_request(self, **fields):
        """Build a schedule that is due every Wednesday at 15:00, from 8 January."""
        return {
            "title": "Grease bearings",
            "targets": [{"assetId": self.asset["id"]}],
            "intervalCount": 1,
            "intervalUnit": "week",
            "firstDueAt": "2025-01-08T15:00:00Z",
            **fields,
        }

    def build_two_targets(self):
        return [{"assetId": self.asset["id"]}, {"assetId": create_asset(self.admin, self.site_id)["id"]}]

    def create_schedule(self, **fields):
        return read_json(self.admin.send_request("POST", "/schedules", json=self.build_request(**fields)))

    def update_schedule(self, schedule, **fields):
        return read_json(
            self.admin.send_request("PUT", f"/schedules/{schedule['id']}", json=self.build_request(**fields))
        )

    def send_command(self, schedule, command):
        return self.admin.send_request("POST", f"/schedules/{schedule['id']}/{command}")

    def update_asset(self, **fields):
        self.admin.apply_mutation("asset.update", {"id": self.asset["id"], "fields": fields})

    def move_clock(self, time):
        """Move the clock to time in UTC, and sign in again in case the session has expired."""
        self.clock.move_to(datetime.fromisoformat(time).replace(tzinfo=UTC))
        self.admin = self.admin.add_device()

    def run_worker_at(self, time):
        self.move_clock(time)
        generate_scheduled_work(self.runtime)

    def list_work_orders(self):
        return sorted(self.admin.list_records("workOrders"), key=lambda work_order: work_order["number"])

    def list_due_dates(self):
        return [work_order["dueAt"][:10] for work_order in self.list_work_orders()]

    def list_outcomes(self):
        [schedule] = self.admin.list_records("schedules")
        return [occurrence["outcome"] for occurrence in reversed(schedule["occurrences"])]

    def get_target(self):
        [schedule] = self.admin.list_records("schedules")
        [target] = schedule["targets"]
        return target

    def complete_latest_work_order(self):
        complete_work_order(self.admin, self.list_work_orders()[-1])

    def mutate_latest_work_order(self, mutation_type, **payload):
        self.admin.apply_mutation(mutation_type, {"id": self.list_work_orders()[-1]["id"], **payload})
