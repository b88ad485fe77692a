import pytest
from fastapi import WebSocketDisconnect

from tests.factories import create_work_order

SOCKET_PATH = "/api/v1/sync/socket"


def test_socket_signals_a_committed_change(http_client, manager, site_id):
    with http_client.websocket_connect(SOCKET_PATH) as socket:
        socket.send_json({"token": manager.token})
        socket.receive_json()

        create_work_order(manager, site_id)

        assert socket.receive_json() == {"type": "changed"}


def test_socket_closes_on_an_invalid_token(http_client):
    with http_client.websocket_connect(SOCKET_PATH) as socket:
        socket.send_json({"token": "invalid"})

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()
