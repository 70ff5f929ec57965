"""Signed access tokens for devices."""

from uuid import UUID

import jwt

from siteround.devices.models import Device
from siteround.errors import UnauthorizedError
from siteround.settings import Settings

ALGORITHM = "HS256"
DEVICE_AUDIENCE = "device"


def encode_access_token(device: Device, settings: Settings) -> str:
    claims = {"sub": str(device.id), "aud": DEVICE_AUDIENCE, "exp": device.token_expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_device_id(access_token: str, settings: Settings) -> UUID:
    secret_key = settings.secret_key.get_secret_value()
    try:
        claims = jwt.decode(access_token, secret_key, [ALGORITHM], audience=DEVICE_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("unauthorized", "The access token is invalid or expired") from error
    return UUID(claims["sub"])
