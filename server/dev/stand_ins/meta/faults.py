from app.models.connections import Platform
from dev.stand_ins.meta.errors import SimulatedGraphError
from dev.stand_ins.meta.state import Fault, Operation, edit_account
from dev.stand_ins.meta.tokens import revoke_tokens


def inject_fault(account_id: str, fault: Fault) -> None:
    if fault.kind == "revoked_token":
        revoke_tokens(account_id)
        return
    with edit_account(account_id) as account:
        account.faults.append(fault)


def apply_faults(account_id: str, operation: Operation) -> Fault | None:
    """Count one call of operation. Raise a fault that refuses the call; return one that follows its acceptance."""
    with edit_account(account_id) as account:
        faults = [fault for fault in account.faults if fault.operation == operation]
        fault = next((fault for fault in faults if fault.call_number == 1), None)
        for waiting_fault in faults:
            waiting_fault.call_number = max(1, waiting_fault.call_number - 1)
        if fault:
            fault.count -= 1
        account.faults = [fault for fault in account.faults if fault.count > 0]
    if fault is None:
        return None
    is_whatsapp = account.platform == Platform.WHATSAPP
    if fault.kind == "rate_limit":
        raise SimulatedGraphError(130429 if is_whatsapp else 613, "Rate limit hit", status=429)
    if fault.kind == "server_error":
        raise SimulatedGraphError(131000 if is_whatsapp else 2, "Service temporarily unavailable", status=500)
    if fault.kind == "error":
        default_code = 131026 if is_whatsapp else 551
        raise SimulatedGraphError(fault.code or default_code, "Injected error", subcode=fault.subcode)
    return fault
