"""Recipe cards in common layouts, and simulated photos of them."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from dev.samples.drawing import draw_scene, encode_jpeg, load_font

PAPER_COLOR = "#F7F3EA"
PAGE_SIZE = (1500, 2000)
PHOTO_PIXEL_COUNT = 12_000_000


@dataclass(frozen=True)
class Card:
    title: str
    # The name and the quantity of each.
    ingredients: Sequence[tuple[str, str]]
    steps: Sequence[str]

    @property
    def ingredient_lines(self) -> list[str]:
        return [f"{name} {quantity}" for name, quantity in self.ingredients]

    @property
    def step_lines(self) -> list[str]:
        return [f"{number}. {step}" for number, step in enumerate(self.steps, 1)]


def draw_lines(
    page: Image.Image, lines: Sequence[str], position: tuple[int, int], font_size: int = 42, color: str = "#202020"
) -> None:
    ImageDraw.Draw(page).text(position, "\n".join(lines), color, load_font(font_size), spacing=font_size * 0.6)


def create_page(card: Card) -> Image.Image:
    page = Image.new("RGB", PAGE_SIZE, PAPER_COLOR)
    ImageDraw.Draw(page).text((120, 110), card.title, "#B3261E", load_font(88, "Bold"))
    return page


def draw_list(card: Card) -> Image.Image:
    page = create_page(card)
    draw_lines(page, ["재료", *card.ingredient_lines, "", "만드는 법", *card.step_lines], (120, 300))
    return page


def draw_two_columns(card: Card) -> Image.Image:
    page = create_page(card)
    draw_lines(page, ["재료", *card.ingredient_lines], (120, 300), 38)
    draw_lines(page, ["만드는 법", *card.step_lines], (600, 300), 36)
    return page


def draw_table(card: Card) -> Image.Image:
    page = create_page(card)
    names, quantities = zip(*card.ingredients, strict=True)
    draw_lines(page, ["재료", *names, "", "만드는 법", *card.step_lines], (120, 300))
    draw_lines(page, ["", *quantities], (620, 300))
    return page


def draw_dark_screenshot(card: Card) -> Image.Image:
    screen = Image.new("RGB", (1080, 2340), "#101010")
    screen.paste(draw_scene((1080, 810)), (0, 110))
    draw_lines(screen, ["9:41"], (60, 30), 36, "white")
    lines = [card.title, "", "재료", *card.ingredient_lines, "", "만드는 법", *card.step_lines]
    draw_lines(screen, lines, (44, 960), 38, "#F0F0F0")
    return screen


def photograph_page(page: Image.Image, angle: float) -> bytes:
    """Return a 12-megapixel JPEG of `page`: rotated by `angle`, tilted, half in shadow, blurred and noisy."""
    width, height = page.size
    corners = (-160, -120, -60, height + 80, width + 60, height + 80, width + 160, -120)
    scene = page.transform(page.size, Image.Transform.QUAD, corners, Image.Resampling.BICUBIC, fillcolor="#6B5340")
    scene = scene.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor="#6B5340")
    pixels = np.asarray(scene.filter(ImageFilter.GaussianBlur(1.2)), np.float32)
    rows, columns = np.indices(pixels.shape[:2], np.float32)
    lighting = 0.72 - 0.22 * np.tanh((rows + 2 * columns - scene.width * 1.2) / 60)
    noise = np.random.default_rng(0).normal(0, 5, rows.shape)
    scene = Image.fromarray(np.clip(pixels * lighting[..., None] + noise[..., None], 0, 255).astype(np.uint8))
    scale = (PHOTO_PIXEL_COUNT / (scene.width * scene.height)) ** 0.5
    return encode_jpeg(scene.resize((round(scene.width * scale), round(scene.height * scale))))
