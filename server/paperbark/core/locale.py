from enum import StrEnum


class Locale(StrEnum):
    EN_AU = "en-AU"
    ZH_HANS = "zh-Hans"
    VI = "vi"


DEFAULT_LOCALE = Locale.EN_AU
