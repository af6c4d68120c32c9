"""Draws the files of a demo purchase: a photographed docket or invoice, or a PDF."""

import io
from random import Random

from PIL import Image

from dev.seed.accounts import CLIENT_NAME, SAMPLE_BUSINESS_NUMBER
from dev.seed.paper import INK_COLOR, Paper, render_photo
from dev.seed.purchases import Purchase
from paperbark.documents.models import DocumentCategory

BRAND_COLORS = ("#1d4e89", "#9c3d1e", "#1f6b5c", "#5b3a8c", "#2f3b47")
STREETS = ("Pittwater Rd, Brookvale", "Sydney Rd, Manly", "Oaks Ave, Dee Why")
A4_SIZE_AT_150_DPI = (1240, 1754)


def render_files(purchase: Purchase) -> list[bytes]:
    if purchase.pdf_file_name:
        return [_encode_image(_draw_invoice(purchase), "PDF")]
    random = Random(purchase.age_days)
    is_a4 = purchase.category in (DocumentCategory.INVOICE, DocumentCategory.STATEMENT)
    sheets = [_draw_invoice(purchase) if is_a4 else _draw_docket(purchase, random)]
    if purchase.has_card_slip:
        sheets.append(_draw_card_slip(purchase))
    return [_encode_image(render_photo(sheet, random), "JPEG") for sheet in sheets]


def _draw_docket(purchase: Purchase, random: Random) -> Image.Image:
    paper = _start_docket(purchase, "TAX INVOICE")
    for description, amount in purchase.items.items():
        paper.print_row(description, f"{amount:,.2f}")
    paper.print_rule(is_dashed=True)
    paper.print_row("Subtotal", f"{purchase.total:,.2f}")
    paper.print_row("TOTAL", _format_total(purchase), size=42, is_bold=True)
    paper.print_row("Includes GST", f"{purchase.gst_amount}", size=26)
    paper.print_row("EFTPOS **** 4417", f"{purchase.total:,.2f}", size=26)
    paper.print_rule(is_dashed=True)
    paper.print_centered("Keep this receipt as proof of purchase")
    paper.print_barcode(random)
    return _finish_docket(paper, "Thank you. See you next time.")


def _draw_card_slip(purchase: Purchase) -> Image.Image:
    paper = _start_docket(purchase, "CUSTOMER COPY")
    paper.print_row("Debit card", "**** 4417")
    paper.print_row("PURCHASE", _format_total(purchase), size=36, is_bold=True)
    paper.print_rule(is_dashed=True)
    return _finish_docket(paper, "APPROVED 00")


def _start_docket(purchase: Purchase, heading: str) -> Paper:
    paper = Paper((620, 1600), margin=46, color="#fcfbf7")
    paper.print_centered(purchase.supplier.upper(), size=44, is_bold=True)
    paper.print_centered(_get_address(purchase))
    paper.print_centered(f"ABN {SAMPLE_BUSINESS_NUMBER}")
    paper.print_rule(is_dashed=True)
    paper.print_row(heading, f"{purchase.purchase_date:%d/%m/%Y}", is_bold=True)
    paper.print_row("Register 2", f"No. {_get_document_number(purchase)}", size=26)
    paper.print_rule(is_dashed=True)
    return paper


def _finish_docket(paper: Paper, footer: str) -> Image.Image:
    paper.print_centered(footer)
    return paper.image.crop((0, 0, paper.image.width, paper.y + 50))


def _draw_invoice(purchase: Purchase) -> Image.Image:
    paper = Paper(A4_SIZE_AT_150_DPI, margin=100, color="white")
    brand_color = Random(purchase.supplier).choice(BRAND_COLORS)
    is_statement = purchase.category is DocumentCategory.STATEMENT
    paper.draw.rectangle((0, 0, paper.image.width, 310), brand_color)
    paper.ink_color = "white"
    paper.print_row(purchase.supplier, size=68, is_bold=True)
    paper.print_row(_get_address(purchase), f"ABN {SAMPLE_BUSINESS_NUMBER}")

    paper.ink_color = INK_COLOR
    paper.y = 400
    paper.print_row("Statement" if is_statement else "Tax invoice", size=52, is_bold=True)
    paper.print_row(f"{CLIENT_NAME} Plumbing", f"Number {_get_document_number(purchase)}", size=32)
    paper.print_row("Dee Why NSW 2099", f"Issued {purchase.purchase_date:%d %b %Y}", size=32)
    paper.y += 90
    paper.print_row("Description", f"Amount ({purchase.currency})", size=32, is_bold=True)
    for description, amount in purchase.items.items():
        paper.print_rule()
        paper.print_row(description, f"{amount:,.2f}", size=34)
    paper.print_rule()
    paper.ink_color = brand_color
    paper.print_row("Total", _format_total(purchase), size=56, is_bold=True)
    paper.ink_color = INK_COLOR
    if purchase.gst_amount:
        paper.print_row("Includes GST", f"{purchase.gst_amount}", size=32)
    paper.y = 1560
    paper.print_rule()
    paper.print_centered("Paid by card ending 4417. Thank you for your business.")
    return paper.image


def _get_address(purchase: Purchase) -> str:
    random = Random(purchase.supplier)
    return f"{random.randint(2, 480)} {random.choice(STREETS)} NSW"


def _get_document_number(purchase: Purchase) -> int:
    return Random(purchase.supplier).randint(20_000, 90_000) - purchase.age_days * 37


def _format_total(purchase: Purchase) -> str:
    return f"${purchase.total:,.2f}".replace("$-", "-$")


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, quality=85, resolution=150)
    return output.getvalue()
