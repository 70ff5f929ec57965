"""An aiosmtpd handler that prints each mail and saves it as a JSON file."""

import json
import time
from argparse import ArgumentParser
from email import message_from_bytes, policy
from pathlib import Path
from typing import Self

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailRecorder:
    def __init__(self, output_directory: Path) -> None:
        self._output_directory = output_directory
        output_directory.mkdir(parents=True, exist_ok=True)

    @classmethod
    def from_cli(cls, _parser: ArgumentParser, output_directory: str) -> Self:
        return cls(Path(output_directory))

    async def record_mail(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain", "html"))
        mail = {
            "to": ", ".join(envelope.rcpt_tos),
            "subject": message["Subject"],
            "text": body.get_content() if body else "",
        }
        print("To: {to}\nSubject: {subject}\n\n{text}".format_map(mail), flush=True)
        # The rename keeps a reader from seeing a partial file.
        partial_path = self._output_directory / f"{time.time_ns()}.partial"
        partial_path.write_text(json.dumps(mail))
        partial_path.rename(partial_path.with_suffix(".json"))
        return "250 OK"

    # aiosmtpd looks the hook up by this name.
    handle_DATA = record_mail  # noqa: N815
