"""Drawing primitives for demo paperwork, using only the font that Pillow bundles."""

from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageFont, ImageOps

INK_COLOR = "#26262a"
SURFACE_COLORS = ("#a58a68", "#56626b", "#7d5c43", "#b9b4a8", "#3f4a44")


class Paper:
    """A sheet that is printed from the top down."""

    def __init__(self, size: tuple[int, int], margin: int, color: str) -> None:
        self.image = Image.new("RGB", size, color)
        self.draw = ImageDraw.Draw(self.image)
        self.left = margin
        self.right = size[0] - margin
        self.y = margin
        self.ink_color = INK_COLOR

    def print_centered(self, text: str, size: int = 26, is_bold: bool = False) -> None:
        self._draw_text(self.image.width // 2, "ma", text, size, is_bold)
        self.y += round(size * 1.5)

    def print_row(self, label: str, value: str = "", size: int = 28, is_bold: bool = False) -> None:
        self._draw_text(self.left, "la", label, size, is_bold)
        self._draw_text(self.right, "ra", value, size, is_bold)
        self.y += round(size * 1.6)

    def print_rule(self, is_dashed: bool = False) -> None:
        dash_length = 9 if is_dashed else 16
        for x in range(self.left, self.right - 8, 16):
            self.draw.line((x, self.y + 16, x + dash_length, self.y + 16), "#8c8c8c", 2)
        self.y += 40

    def print_barcode(self, random: Random) -> None:
        x = self.left + 70
        while x < self.right - 70:
            bar_width = random.choice((2, 2, 4, 7))
            self.draw.rectangle((x, self.y + 16, x + bar_width, self.y + 86), self.ink_color)
            x += bar_width + random.choice((4, 6, 8))
        self.y += 106

    def _draw_text(self, x: int, anchor: str, text: str, size: int, is_bold: bool) -> None:
        font = ImageFont.load_default(size)
        stroke_width = size / 40 if is_bold else 0
        self.draw.text((x, self.y), text, self.ink_color, font, anchor, stroke_width=stroke_width)


def render_photo(sheet: Image.Image, random: Random) -> Image.Image:
    """Lay the sheet slightly askew on a surface, with a shadow and uneven light."""
    # The transparent border lets the rotation smooth the sheet's edges.
    rotated_sheet = ImageOps.expand(sheet.convert("RGBA"), 2).rotate(
        random.uniform(-2.5, 2.5), Image.Resampling.BILINEAR, expand=True
    )
    height = rotated_sheet.height + 140
    size = (max(rotated_sheet.width + 140, height * 3 // 4), height)
    position = ((size[0] - rotated_sheet.width) // 2, 70)

    shadow = Image.new("L", size)
    shadow.paste(120, (position[0] + 6, position[1] + 12), rotated_sheet)
    photo = Image.new("RGB", size, random.choice(SURFACE_COLORS))
    photo.paste("black", mask=shadow.filter(ImageFilter.BoxBlur(14)))
    photo.paste(rotated_sheet, position, rotated_sheet)

    light = Image.radial_gradient("L").point(lambda value: 255 - value * value // 1500)
    return ImageChops.multiply(photo, light.resize(size).convert("RGB"))
