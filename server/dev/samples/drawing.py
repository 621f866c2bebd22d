"""Thumbnails and videos, drawn from the app's fonts and illustrations."""

from collections.abc import Sequence
from functools import cache
from io import BytesIO
from pathlib import Path

import av
import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

ASSET_DIRECTORY = Path(__file__).resolve().parents[3] / "assets"
THUMBNAIL_SIZE = (1200, 900)
# The centre, side and rotation of each ingredient around the dish.
GARNISH_POSITIONS = [((190, 200), 250, 18), ((1020, 230), 230, -14), ((210, 710), 220, -10), ((1000, 700), 260, 12)]


@cache
def load_font(size: int, weight: str = "Medium") -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(ASSET_DIRECTORY / "fonts" / f"Pretendard-{weight}.otf", size)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.convert("RGB").save(output, "JPEG", quality=88)
    return output.getvalue()


def paste_illustration(canvas: Image.Image, name: str, center: tuple[int, int], side: int, angle: int = 0) -> None:
    picture = Image.open(ASSET_DIRECTORY / "illustrations" / f"{name}.webp").convert("RGBA")
    picture = picture.resize((side, side), Image.Resampling.LANCZOS).rotate(angle, Image.Resampling.BICUBIC)
    left, top = center[0] - side // 2, center[1] - side // 2
    shadow = ImageOps.expand(picture.getchannel("A"), 60).filter(ImageFilter.GaussianBlur(18)).point(lambda a: a // 4)
    canvas.paste("#4A2508", (left - 60, top - 40), shadow)
    canvas.paste(picture, (left, top), picture)


@cache
def draw_thumbnail(dish: str, garnishes: tuple[str, ...], center_color: str, edge_color: str) -> bytes:
    canvas = ImageOps.colorize(Image.radial_gradient("L").resize(THUMBNAIL_SIZE), center_color, edge_color)
    for name, (center, side, angle) in zip(garnishes, GARNISH_POSITIONS, strict=False):
        paste_illustration(canvas, name, center, side, angle)
    paste_illustration(canvas, dish, (600, 450), 520)
    return encode_jpeg(canvas)


def draw_scene(size: tuple[int, int]) -> Image.Image:
    thumbnail = draw_thumbnail("stew", ("egg", "garlic", "rice", "onion"), "#E8D9C0", "#6B4526")
    return Image.open(BytesIO(thumbnail)).resize(size)


def encode_video(
    captions: Sequence[str],
    *,
    seconds_per_caption: int = 2,
    frame_rate: int = 6,
    color: str = "white",
    box_color: str | None = None,
    has_sound: bool = False,
) -> bytes:
    """Return a 720x1280 MP4 file that pans over food while it shows each caption, outlined or on a box."""
    scene = draw_scene((1800, 1350))
    frames_per_caption = seconds_per_caption * frame_rate
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("h264", rate=frame_rate, width=720, height=1280, options={"preset": "ultrafast"})
        if has_sound:
            add_tone(container, len(captions) * seconds_per_caption)
        for index in range(len(captions) * frames_per_caption):
            left = index * 60 // frame_rate % 1000
            image = scene.crop((left, 0, left + 720, 1280))
            draw_caption(image, captions[index // frames_per_caption], color, box_color)
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())
    return output.getvalue()


def draw_caption(image: Image.Image, caption: str, color: str, box_color: str | None) -> None:
    draw = ImageDraw.Draw(image)
    position, font = (360, 900), load_font(44, "Bold")
    if box_color is not None:
        left, top, right, bottom = draw.textbbox(position, caption, font, "mm", spacing=16)
        draw.rounded_rectangle((left - 20, top - 16, right + 20, bottom + 16), 12, box_color)
    outline_width = 4 if box_color is None else 0
    draw.text(position, caption, color, font, "mm", 16, "center", stroke_width=outline_width, stroke_fill="black")


def add_tone(container: av.container.OutputContainer, duration_seconds: int) -> None:
    sample_rate = 44_100
    stream = container.add_stream("aac", rate=sample_rate, layout="mono")
    samples = 0.3 * np.sin(2 * np.pi * 440 * np.arange(duration_seconds * sample_rate) / sample_rate)
    frame = av.AudioFrame.from_ndarray(samples.astype(np.float32)[np.newaxis], format="fltp", layout="mono")
    frame.sample_rate = sample_rate
    container.mux([*stream.encode(frame), *stream.encode()])
