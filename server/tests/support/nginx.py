"""A private nginx that runs deploy/nginx.conf with only its addresses and paths replaced."""

import getpass
import re
import shutil
import ssl
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.infrastructure import SERVER_DIRECTORY, find_free_port, is_port_open, wait_until
from tests.support.smtp_server import create_self_signed_context

CONFIGURATION_PATH = SERVER_DIRECTORY.parent / "deploy" / "nginx.conf"
MEDIA_REDIRECT_PREFIX = "/protected-media/"

_TEMPORARY_PATH_MODULES = ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")


@dataclass(frozen=True)
class Nginx:
    url: str
    # The listener that only redirects to HTTPS.
    redirect_url: str
    tls_context: ssl.SSLContext
    directory: Path

    def read_logs(self):
        return "".join(path.read_text() for path in sorted(self.directory.glob("*.log")))


@contextmanager
def start_nginx(api_urls, media_directory, *, use_tls=True, worker_count=1, extra_locations=""):
    """Yield an `Nginx` in front of `api_urls`, which must run with MEDIA_REDIRECT_PREFIX."""
    with TemporaryDirectory(prefix="manjira_nginx_") as directory_name:
        directory = Path(directory_name)
        port, redirect_port = find_free_port(), find_free_port()
        certificate_path = directory / "fullchain.pem"
        create_self_signed_context(certificate_path)
        temporary_paths = "".join(
            f"{module}_temp_path {directory / module};" for module in _TEMPORARY_PATH_MODULES
        )
        upstream_servers = "".join(rf"server {url.removeprefix('http://')}\1" for url in api_urls)
        replacements = {
            "www-data": getpass.getuser(),
            "worker_processes auto": f"worker_processes {worker_count}",
            "/run/|/var/log/nginx/|/etc/letsencrypt/live/manjira/": f"{directory}/",
            "privkey.pem": certificate_path.with_suffix(".key").name,
            "/var/lib/manjira/media/": f"{media_directory}/",
            r"(?:\s*server 127\.0\.0\.1:\d+( .*;))+": upstream_servers,
            "listen 80;": f"listen 127.0.0.1:{redirect_port};",
            "listen 443 (.*);": rf"listen 127.0.0.1:{port} \1;{extra_locations}"
            if use_tls
            else f"listen 127.0.0.1:{port};{extra_locations}",
            "http {": f"http {{ {temporary_paths}",
        }
        configuration_path = directory / "nginx.conf"
        configuration_path.write_text(_replace_all(CONFIGURATION_PATH.read_text(), replacements))

        # Debian keeps nginx outside an ordinary user's PATH.
        executable = shutil.which("nginx") or "/usr/sbin/nginx"
        process = subprocess.Popen(
            [executable, "-e", "stderr", "-c", configuration_path, "-g", "daemon off;"]
        )
        try:
            wait_until(lambda: process.poll() is not None or is_port_open(port))
            if process.returncode is not None:
                raise RuntimeError(f"nginx exited with status {process.returncode}")
            yield Nginx(
                url=f"{'https' if use_tls else 'http'}://127.0.0.1:{port}",
                redirect_url=f"http://127.0.0.1:{redirect_port}",
                tls_context=ssl.create_default_context(cafile=certificate_path),
                directory=directory,
            )
        finally:
            process.terminate()
            process.wait()


def _replace_all(text, replacements):
    for pattern, replacement in replacements.items():
        text, match_count = re.subn(pattern, replacement, text)
        if match_count == 0:
            raise ValueError(f"{CONFIGURATION_PATH.name} has no match for pattern {pattern!r}")
    return text
