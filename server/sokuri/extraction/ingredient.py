from dataclasses import dataclass


@dataclass(frozen=True)
class ExtractedIngredient:
    name: str
    amount: float | None = None
    amount_max: float | None = None
    # As written. A vague amount (약간, to taste) keeps its word here and has no `amount`.
    unit: str = ""
    group: str = ""
    note: str = ""
    original_text: str = ""
    # The quantity may be an OCR error.
    needs_review: bool = False
