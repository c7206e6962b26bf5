from dataclasses import dataclass

from reminders.push import PushError


@dataclass(frozen=True)
class Push:
    token: str
    title: str
    body: str


class FakePushService:
    """Prints and records each push. While `error` is set, `send` raises it instead."""

    def __init__(self) -> None:
        self.pushes: list[Push] = []
        self.error: PushError | None = None

    def send(self, token: str, title: str, body: str) -> None:
        if self.error is not None:
            raise self.error
        self.pushes.append(Push(token, title, body))
        print(f"Push to {token}: {title}\n{body}", flush=True)
