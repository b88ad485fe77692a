from PIL import Image, ImageDraw

from dev.sample_media import encode_jpeg
from dev.seed.plant import DemoPlant
from tappet.models.organisations import Site
from tappet.work_requests.links import enable_link
from tappet.work_requests.schemas import WorkRequestSubmission
from tappet.work_requests.submissions import submit_request

LIGHT_REQUEST = WorkRequestSubmission(
    description="Two lights are out above the label store. It is hard to read the reel numbers after dark.",
    location="Label store, aisle 2",
    requester_name="Aisha Khan",
)
LEAK_REQUEST = WorkRequestSubmission(
    description="Water is dripping from a pipe joint. There is a puddle on the walkway, so I put out a cone.",
    location="Line 1, by the rinser",
    requester_name="Sam Reed",
)


def seed_work_requests(plant: DemoPlant) -> None:
    with plant.runtime.session_factory.begin() as session:
        site = session.get_one(Site, plant.site_ids["Riverside"])
        enable_link(session, site.id)
    submit_request(plant.runtime, site, LIGHT_REQUEST, photo=b"")
    submit_request(plant.runtime, site, LEAK_REQUEST, photo=draw_leaking_pipe())


def draw_leaking_pipe() -> bytes:
    image = Image.new("RGB", (800, 600), "#C9D1D9")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 420, 800, 600), "#7D8791")
    draw.rectangle((0, 120, 800, 190), "#4B5B6B")
    draw.rounded_rectangle((360, 95, 440, 215), 10, "#2F3B47")
    for top in (245, 315, 385):
        draw.ellipse((391, top, 409, top + 30), "#2E8BC0")
    draw.ellipse((230, 470, 590, 550), "#5FA8D3")
    return encode_jpeg(image)
