from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request
from pydantic import NonNegativeInt

from dev.emails import InMemoryEmailSender
from dev.upload_faults import FaultMode, UploadFault
from paperbark.core.email import Email
from paperbark.core.errors import NotFoundError
from paperbark.core.schemas import ApiModel
from paperbark.users.schemas import EmailAddress


class UploadFaultCreate(ApiModel):
    email: EmailAddress
    mode: FaultMode = FaultMode.SERVER_ERROR
    count: NonNegativeInt = 1


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError("Route")


def create_dev_router(
    email_sender: InMemoryEmailSender, faults_by_email: dict[str, UploadFault]
) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)])

    @router.get("/emails")
    async def list_emails(to: EmailAddress) -> dict[str, list[Email]]:
        return {"items": email_sender.list_emails(to)}

    @router.post("/upload-faults", status_code=204)
    async def set_upload_fault(body: UploadFaultCreate) -> None:
        """Fail the user's next `count` document and page requests. A count of 0 clears it."""
        faults_by_email[body.email] = UploadFault(body.mode, body.count)

    return router
