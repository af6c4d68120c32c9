from collections import defaultdict

from paperbark.core.email import Email


class InMemoryEmailSender:
    """Prints each email, and records it in place of sending it."""

    def __init__(self) -> None:
        self._emails_by_recipient: defaultdict[str, list[Email]] = defaultdict(list)

    async def send_email(self, email: Email) -> None:
        self._emails_by_recipient[email.to].append(email)
        print(f"\nEmail to {email.to}: {email.subject}\n{email.body}", flush=True)

    def list_emails(self, to: str) -> list[Email]:
        """Newest first."""
        return self._emails_by_recipient[to][::-1]
