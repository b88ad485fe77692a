from datetime import timedelta

from tappet.feature import Feature, Job
from tappet.imports.router import router
from tappet.imports.runner import delete_expired_import_jobs, resume_import_jobs

IMPORTS_FEATURE = Feature(
    routers=[router],
    jobs=[
        Job(resume_import_jobs, timedelta(seconds=15)),
        Job(delete_expired_import_jobs, timedelta(hours=1)),
    ],
)
