from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.models.sessions import SessionSeries


@pytest.fixture
def maya(create_customer):
    return create_customer(name="Maya Tan", phones=["+6585550117"])


@pytest.fixture
def session(enable_notices, create_session):
    enable_notices()
    return create_session()


@pytest.fixture
def series(enable_notices, create_session, save_record, workspace):
    enable_notices()
    series_id = save_record(SessionSeries(workspace_id=workspace.id)).id
    first_start = get_current_time().replace(microsecond=0, second=0) + timedelta(days=2)
    return [create_session(first_start + timedelta(weeks=index), series_id=series_id) for index in range(10)]
