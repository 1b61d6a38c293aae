"""Photos and the price list PDF of the demo company, drawn with Pillow."""

from collections.abc import Sequence
from io import BytesIO
from pathlib import Path
from random import Random

from PIL import Image, ImageDraw, ImageFont

FONT_DIRECTORY = Path(__file__).parents[2] / "assets/fonts"
PHOTO_SIZE = (960, 720)
PAGE_SIZE = (1240, 1754)
PAGE_RESOLUTION_DPI = 150
ROWS_PER_PAGE = 38
PACK_COLORS = ["#c62828", "#ef6c00", "#2e7d32", "#1565c0", "#6a1b9a", "#f9a825", "#00838f"]


def load_font(size: int, weight: str = "SemiBold") -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"Poppins-{weight}.ttf", size)


def draw_shelves(random: Random) -> Image.Image:
    image = Image.new("RGB", PHOTO_SIZE, "#4a3b2f")
    draw = ImageDraw.Draw(image)
    for shelf_y in (215, 455, 695):
        x = 12
        while x < image.width:
            color, width, height = (
                random.choice(PACK_COLORS),
                random.randint(55, 95),
                random.randint(120, 190),
            )
            for _ in range(random.randint(2, 4)):
                top = shelf_y - height
                draw.rounded_rectangle((x, top, x + width, shelf_y), 8, color)
                draw.ellipse((x + 10, top + 28, x + width - 10, top + 68), "#fff8e1")
                draw.rectangle((x + 12, shelf_y - 34, x + width - 12, shelf_y - 26), "#fff8e1")
                x += width + 6
        draw.rectangle((0, shelf_y, image.width, shelf_y + 25), "#c9b18f")
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=82)
    return buffer.getvalue()


def draw_shelf_photo(random: Random, banner_text: str) -> bytes:
    image = draw_shelves(random)
    draw = ImageDraw.Draw(image)
    draw.rectangle((130, 300, 830, 420), "#ffee58")
    draw.text((480, 360), banner_text, "#b71c1c", load_font(46), anchor="mm")
    return encode_jpeg(image)


def draw_product_photo(random: Random, product_name: str) -> bytes:
    """Draw one pack on a counter, in front of out-of-focus shelves."""
    image = draw_shelves(random).reduce(12).resize(PHOTO_SIZE, Image.Resampling.BICUBIC)
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 560, *PHOTO_SIZE), "#d7c4a3")
    draw.ellipse((270, 620, 710, 680), "#a8977a")
    draw.rounded_rectangle((300, 110, 660, 650), 22, random.choice(PACK_COLORS))
    draw.rectangle((300, 140, 660, 156), "#fff8e1")
    draw.rounded_rectangle((330, 220, 630, 560), 90, "#fff8e1")
    label = product_name.replace(" ", "\n", 2)
    draw.multiline_text((480, 390), label, "#3e2723", load_font(42), anchor="mm", align="center")
    return encode_jpeg(image)


def draw_price_list(title: str, rows: Sequence[tuple[str, str, str, str]]) -> bytes:
    """Return an A4 PDF. Each of `rows` is (code, name, unit, price)."""
    font = load_font(22, "Regular")
    pages = []
    for start_index in range(0, len(rows), ROWS_PER_PAGE):
        page = Image.new("RGB", PAGE_SIZE, "white")
        draw = ImageDraw.Draw(page)
        draw.rectangle((0, 0, page.width, 130), "#1565c0")
        draw.text((80, 65), title, "white", load_font(34), anchor="lm")
        for index, (code, name, unit, price) in enumerate(
            rows[start_index : start_index + ROWS_PER_PAGE]
        ):
            y = 180 + 40 * index
            for x, text in ((80, code), (260, name), (820, unit)):
                draw.text((x, y), text, "#1a2233", font, anchor="lm")
            draw.text((1160, y), price, "#1a2233", font, anchor="rm")
            draw.line((80, y + 20, 1160, y + 20), "#dde3ec")
        pages.append(page)
    buffer = BytesIO()
    pages[0].save(
        buffer, "PDF", save_all=True, append_images=pages[1:], resolution=PAGE_RESOLUTION_DPI
    )
    return buffer.getvalue()
