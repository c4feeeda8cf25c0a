from manjira.body_limit import MAX_BODY_BYTES


def test_oversized_body_is_413(client):
    response = client.post("/auth/login", json={"password": "a" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_malformed_json_is_422(client):
    response = client.post("/auth/login", content="{", headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "validation_error")


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}
