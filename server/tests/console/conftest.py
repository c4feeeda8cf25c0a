import pytest

from tests.console.support import ConsoleClient, create_test_operator


@pytest.fixture(autouse=True)
def media_directory(set_environment, tmp_path):
    set_environment(MEDIA_DIRECTORY=tmp_path / "media")


@pytest.fixture
def visitor(client):
    """A browser that is not signed in, while one operator exists."""
    create_test_operator()
    return ConsoleClient(client)


@pytest.fixture
def console(visitor):
    """The same browser, signed in."""
    visitor.sign_in()
    return visitor
