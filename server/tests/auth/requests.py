from tests.factories import ADMIN_PASSWORD

NEW_PASSWORD = "another-test-password"


def post_sign_in(client, email, password=ADMIN_PASSWORD):
    return client.post("/admin/session", json={"email": email, "password": password})


def post_password(client, token, password=NEW_PASSWORD):
    return client.post("/admin/password", json={"token": token, "password": password})


def post_password_reset(client, email):
    return client.post("/admin/password-reset", json={"email": email})
