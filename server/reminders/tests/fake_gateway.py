import json
import time
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread


class FakeGateway(ThreadingHTTPServer):
    """A loopback HTTP server that answers `POST /api/push` as Gorush does."""

    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _PushHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.notifications = []
        self.latency_seconds = 0
        # None closes the connection without a response.
        self.response_status = 200
        self.response_body = {"success": "ok", "counts": 1, "logs": []}
        # While it is cleared, requests are recorded and their responses wait.
        self.responses_enabled = Event()
        self.responses_enabled.set()


class _PushHandler(BaseHTTPRequestHandler):
    # Gorush keeps connections open.
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.path != "/api/push":
            self.send_error(404)
            return
        self.server.notifications += request_body["notifications"]
        self.server.responses_enabled.wait()
        time.sleep(self.server.latency_seconds)
        if self.server.response_status is None:
            self.close_connection = True
            return
        response_body = json.dumps(self.server.response_body).encode()
        self.send_response_only(self.server.response_status)
        self.send_header("Content-Length", len(response_body))
        self.end_headers()
        self.wfile.write(response_body)


@contextmanager
def run_fake_gateway():
    with FakeGateway() as gateway:
        Thread(target=gateway.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()
