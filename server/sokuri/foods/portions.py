"""The input of the nutrition calculation."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Portion:
    """An ingredient as its author wrote it."""

    name: str
    amount: float | None = None
    amount_max: float | None = None
    unit: str = ""
    group: str = ""
    note: str = ""
    # The quantity may be misread, so it is not counted until the user confirms it.
    needs_review: bool = False
