from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import TypeVar, cast

from sqlalchemy import Engine

from tappet.core.database import SessionFactory
from tappet.core.settings import Settings

ServiceT = TypeVar("ServiceT")


class Services:
    """The implementation of each interface to an external system, keyed by the interface's class."""

    def __init__(self, implementations: Mapping[type, object]) -> None:
        self._implementations = implementations

    def get(self, interface: Callable[..., ServiceT]) -> ServiceT:
        return cast(ServiceT, self._implementations[cast(type, interface)])


@dataclass(frozen=True)
class Runtime:
    """The process-wide objects that routes and jobs use."""

    settings: Settings
    services: Services
    engine: Engine
    session_factory: SessionFactory
