from apiflask import APIBlueprint

from fanoos.routes.guards import limit_polish_requests
from fanoos.schemas.polish import PolishRequest, PolishResult
from fanoos.services import polish

blueprint = APIBlueprint("polish", __name__)


@blueprint.post("/polish")
@limit_polish_requests
@blueprint.input(PolishRequest, arg_name="body")
@blueprint.output(PolishResult)
@blueprint.doc(responses=[429, 503])
def polish_passage(body: PolishRequest) -> PolishResult:
    """Propose a rewrite of a passage. It needs no account and stores nothing."""
    return PolishResult(text=polish.polish_passage(body))
