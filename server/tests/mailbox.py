import re
from email import message_from_bytes, policy


class Mailbox:
    """An aiosmtpd handler that stores messages, and runs the tasks that send them."""

    def __init__(self, celery):
        self.celery = celery
        self.messages = []
        self.reply = "250 OK"
        celery.loader.import_default_modules()
        celery.control.purge()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply

    def run_queued_tasks(self):
        with self.celery.connection_for_read() as connection:
            while message := connection.default_channel.basic_get("celery", no_ack=True):
                _, arguments, _ = message.decode()
                self.celery.tasks[message.headers["task"]](**arguments)

    def fetch_messages(self):
        self.run_queued_tasks()
        return self.messages

    def fetch_last_body(self):
        return self.fetch_messages()[-1].get_body().get_content()

    def fetch_last_token(self):
        return re.search(r"#(\S+)", self.fetch_last_body())[1]
