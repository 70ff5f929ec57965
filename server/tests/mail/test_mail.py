import pytest
from celery.exceptions import Retry

from siteround.mail.tasks import send_mail
from tests.companies.requests import post_member


def test_mail_is_addressed_to_the_member(admin_client, mailbox):
    post_member(admin_client, role="admin", email="aino@example.com")

    [message] = mailbox.fetch_messages()

    assert message["To"].addresses[0].addr_spec == "aino@example.com"


@pytest.mark.parametrize(
    ("language", "expected"),
    [("fi-FI", "Your invitation to the Siteround console"), ("ko", "Siteround 콘솔에 초대합니다")],
)
def test_mail_uses_the_language_of_the_request(admin_client, mailbox, language, expected):
    admin_client.headers["Accept-Language"] = language

    post_member(admin_client, role="admin")

    assert mailbox.fetch_messages()[0]["Subject"] == expected


def test_member_name_stays_plain_text(admin_client, mailbox):
    post_member(admin_client, role="admin", name="<b>김</b> {url}")

    body = mailbox.fetch_messages()[0].get_body()

    assert body.get_content_type() == "text/plain"
    assert body.get_content().startswith("Hello <b>김</b> {url},")


def test_delivery_is_retried_when_the_smtp_server_defers_the_message(mailbox):
    mailbox.reply = "451 Try again later"
    arguments = {"recipient": "aino@example.com", "subject": "Subject", "body": "Body"}

    with pytest.raises(Retry):
        send_mail.apply(kwargs=arguments, throw=True)
