"""The sample links. Their posts are our own writing, and their ids exist on no platform."""

from dataclasses import dataclass
from functools import cache, partial
from pathlib import Path

from dev.samples.drawing import draw_thumbnail, encode_video
from dev.samples.platforms import (
    Comment,
    Post,
    build_instagram_routes,
    build_naver_routes,
    build_tiktok_routes,
    build_youtube_routes,
)
from dev.samples.routes import Routes


@dataclass(frozen=True)
class Sample:
    label: str
    url: str
    routes: Routes


def read_text(name: str) -> str:
    return (Path(__file__).parent / "texts" / f"{name}.txt").read_text(encoding="utf-8")


KIMCHI_STEW = Post(
    title="실패 없는 돼지고기 김치찌개 🔥 #shorts",
    description=read_text("kimchi-stew"),
    create_thumbnail=partial(draw_thumbnail, "stew", ("chili", "garlic", "onion", "steak"), "#FFD9B8", "#E8603C"),
)
TOMATO_PASTA = Post(
    description="15-minute tomato basil pasta 🍅\nFull recipe in the comments!\n\n#pasta #easydinner",
    comments=[Comment("Making this tonight 😍", is_by_creator=False), Comment(read_text("tomato-pasta"))],
    create_thumbnail=partial(draw_thumbnail, "pasta", ("tomato", "herb", "garlic", "cheese"), "#F3F8DC", "#7FB069"),
)
EGG_FRIED_RICE = Post(
    description=read_text("egg-fried-rice"),
    subtitle_lines=read_text("egg-fried-rice-subtitles").splitlines(),
    create_thumbnail=partial(draw_thumbnail, "friedEgg", ("rice", "egg", "leafyGreen", "carrot"), "#FFF4C7", "#F2B134"),
)
SPICY_PORK = Post(
    title="제육볶음 황금레시피 양념 만드는 법",
    description=read_text("spicy-pork"),
    create_thumbnail=partial(draw_thumbnail, "pan", ("leafyGreen", "chili", "carrot", "onion"), "#FFE3D6", "#C9553D"),
)
POTATO_PANCAKE = Post(
    title="바삭한 감자전",
    description=read_text("potato-pancake"),
    create_thumbnail=partial(draw_thumbnail, "flatbread", ("potato", "onion", "salt", "chili"), "#FBEED5", "#C99A5B"),
    create_video=cache(partial(encode_video, [""])),
)
TTEOKBOKKI = Post(
    title="국물 떡볶이",
    create_thumbnail=partial(draw_thumbnail, "skewer", ("fishCake", "egg", "chili", "garlic"), "#FFE0E0", "#DB5461"),
)

SAMPLES = [
    Sample("YouTube Shorts", "https://youtube.com/shorts/sokuri-stew", build_youtube_routes(KIMCHI_STEW)),
    Sample(
        "Instagram Reels (recipe in a comment)",
        "https://www.instagram.com/reel/sokuriPasta/",
        build_instagram_routes(TOMATO_PASTA),
    ),
    Sample(
        "TikTok (steps in the subtitles)",
        "https://www.tiktok.com/@sokuri.kitchen/video/7000000000000000001",
        build_tiktok_routes(EGG_FRIED_RICE),
    ),
    Sample("Naver Blog", "https://blog.naver.com/sokuri_kitchen/220000000001", build_naver_routes(SPICY_PORK)),
    Sample("Fails: no steps", "https://youtube.com/shorts/sokuri-fail", build_youtube_routes(POTATO_PANCAKE)),
    Sample(
        "Fails: blocked",
        "https://youtube.com/shorts/sokuri-deny",
        build_youtube_routes(TTEOKBOKKI, refusal_reason="Sign in to confirm you’re not a bot"),
    ),
]
