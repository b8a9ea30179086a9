"""Runs google-auth against a local server that publishes a key in the way that Google does."""

import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth import crypt, jwt

from pasapas.auth.google import GoogleTokenVerifier, create_certificate_transport
from pasapas.auth.token_verifier import Identity
from pasapas.errors import ApiError
from tests.support.servers import LOOPBACK_ADDRESS

PUBLISHED_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
UNPUBLISHED_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class CertificateHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        public_key = PUBLISHED_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        body = json.dumps({"key-1": public_key.decode()}).encode()
        self.server.request_count += 1
        self.send_response(self.server.response_status)
        self.send_header("Cache-Control", "public, max-age=3600")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture
def certificate_server():
    with HTTPServer((LOOPBACK_ADDRESS, 0), CertificateHandler) as server:
        server.request_count = 0
        server.response_status = 200
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def verifier(certificate_server):
    transport = create_certificate_transport()
    local_url = f"http://{LOOPBACK_ADDRESS}:{certificate_server.server_port}/"
    return GoogleTokenVerifier(["ios-client", "android-client"], lambda _url, method: transport(local_url, method))


def build_id_token(key=PUBLISHED_KEY, age_seconds=0, **claims):
    issued_at = int(time.time()) - age_seconds
    default_claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "1001",
        "email": "maya@example.org",
        "email_verified": True,
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    return jwt.encode(crypt.RSASigner(key, "key-1"), default_claims | claims).decode()


@pytest.mark.parametrize("token_options", [{}, {"aud": "android-client"}, {"age_seconds": -20}], ids=str)
async def test_valid_token_gives_its_identity(verifier, token_options):
    identity = await verifier.verify_id_token(build_id_token(**token_options))

    assert identity == Identity(subject="1001", email="maya@example.org", email_verified=True)


async def test_unverified_email_is_reported(verifier):
    identity = await verifier.verify_id_token(build_id_token(email_verified=False))

    assert identity.email_verified is False


@pytest.mark.parametrize(
    "id_token",
    [
        pytest.param(build_id_token(aud="another-app"), id="wrong_audience"),
        pytest.param(build_id_token(iss="https://example.org"), id="wrong_issuer"),
        pytest.param(build_id_token(age_seconds=7200), id="expired"),
        pytest.param(build_id_token(key=UNPUBLISHED_KEY), id="wrong_signature"),
        pytest.param("eyJhbGciOiJub25lIn0.e30.", id="unsigned"),
        pytest.param("eyJhbGciOltdfQ.e30.", id="algorithm_is_a_list"),
        pytest.param("dev:maya@example.org", id="test_login"),
    ],
)
async def test_invalid_token_is_refused(verifier, id_token):
    with pytest.raises(ApiError) as error_info:
        await verifier.verify_id_token(id_token)

    assert error_info.value.code == "invalid_id_token"


async def test_certificate_outage_is_not_reported_as_an_invalid_token(verifier, certificate_server):
    certificate_server.response_status = 503

    with pytest.raises(ApiError) as error_info:
        await verifier.verify_id_token(build_id_token())

    assert error_info.value.code == "service_unavailable"


async def test_certificates_are_cached(verifier, certificate_server):
    await verifier.verify_id_token(build_id_token())
    await verifier.verify_id_token(build_id_token())

    assert certificate_server.request_count == 1
