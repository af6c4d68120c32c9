from typing import Annotated

from pydantic import AfterValidator, Field

from paperbark.core.locale import Locale
from paperbark.core.schemas import ApiModel, Sanitized
from paperbark.users.schemas import EmailAddress, UserResponse
from paperbark.users.validation import remove_number_separators


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    locale: Locale | None = Field(default=None, description="The language of the email.")


class SignInVerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=20), Sanitized, AfterValidator(remove_number_separators)]
    locale: Locale | None = Field(default=None, description="The locale of a new user.")


class SignInResponse(ApiModel):
    token: str
    user: UserResponse
