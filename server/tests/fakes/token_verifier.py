from pasapas.auth.token_verifier import Identity


class FakeTokenVerifier:
    """Takes an email address as the ID token. An address that starts with `unverified` is not verified."""

    async def verify_id_token(self, id_token):
        subject = id_token.partition("@")[0]
        return Identity(subject=subject, email=id_token, email_verified=not id_token.startswith("unverified"))
