"""A minimal SMTP server that records what it receives."""

import socketserver
import ssl
import subprocess
import threading
from contextlib import contextmanager
from email import message_from_bytes, policy


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        self.send_reply("220 ready")
        while command := self.rfile.readline()[:4].upper():
            if command == b"EHLO" and self.server.starttls_context:
                self.send_reply("250-hello\r\n250 STARTTLS")
            elif command == b"STAR":
                self.send_reply("220 begin TLS")
                self.request = self.server.starttls_context.wrap_socket(
                    self.request, server_side=True
                )
                self.setup()
            elif command == b"DATA":
                self.send_reply("354 send the message")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
                self.send_reply("250 accepted")
            else:
                self.send_reply("221 closing" if command == b"QUIT" else "250 ok")

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())

    def finish(self):
        super().finish()
        self.request.close()


@contextmanager
def start_smtp_server(*, tls_context=None, starttls_context=None):
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        if tls_context:
            server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        server.starttls_context = starttls_context
        server.messages = []
        server.port = server.server_address[1]
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()


def create_self_signed_context(certificate_path):
    """Write a certificate for 127.0.0.1 to `certificate_path` and return a context that uses it."""
    key_path = certificate_path.with_suffix(".key")
    options = "-x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    subprocess.run(
        ["openssl", "req", *options.split(), "-keyout", key_path, "-out", certificate_path],
        check=True,
        capture_output=True,
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    return context
