FEEDBACK = {"category": "idea", "text": "타이머 소리를 고르고 싶어요"}


def test_sent_feedback_is_listed_newest_first(owner_client):
    owner_client.post("/feedback", FEEDBACK)
    owner_client.post("/feedback", {"category": "bug", "text": "second"})

    assert [feedback["text"] for feedback in owner_client.get("/feedback").json()] == ["second", FEEDBACK["text"]]


def test_feedback_is_not_listed_for_another_user(owner_client, other_client):
    owner_client.post("/feedback", FEEDBACK)

    assert other_client.get("/feedback").json() == []


def test_feedback_over_the_length_limit_is_refused(owner_client):
    assert owner_client.post("/feedback", {**FEEDBACK, "text": "가" * 2001}).status_code == 400


def test_feedback_is_rate_limited(owner_client):
    assert [owner_client.post("/feedback", FEEDBACK).status_code for _ in range(21)] == [201] * 20 + [429]
