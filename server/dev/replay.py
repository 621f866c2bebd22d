from dev.samples.catalog import SAMPLES
from dev.samples.routes import PUBLIC_ADDRESS, answer_request
from sokuri.imports.links import find_link
from sokuri.imports.sources.transport import NetworkTransport, OutboundRequest, OutboundResponse

ROUTES_BY_SOURCE_URL = {find_link(sample.url).url: sample.routes for sample in SAMPLES}


class ReplayTransport(NetworkTransport):
    """Answers every request for a sample link from its canned responses. Any other link uses the network."""

    def __init__(self, source_url: str) -> None:
        super().__init__(source_url)
        self.routes = ROUTES_BY_SOURCE_URL.get(source_url)

    def resolve_host(self, host: str) -> str:
        return super().resolve_host(host) if self.routes is None else PUBLIC_ADDRESS

    def send(self, request: OutboundRequest, address: str) -> OutboundResponse:
        return super().send(request, address) if self.routes is None else answer_request(self.routes, request)
