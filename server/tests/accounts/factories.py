from dev.api_client import PASSWORD

NEW_PASSWORD = "a different password"


def sign_in(http_client, email, password=PASSWORD):
    return http_client.post("/api/v1/auth/sign-in", json={"email": email, "password": password})


def can_sign_in(member, password):
    return sign_in(member.http_client, member.email, password).is_success
