"""Requests as the app makes them. `post_*` and `put_*` return the response; the others its successful body."""

from uuid import uuid4

from tests.fakes.clock import START_TIME
from tests.support.images import build_image


def read_body(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


async def get_json(client, path, **params):
    return read_body(await client.get(path, params=params))


async def list_all_pages(client, path, limit):
    pages = [await get_json(client, path, limit=limit)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await get_json(client, path, limit=limit, cursor=cursor))
    return [page["items"] for page in pages]


async def create_case(client, **fields):
    return read_body(await client.post("/cases", json={"id": str(uuid4()), **fields}))


async def get_case(client, case):
    return await get_json(client, f"/cases/{case['id']}")


async def post_procedure(client, case, **body):
    return await client.post(f"/cases/{case['id']}/procedure", json=body)


async def create_started_case(client, procedure_code="first_tax_return"):
    return read_body(await post_procedure(client, await create_case(client), procedureCode=procedure_code))


async def put_submission(client, case, **fields):
    return await client.put(f"/cases/{case['id']}/submission", json={"submittedOn": "2027-01-09", **fields})


async def update_step(client, step, done=True, updated_at=START_TIME):
    return read_body(await client.patch(f"/steps/{step['id']}", json={"done": done, "updatedAt": updated_at}))


def find_answer(case, field_id):
    return next(answer for answer in case["fieldAnswers"] if answer["fieldId"] == field_id)


async def save_answer(client, answer, value, updated_at=START_TIME):
    body = {"value": value, "confirmed": True, "updatedAt": updated_at}
    return read_body(await client.put(f"/field-answers/{answer['id']}", json=body))


async def post_message(client, case, text="Hello", message_id=None):
    return await client.post(f"/cases/{case['id']}/messages", json={"id": str(message_id or uuid4()), "text": text})


async def send_message(client, case, text="Hello"):
    return read_body(await post_message(client, case, text))["assistantMessage"]


async def list_messages(client, case):
    return (await get_json(client, f"/cases/{case['id']}/messages"))["items"]


async def put_entry(client, key, value, updated_at=START_TIME, **fields):
    body = {"group": "identity", "label": "Label", "value": value, "sensitive": False, "updatedAt": updated_at}
    return await client.put(f"/dossier/{key}", json=body | fields)


async def save_entry(client, key, value, updated_at=START_TIME, **fields):
    return read_body(await put_entry(client, key, value, updated_at, **fields))


async def delete_entry(client, key, updated_at=START_TIME):
    return read_body(await client.delete(f"/dossier/{key}", params={"updatedAt": updated_at}))


async def post_attachment(client, content, attachment_id=None):
    fields = {"id": str(attachment_id or uuid4()), "kind": "document"}
    return await client.post("/attachments", data=fields, files={"file": ("photo.jpg", content, "image/jpeg")})


async def create_attachment(client):
    return read_body(await post_attachment(client, build_image()))


async def create_archive(client):
    return read_body(await client.post("/archives", json={"id": str(uuid4())}))


async def post_deletion(client):
    return await client.post("/me/deletion", json={"confirmation": "DELETE"})
