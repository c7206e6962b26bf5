from accounts.mailer import Email, MailError


class FakeMailer:
    """Prints and records each email. While `error` is set, `send` raises it instead."""

    def __init__(self) -> None:
        self.emails: list[Email] = []
        self.error: MailError | None = None

    def send(self, email: Email) -> None:
        if self.error is not None:
            raise self.error
        self.emails.append(email)
        print(f"Email to {email.to}: {email.subject}\n{email.text_body}", flush=True)
