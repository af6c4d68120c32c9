import tomllib
from functools import cache
from importlib.resources import files

from paperbark.core.locale import Locale


@cache
def load_catalog(locale: Locale) -> dict[str, str]:
    catalog_file = files("paperbark.notifications") / "locales" / f"{locale}.toml"
    return tomllib.loads(catalog_file.read_text("utf-8"))


def translate_text(locale: Locale, key: str, **values: object) -> str:
    return load_catalog(locale)[key].format(**values)
