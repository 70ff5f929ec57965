from functools import partial

import pytest

from tests.job_support import Phone


@pytest.fixture
def create_phone(client, factory):
    return partial(Phone, client, factory)


@pytest.fixture
def phone(create_phone):
    return create_phone()


@pytest.fixture
def second_phone(create_phone, phone):
    """Another phone of the same member."""
    return create_phone(phone.member, name="Second phone")


@pytest.fixture
def colleague_phone(create_phone, factory, phone):
    return create_phone(factory.create_member(phone.company, name="Colleague"))


@pytest.fixture(params=["other member", "other company"])
def foreign_phone(request, create_phone, colleague_phone):
    return colleague_phone if request.param == "other member" else create_phone()
