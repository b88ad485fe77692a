import pytest

from tappet.work_requests.submissions import MAX_SUBMISSIONS_PER_ADDRESS
from tests.media_factories import build_image


def test_submission_becomes_a_pending_request(manager, post_form):
    response = post_form()

    [request] = manager.list_records("workRequests")
    assert "Request sent" in response.text
    assert (request["status"], request["description"], request["photoId"]) == (
        "pending",
        "Water on the floor",
        None,
    )


def test_submission_notifies_the_site_manager(manager, work_request):
    [notification] = manager.list_records("notifications")

    assert (notification["type"], notification["refId"]) == ("work_request", work_request["id"])


@pytest.mark.parametrize(("second_description", "expected_count"), [("Leak", 1), ("Broken light", 2)])
def test_one_form_is_stored_once_per_distinct_content(manager, post_form, second_description, expected_count):
    post_form(formId="form-1", description="Leak")
    post_form(formId="form-1", description=second_description)

    assert len(manager.list_records("workRequests")) == expected_count


def test_form_sent_again_with_a_photo_stores_the_photo(manager, post_form):
    post_form(formId="form-1")
    post_form(formId="form-1", photo=build_image())

    assert any(request["photoId"] for request in manager.list_records("workRequests"))


def test_missing_field_shows_its_error(post_form):
    response = post_form(location="  ")

    assert response.status_code == 422
    assert "Say where it is" in response.text


def test_rejected_form_keeps_the_input(post_form):
    assert "Water on the floor" in post_form(location="  ").text


def test_input_is_escaped(post_form):
    response = post_form(location="", description="</textarea><b>Leak</b>", requesterName='"><b>Sam')

    assert "<b>" not in response.text
    assert "&lt;b&gt;Leak" in response.text


def test_file_that_is_not_an_image_is_refused(manager, post_form):
    response = post_form(photo=b"%PDF-1.7 " + b"0" * 400)

    assert "not a photo we can read" in response.text
    assert manager.list_records("workRequests") == []


def test_submissions_past_the_limit_are_refused(manager, post_form):
    responses = [post_form() for _ in range(MAX_SUBMISSIONS_PER_ADDRESS + 1)]

    assert responses[-1].status_code == 429
    assert len(manager.list_records("workRequests")) == MAX_SUBMISSIONS_PER_ADDRESS


def test_page_reveals_no_records(http_client, link_url, asset, work_order, work_request):
    page = http_client.get(link_url).text

    private_texts = [asset["name"], asset["siteId"], work_order["title"], work_request["description"], "Dana"]
    assert "Riverside" in page
    assert [text for text in private_texts if text in page] == []
