"""An SMTP server on the loopback interface that serves one connection."""

import ssl
from base64 import b64encode
from contextlib import contextmanager
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread

HOST = "127.0.0.1"
USERNAME = "tappet@example.com"
PASSWORD = "p@ss:word/1"
AUTH_COMMAND = b"AUTH PLAIN " + b64encode(f"\0{USERNAME}\0{PASSWORD}".encode())


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if self.server.tls_mode == "implicit":
            self.start_tls()
        self.send_reply("220 ready")
        while line := self.rfile.readline().strip():
            self.handle_command(line)
        self.request.close()

    def handle_command(self, line):
        command = line.split()[0].decode().upper()
        self.server.commands.append(command)
        match command:
            case "EHLO":
                offers_starttls = (
                    self.server.tls_mode == "starttls" and "STARTTLS" not in self.server.commands
                )
                self.send_reply(f"250-stub\r\n250 {'STARTTLS' if offers_starttls else 'AUTH PLAIN'}")
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                self.send_reply("235 authenticated" if line == AUTH_COMMAND else "535 invalid credentials")
            case "DATA":
                self.send_reply("354 continue")
                self.server.message_lines += iter(self.rfile.readline, b".\r\n")
                self.send_reply("250 accepted")
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 accepted")

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())

    def start_tls(self):
        self.finish()
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()


@contextmanager
def run_smtp_stub(certificate_path, *, tls_mode):
    """tls_mode is "starttls", "implicit" or None."""
    with TCPServer((HOST, 0), SmtpHandler) as server:
        server.tls_mode = tls_mode
        server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        server.tls_context.load_cert_chain(certificate_path)
        server.address = f"{HOST}:{server.server_address[1]}"
        server.commands = []
        server.message_lines = []
        thread = Thread(target=server.handle_request, daemon=True)
        thread.start()
        yield server
        thread.join()
