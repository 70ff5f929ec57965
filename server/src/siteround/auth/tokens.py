"""Signed access tokens for devices."""

from uuid import UUID

import jwt

from siteround.devices.models import Device
from siteround.errors import UnauthorizedError
from siteround.settings import Settings

ALGORITHM = "HS256"
DEVICE_AUDIENCE = "device"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_access_token(device: Device, settings: Settings) -> str:
    claims = {"sub": str(device.id), "aud": DEVICE_AUDIENCE, "exp": device.token_expires_at}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_device_id(access_token: str, settings: Settings) -> UUID:
    signing_key = load_signing_key(settings)
    try:
        claims = jwt.decode(access_token, signing_key, [ALGORITHM], audience=DEVICE_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("unauthorized", "The access token is invalid or expired") from error
    return UUID(claims["sub"])
