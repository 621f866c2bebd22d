from sokuri.imports.models import ImportErrorCode


class ImportFailedError(Exception):
    """An expected failure of an attempt. `code` becomes the job's error."""

    def __init__(self, code: ImportErrorCode) -> None:
        super().__init__(code.value)
        self.code = code


class StaleAttemptError(Exception):
    """The attempt has ended, timed out or been superseded, so its worker must write nothing more."""
