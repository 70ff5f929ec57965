def put_settings(admin_client, **overrides):
    settings = admin_client.get("/admin/company").json()["settings"]
    return admin_client.put("/admin/company/settings", json=settings | overrides)


def post_member(admin_client, **overrides):
    body = {"name": "Aino", "email": "aino@example.com", "role": "member"}
    return admin_client.post("/admin/members", json=body | overrides)


def put_member(admin_client, member, **overrides):
    body = {"name": member.name, "email": member.email, "role": member.role}
    return admin_client.put(f"/admin/members/{member.id}", json=body | overrides)
