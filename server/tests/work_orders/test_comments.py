from tests.factories import complete_work_order
from tests.support import list_notifications


def send_comment(client, work_order, **fields):
    return client.try_mutation(
        "comment.add", {"workOrderId": work_order["id"], "text": "Sleeve is fine", **fields}
    )


def list_mention_titles(client):
    return [notification["title"] for notification in list_notifications(client, "mention")]


def test_done_work_order_logs_a_comment(operator, work_order):
    complete_work_order(operator, work_order)

    send_comment(operator, work_order)

    assert (
        operator.get_record("workOrders", work_order["id"])["activity"][-1]["details"]["text"]
        == "Sleeve is fine"
    )


def test_blank_comment_is_rejected(operator, work_order):
    assert send_comment(operator, work_order, text=" \n") == "validation_error"


def test_each_mention_notifies_the_member(manager, operator, work_order):
    send_comment(operator, work_order, mentionedIds=[manager.user_id])
    send_comment(operator, work_order, mentionedIds=[manager.user_id])

    assert list_mention_titles(manager) == ["Luis Moreno mentioned you"] * 2


def test_mention_reveals_nothing_to_a_member_of_another_site(operator, other_site_manager, work_order):
    send_comment(operator, work_order, mentionedIds=[other_site_manager.user_id])

    assert list_mention_titles(other_site_manager) == []


def test_mention_of_another_organisation_is_rejected(operator, other_organisation_admin, work_order):
    assert send_comment(operator, work_order, mentionedIds=[other_organisation_admin.user_id]) == "not_found"


def test_member_of_another_site_cannot_comment(other_site_manager, work_order):
    assert send_comment(other_site_manager, work_order) == "not_found"
