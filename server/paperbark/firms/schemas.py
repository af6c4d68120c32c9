from uuid import UUID

from paperbark.core.schemas import ApiModel


class FirmResponse(ApiModel):
    id: UUID
    name: str
    logo_url: str | None
