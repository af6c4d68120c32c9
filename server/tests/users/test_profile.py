import json
from pathlib import Path

import pytest
from pydantic import ValidationError

from paperbark.users.schemas import UserUpdate
from tests.support.api import get_invalid_fields
from tests.support.database import dump_tables

# The app's tests read the same file, so both sides apply the same rules.
VECTORS = json.loads(Path(__file__).with_name("profile-vectors.json").read_text("utf-8"))
CASES = [(field, case["input"], case["expected"]) for field in VECTORS for case in VECTORS[field]]
VALID_CASES = [case for case in CASES if case[2] is not None]
INVALID_CASES = [(field, text) for field, text, expected in CASES if expected is None]


@pytest.mark.parametrize(("field", "text", "expected"), VALID_CASES)
def test_valid_input_is_normalised(field, text, expected):
    assert UserUpdate.model_validate({field: text}).model_dump()[field] == expected


@pytest.mark.parametrize(("field", "text"), INVALID_CASES)
def test_invalid_input_is_rejected(field, text):
    with pytest.raises(ValidationError, match=field):
        UserUpdate.model_validate({field: text})


async def test_new_user_has_an_empty_name(user):
    assert (await user.api.get_json("/me"))["fullName"] == ""


async def test_update_stores_normalised_values(user):
    await user.api.patch("/me", {"phone": "0491 570 156", "businessNumber": "51 824 753 556"})

    profile = await user.api.get_json("/me")

    assert (profile["phone"], profile["businessNumber"]) == ("+61491570156", "51824753556")


async def test_one_invalid_field_saves_nothing(user):
    response = await user.api.patch("/me", {"fullName": "Sam", "businessNumber": "51824753557"})

    assert get_invalid_fields(response) == ["businessNumber"]
    assert (await user.api.get_json("/me"))["fullName"] == ""


async def test_absent_fields_are_unchanged(user):
    body = {"fullName": "Sam", "taxRef": "123456782", "locale": "vi", "notificationsEnabled": False}
    profile = (await user.api.patch("/me", body)).json()

    response = await user.api.patch("/me", {"address": "1 Wattle St"})

    assert response.json() == profile | {"address": "1 Wattle St"}


@pytest.mark.parametrize("empty_value", [None, "", "  "])
async def test_empty_value_clears_an_optional_field(user, empty_value):
    await user.api.patch("/me", {"taxRef": "123456782"})

    response = await user.api.patch("/me", {"taxRef": empty_value})

    assert response.json()["maskedTaxRef"] is None


@pytest.mark.parametrize("field", ["fullName", "locale", "notificationsEnabled"])
async def test_null_is_rejected_for_a_required_field(user, field):
    assert get_invalid_fields(await user.api.patch("/me", {field: None})) == [field]


async def test_client_sees_only_the_masked_tax_ref(user):
    response = await user.api.patch("/me", {"taxRef": "123 456 782"})

    assert response.json()["maskedTaxRef"] == "*** *** 782"
    assert "123456782" not in response.text


async def test_tax_ref_is_encrypted_in_the_database(user, database):
    (await user.api.patch("/me", {"taxRef": "123456782"})).raise_for_status()

    assert "123456782" not in await dump_tables(database)
