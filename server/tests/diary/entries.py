from uuid import uuid4


def create_timestamp(minute):
    return f"2020-01-01T12:{minute:02}:00Z"


def build_entry(**overrides):
    defaults = {"dishName": "김치찌개", "rating": 4, "cookedOn": "2027-01-12", "updatedAt": create_timestamp(0)}
    return {"id": str(uuid4()), **defaults, **overrides}


def push_entry(client, entry):
    return client.put("/sync/diary-entries", {"records": [entry], "deletions": []}).json()


def pull_entry(client):
    [entry] = client.get("/sync/diary-entries").json()["records"]
    return entry


def get_rejection_codes(push_result):
    return [rejection["code"] for rejection in push_result["rejections"]]
