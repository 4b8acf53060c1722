import time

from fastapi import APIRouter, BackgroundTasks, Response
from fastapi.responses import HTMLResponse, JSONResponse

from app.core.settings import get_settings
from app.models.connections import Platform
from dev.stand_ins.meta.faults import apply_faults
from dev.stand_ins.meta.messenger_sends import accept_messenger_send
from dev.stand_ins.meta.payloads import GraphPayload
from dev.stand_ins.meta.state import edit_account
from dev.stand_ins.meta.tokens import CurrentGrant
from dev.stand_ins.meta.webhooks import deliver_webhooks
from dev.stand_ins.meta.whatsapp_sends import accept_whatsapp_send

UNDELIVERABLE_CODE = 131026

router = APIRouter()


@router.post("/v{version}/{node_id}/messages")
def send_message(node_id: str, request: GraphPayload, grant: CurrentGrant, tasks: BackgroundTasks) -> Response:
    account = grant.get_account(node_id)
    if request.body.get("status") == "read" or "sender_action" in request.body:
        with edit_account(account.id) as account:
            account.read_receipts.append(request.body)
        return JSONResponse({"success": True})
    fault = apply_faults(account.id, "send")
    if account.platform == Platform.WHATSAPP:
        failure_code = (fault.code or UNDELIVERABLE_CODE) if fault and fault.kind == "failed_status" else None
        body = accept_whatsapp_send(account, request.body, failure_code=failure_code)
    else:
        body = accept_messenger_send(account, request)
    if not account.is_manual:
        tasks.add_task(deliver_webhooks, account.id)
    if fault and fault.kind == "gateway_timeout":
        return HTMLResponse("<h1>Gateway Timeout</h1>", 504)
    if fault and fault.kind == "timeout":
        time.sleep(get_settings().meta_timeout_seconds + 1)
    return JSONResponse(body)
