from collections.abc import Iterable
from dataclasses import replace

from sokuri.extraction.document import Origin, SourceDocument, TextBlock
from sokuri.extraction.recipe import extract_recipe
from sokuri.imports.attempts import Attempt
from sokuri.imports.drafts import build_draft, build_recipe, flag_doubtful_amounts, remove_unstorable_characters
from sokuri.imports.errors import ImportFailedError
from sokuri.imports.models import ImportErrorCode, ImportStatus
from sokuri.imports.recognition.passes import RecognizedText
from sokuri.recipes.models import Recipe


class RecipeCollector:
    """Extracts again as each origin arrives, and keeps the result as the job's draft in case the attempt fails."""

    recipe: Recipe

    def __init__(self, attempt: Attempt, document: SourceDocument) -> None:
        self.attempt = attempt
        self.document = replace(document, title=remove_unstorable_characters(document.title), blocks=[])
        self.doubtful_phrases: list[str] = []
        self.add_blocks(document.blocks)

    @property
    def is_complete(self) -> bool:
        return bool(self.recipe.ingredients and self.recipe.steps)

    def add_text(self, origin: Origin, text: str) -> None:
        if text.strip():
            self.add_blocks([TextBlock(origin, text)])

    def add_recognized_text(self, origin: Origin, recognized: RecognizedText) -> None:
        self.doubtful_phrases += recognized.doubtful_phrases
        self.add_text(origin, recognized.text)

    def add_blocks(self, blocks: Iterable[TextBlock]) -> None:
        new_blocks = [replace(block, text=remove_unstorable_characters(block.text)) for block in blocks]
        self.document = replace(self.document, blocks=[*self.document.blocks, *new_blocks])
        extracted = flag_doubtful_amounts(extract_recipe(self.document), self.doubtful_phrases)
        self.recipe = build_recipe(self.attempt.job, extracted)
        self.attempt.update(title=self.recipe.title, draft=build_draft(self.recipe))

    def save_recipe(self) -> None:
        self.attempt.update(status=ImportStatus.EXTRACTING)
        if not self.is_complete:
            raise ImportFailedError(ImportErrorCode.NO_RECIPE)
        # A photo often crops the dish name, and the first ingredient is usually the main one.
        self.recipe.title = self.recipe.title or self.recipe.ingredients[0]["name"]
        self.attempt.complete(self.recipe)
