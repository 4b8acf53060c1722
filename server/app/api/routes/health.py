from fastapi import APIRouter

from app.services import health

router = APIRouter(prefix="/health", tags=["health"])


@router.get("", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=204)
def check_readiness() -> None:
    """Succeeds while PostgreSQL and Redis respond; otherwise the 503 response names which does not."""
    health.check_dependencies()
