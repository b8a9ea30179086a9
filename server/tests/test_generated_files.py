import json

from alembic import command

from dev.database import build_alembic_config
from dev.export_openapi import OPENAPI_PATH
from dev.temporary_environment import create_temporary_environment
from pasapas.api import create_api


def test_migrations_match_the_models(environment_settings):
    # `check` raises an error that lists the differences.
    command.check(build_alembic_config(environment_settings.database_url))


def test_migrations_apply_again_after_a_downgrade():
    with create_temporary_environment() as settings:
        config = build_alembic_config(settings.database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)


def test_openapi_file_matches_the_routes():
    assert json.loads(OPENAPI_PATH.read_bytes()) == create_api().openapi(), "run `python -m dev.export_openapi`"
