from django.db import models


class ImportStatus(models.TextChoices):
    QUEUED = "queued"
    FETCHING = "fetching"
    TRANSCRIBING = "transcribing"
    EXTRACTING = "extracting"
    DONE = "done"
    FAILED = "failed"


class ImportErrorCode(models.TextChoices):
    NO_RECIPE = "no_recipe"
    TIMEOUT = "timeout"
    SOURCE_PRIVATE = "source_private"
    SOURCE_REMOVED = "source_removed"
    SOURCE_BLOCKED = "source_blocked"
    SOURCE_UNREACHABLE = "source_unreachable"
    SOURCE_TOO_LARGE = "source_too_large"
    SOURCE_UNSUPPORTED = "source_unsupported"
    INTERNAL_ERROR = "internal_error"
