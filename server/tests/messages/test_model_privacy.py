"""What the request to the model holds, and what it never holds."""

import pytest

from tests.support.api_calls import (
    create_started_case,
    delete_entry,
    find_answer,
    save_answer,
    save_entry,
    send_message,
)


async def test_model_receives_non_sensitive_entries_answers_and_history(client, assistant_model):
    case = await create_started_case(client)
    await save_entry(client, "address.city", "Quimper")
    await save_answer(client, find_answer(case, "2042.birth_surname"), "Adeyemi")
    await send_message(client, case, "I teach the bassoon")

    await send_message(client, case)

    user_data = str(assistant_model.get_last_input()["userData"])
    assert [text in user_data for text in ("Quimper", "Adeyemi", "bassoon")] == [True, True, True]


async def test_model_receives_nothing_of_another_user(client, other_user_client, case, assistant_model):
    await save_entry(other_user_client, "address.city", "Quimper")

    await send_message(client, case)

    assert "Quimper" not in assistant_model.get_sent_text()


@pytest.mark.parametrize(
    ("key", "value", "fragment"),
    [("bank.iban", "FR1420041010050500013M02606", "3M02"), ("address.city", "Quimper", "Quimper")],
)
async def test_sensitive_entry_is_withheld_even_when_typed(client, case, assistant_model, key, value, fragment):
    await save_entry(client, key, value, sensitive=True)

    await send_message(client, case, f"Where do I write {value}?")

    assert fragment not in assistant_model.get_sent_text()


async def test_answer_to_a_sensitive_key_is_withheld_in_every_case(client, case, assistant_model):
    answered_case = await create_started_case(client, "housing_aid")
    await save_answer(client, find_answer(answered_case, "housing_aid.caf_number"), "7654321")

    await send_message(client, answered_case)
    await send_message(client, case, "Is 7654321 right?")

    assert "7654321" not in assistant_model.get_sent_text()


async def test_invalid_answer_to_an_iban_field_is_withheld(client, assistant_model):
    case = await create_started_case(client)
    await save_answer(client, find_answer(case, "2042.iban"), "0500013M026")

    await send_message(client, case, "Why is 0500013M026 refused?")

    assert "13M026" not in assistant_model.get_sent_text()


async def test_value_in_the_history_stays_withheld_after_its_entry_is_replaced(client, case, assistant_model):
    await save_entry(client, "housing.caf_number", "7654321", sensitive=True)
    await send_message(client, case, "Is 7654321 right?")
    await save_entry(client, "housing.caf_number", "1112223", sensitive=True)

    await send_message(client, case)

    assert "7654321" not in assistant_model.get_sent_text()


async def test_answer_stays_withheld_after_its_sensitive_entry_is_deleted(client, assistant_model):
    case = await create_started_case(client)
    await save_entry(client, "address.city", "Quimper", sensitive=True)
    await save_answer(client, find_answer(case, "2042.city"), "Quimper")
    await delete_entry(client, "address.city")

    await send_message(client, case, "I live in Quimper")

    assert "Quimper" not in assistant_model.get_sent_text()


@pytest.mark.parametrize(
    ("sensitive", "expected"), [(False, [{"label": "School", "value": "Jean Moulin"}]), (True, [])]
)
async def test_custom_entry_is_sent_by_its_label_unless_sensitive(client, case, assistant_model, sensitive, expected):
    await save_entry(client, f"custom.{'a' * 32}", "Jean Moulin", label="School", sensitive=sensitive)

    await send_message(client, case)

    user_data = assistant_model.get_last_input()["userData"]
    assert (user_data["customEntries"], user_data["dossier"]) == (expected, {})


async def test_model_receives_only_the_latest_ten_messages(client, case, assistant_model):
    for index in range(7):
        await send_message(client, case, f"Question {index}")

    history = assistant_model.get_last_input()["userData"]["history"]
    assert (len(history), history[0]["text"]) == (10, "Question 1")
