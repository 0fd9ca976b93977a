import resource

import pytest

from tests.deployment.actions import sign_up_member, submit_form
from tests.deployment.deployment import EDITOR_EMAIL, EDITOR_PASSWORD, Deployment
from tests.deployment.network import WebClient
from tests.infrastructure import TEST_REDIS_URL

# The test and the `live` process, which inherits the limit, each hold 1,000 sockets.
MIN_OPEN_FILE_LIMIT = 4096


@pytest.fixture(autouse=True)
def _set_start_time():
    """Overrides the parent fixture, because the deployment's processes use the real clock."""


@pytest.fixture(scope="package")
def shared_deployment(tmp_path_factory):
    if not TEST_REDIS_URL:
        pytest.skip("TEST_REDIS_URL is not set, and the Procfile's processes need Redis")
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, MIN_OPEN_FILE_LIMIT), hard_limit))
    with Deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.start_services()
        deployment.start_processes()
        yield deployment


@pytest.fixture
def deployment(shared_deployment):
    shared_deployment.wait_for_health()
    shared_deployment.reset_rate_limits()
    for log in shared_deployment.logs.values():
        log.skip_to_end()
    yield shared_deployment
    # pytest shows this output for a failed test.
    for name, log in shared_deployment.logs.items():
        print(f"Log of {name}:\n{log.read_text()}")


@pytest.fixture
def guest(deployment):
    return WebClient(deployment.web_ports[0])


@pytest.fixture
def member(deployment):
    return sign_up_member(WebClient(deployment.web_ports[0]))


@pytest.fixture
def editor(deployment):
    client = WebClient(deployment.web_ports[0])
    submit_form(
        client, "/admin/login/", "login-form", username=EDITOR_EMAIL, password=EDITOR_PASSWORD
    )
    return client
