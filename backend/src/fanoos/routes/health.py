from apiflask import APIBlueprint

from fanoos.schemas.common import Health
from fanoos.services.health import check_health

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(responses=[503])
def get_health() -> Health:
    """Report whether PostgreSQL and Redis answer."""
    check_health()
    return Health(status="ok")
