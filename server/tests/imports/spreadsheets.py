import csv
from io import BytesIO, StringIO

from openpyxl import Workbook

from tests.inventory.factories import list_movements


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    return workbook


def serialise_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def list_error_positions(job):
    return [(error["rowNumber"], error["columnName"]) for error in job["errors"]]


def get_counts(job):
    return {
        name: count for name in ("created", "updated", "skipped", "error") if (count := job[f"{name}Count"])
    }


def index_records(client, collection, key="name"):
    return {record[key]: record for record in client.list_records(collection)}


def list_ledger(client):
    return [(movement["delta"], movement["balance"]) for movement in list_movements(client)]
