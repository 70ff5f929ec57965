def post_link(client, code, idempotency_key=None):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return client.post("/link", json={"code": code, "deviceName": "Van 4"}, headers=headers)
