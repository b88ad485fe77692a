from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any

from fastapi import APIRouter

from tappet.change_tracking.change_set import Subscription
from tappet.change_tracking.collection import Collection
from tappet.change_tracking.mutation import MutationType
from tappet.core.runtime import Runtime
from tappet.core.settings import Settings


@dataclass(frozen=True)
class Job:
    """A function that every worker runs at start-up and then once per interval. It must be idempotent."""

    function: Callable[[Runtime], None]
    interval: timedelta


@dataclass(frozen=True)
class Feature:
    """What one package contributes to the API and the worker."""

    # Mounted under /api/v1.
    routers: Sequence[APIRouter] = ()
    # Mounted at the root, for HTML pages.
    page_routers: Sequence[APIRouter] = ()
    collections: Sequence[Collection[Any]] = ()
    mutation_types: Sequence[MutationType[Any]] = ()
    subscriptions: Sequence[Subscription] = ()
    jobs: Sequence[Job] = ()
    # The production factory of each interface that Services provides.
    service_factories: Mapping[type, Callable[[Settings], object]] = field(default_factory=dict)
