from typing import Any

from rest_framework.request import Request
from rest_framework.views import APIView


class DownloadView(APIView):
    """An endpoint that returns a file. It ignores the Accept header, since the JSON renderer is only for its errors."""

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        return super().perform_content_negotiation(request, force=True)
