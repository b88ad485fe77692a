from datetime import timedelta

from tappet.feature import Feature, Job
from tappet.mail.delivery import delete_expired_mail, deliver_outbox
from tappet.mail.mailer import Mailer, create_mailer

MAIL_FEATURE = Feature(
    jobs=[Job(deliver_outbox, timedelta(seconds=5)), Job(delete_expired_mail, timedelta(hours=1))],
    service_factories={Mailer: create_mailer},
)
