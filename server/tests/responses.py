def get_error(response):
    """Return the status and error code of a response."""
    return response.status_code, response.json().get("code")
