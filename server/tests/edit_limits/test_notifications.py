from tests.edit_limits.factories import push_edits
from tests.support import list_notifications, patch_member, set_edit_limit


def test_only_the_manager_of_the_operator_is_notified(admin, manager, operator, work_order):
    set_edit_limit(admin, 2)

    push_edits(operator, work_order, 2)

    assert [record["refId"] for record in list_notifications(manager, "edit_limit")] == [operator.user_id]
    assert list_notifications(admin, "edit_limit") == []


def test_site_managers_are_notified_if_the_operator_has_no_manager(
    admin, manager, other_site_manager, operator, work_order
):
    patch_member(admin, operator, managerId=None)
    set_edit_limit(admin, 1)

    push_edits(operator, work_order)

    assert len(list_notifications(manager, "edit_limit")) == 1
    assert list_notifications(other_site_manager, "edit_limit") == []


def test_admins_are_notified_if_the_site_has_no_active_manager(admin, manager, operator, work_order):
    patch_member(admin, manager, isActive=False)
    patch_member(admin, admin, siteIds=[])
    set_edit_limit(admin, 1)

    push_edits(operator, work_order)

    assert len(list_notifications(admin, "edit_limit")) == 1


def test_raised_limit_allows_more_edits_without_a_second_notification(admin, manager, operator, work_order):
    set_edit_limit(admin, 1)
    push_edits(operator, work_order, 2)

    set_edit_limit(admin, 2)

    assert push_edits(operator, work_order, 2) == ["applied", "rejected"]
    assert len(list_notifications(manager, "edit_limit")) == 1


def test_limit_lowered_below_the_count_stops_edits_and_notifies(admin, manager, operator, work_order):
    push_edits(operator, work_order, 3)

    set_edit_limit(admin, 2)

    assert push_edits(operator, work_order) == ["rejected"]
    assert len(list_notifications(manager, "edit_limit")) == 1
