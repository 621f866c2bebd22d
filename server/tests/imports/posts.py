"""Content and links that several test modules share."""

from PIL import Image

from dev.samples.drawing import encode_jpeg

INGREDIENTS = "재료 (3인분)\n두부 1모\n간장 2큰술"
STEPS = "만드는 법\n1. 두부를 썰어요.\n2. 간장을 넣고 5분 조려요."
SPOKEN_STEPS = ["먼저 두부와 대파를 썰어 주세요", "간장을 넣고 5분 조려 주세요"]
RECIPE = f"두부조림\n\n{INGREDIENTS}\n\n{STEPS}"

YOUTUBE_URL = "https://www.youtube.com/watch?v=abcdefghijk"
INSTAGRAM_URL = "https://www.instagram.com/p/Cabcdefghij/"
TIKTOK_URL = "https://www.tiktok.com/@/video/7000000000000000002"
NAVER_URL = "https://blog.naver.com/cook/220000000002"
NAVER_PAGE_URL = "https://m.blog.naver.com/PostView.naver"


def create_jpeg():
    return encode_jpeg(Image.new("RGB", (60, 40), "orange"))
