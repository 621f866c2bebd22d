from dev.samples.routes import PUBLIC_ADDRESS, answer_request
from sokuri.imports.sources.transport import OutboundResponse, Transport


class FixtureNetwork:
    """What a test's hosts resolve to and answer, and the requests that they received."""

    def __init__(self):
        self.routes = {}
        self.address_by_host = {}
        self.requests = []

    @property
    def requested_urls(self):
        return [request.url for request in self.requests]


class FixtureTransport(Transport):
    """Opens no socket. The `network` fixture replaces `network` for each test."""

    network = FixtureNetwork()

    def resolve_host(self, host):
        return self.network.address_by_host.get(host, PUBLIC_ADDRESS)

    def send(self, request, address):
        self.network.requests.append(request)
        return answer_request(self.network.routes, request)


def build_redirect(location):
    return OutboundResponse("", 302, {"location": location})
