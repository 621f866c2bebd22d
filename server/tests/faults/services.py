"""Backing services that a test can stop and start without affecting any other client."""

import socket
from contextlib import ExitStack, suppress
from threading import Thread

import redis

from dev.production import HOST, find_free_port, run_process, wait_until

CHUNK_BYTES = 65_536


class RedisServer:
    """A redis-server process without persistence, so that a restart loses all its data."""

    def __init__(self, log_file):
        self.log_file = log_file
        self.port = find_free_port()
        self.url = f"redis://{HOST}:{self.port}/0"
        self.exit_stack = ExitStack()

    def start(self):
        command = ["redis-server", "--bind", HOST, "--port", str(self.port), "--save", ""]
        self.process = self.exit_stack.enter_context(run_process(command, self.log_file))
        wait_until(self.is_ready)

    def stop(self):
        self.exit_stack.close()

    def is_ready(self):
        with suppress(redis.ConnectionError), redis.Redis.from_url(self.url) as client:
            return client.ping()
        return False

    def has_user_subscription(self):
        with redis.Redis.from_url(self.url) as client:
            return bool(client.pubsub_channels("*user*"))


class TcpProxy:
    """Forwards to `upstream_address`. Like a restarting server, `stop` drops each connection and refuses new ones."""

    def __init__(self, upstream_address):
        self.upstream_address = upstream_address
        self.port = find_free_port()
        self.sockets = []

    def start(self):
        listener = socket.create_server((HOST, self.port))
        self.sockets.append(listener)
        Thread(target=self.accept_connections, args=[listener], daemon=True).start()

    def stop(self):
        open_sockets, self.sockets = self.sockets, []
        for open_socket in open_sockets:
            with suppress(OSError):
                open_socket.shutdown(socket.SHUT_RDWR)
            open_socket.close()

    def accept_connections(self, listener):
        with suppress(OSError):
            while True:
                client, _ = listener.accept()
                upstream = socket.create_connection(self.upstream_address)
                self.sockets += [client, upstream]
                Thread(target=forward_bytes, args=[client, upstream], daemon=True).start()
                Thread(target=forward_bytes, args=[upstream, client], daemon=True).start()


def forward_bytes(source, destination):
    with suppress(OSError):
        while chunk := source.recv(CHUNK_BYTES):
            destination.sendall(chunk)
    with suppress(OSError):
        destination.shutdown(socket.SHUT_RDWR)
