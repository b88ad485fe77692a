from tappet.change_tracking.events import WorkOrderDeleting
from tappet.feature import Feature
from tappet.work_requests import link_router, page_router, router
from tappet.work_requests.collections import WORK_REQUESTS
from tappet.work_requests.subscribers import detach_deleted_work_order

WORK_REQUESTS_FEATURE = Feature(
    routers=[router.router, link_router.router],
    page_routers=[page_router.router],
    collections=[WORK_REQUESTS],
    subscriptions=[(WorkOrderDeleting, detach_deleted_work_order)],
)
