"""The access level of every route."""

from enum import IntEnum

from app.main import create_http_app


class Level(IntEnum):
    PUBLIC = 0
    # Meta's signature, and no bearer token.
    SIGNED = 1
    # Any signed-in user, with or without a workspace.
    USER = 2
    STAFF = 3
    ADMIN = 4
    OWNER = 5


OPERATION_NAMES_BY_LEVEL = {
    Level.PUBLIC: """
        check_liveness check_readiness
        log_in_with_code log_in_with_password log_out refresh_access_token request_login_code
        download_file download_sticker
        download_calendar_file get_form_asset show_form_confirmation show_public_form submit_public_form
        redirect_meta_login verify_meta_webhook
    """,
    Level.SIGNED: "receive_meta_webhook",
    Level.USER: """
        accept_invitation decline_invitation list_received_invitations
        create_workspace list_workspaces get_password_status set_password
    """,
    Level.STAFF: """
        add_push_token get_current_member get_current_workspace leave_workspace list_members update_current_member
        count_unread_notifications list_notifications list_session_alerts
        mark_all_notifications_read mark_notification_read
        get_conversation get_inbox_summary list_changes list_conversations update_conversation
        get_read_cursor mark_conversation_read mark_conversation_unread report_typing update_read_cursor
        cancel_scheduled_message create_internal_note delete_message list_messages retry_message send_message
        create_draft get_ai_voice
        create_canned_response delete_canned_response list_canned_responses update_canned_response
        list_connections list_templates send_template start_conversation
        list_unreached_attendees list_unreached_customers
        get_attachment list_file_rules list_stickers remove_sticker upload_attachment upload_sticker
        count_customers create_customer delete_customer get_customer list_customers update_customer
        get_roster list_member_sessions list_open_slots list_services list_staff_availability preview_series
        cancel_session create_session get_session list_sessions update_session
        book_free_time book_remaining_sessions cancel_booking create_booking move_booking
        update_attendance update_booking
        get_customer_booking_summary list_customer_bookings list_session_bookings
        add_waitlist_entry book_waitlist_entry remove_waitlist_entry
        list_team_channels list_team_messages mark_team_channel_read send_team_message
    """,
    Level.ADMIN: """
        update_workspace change_member_role remove_member list_invitations revoke_invitation send_invitation
        complete_meta_login connect_login_account create_connection disconnect_connection start_meta_login
        check_notice_templates get_notice_settings update_notice_settings update_ai_voice
        create_customer_import export_customers get_customer_import merge_customers start_customer_import
        create_form delete_form get_form list_form_submissions list_forms update_form
        create_service update_service create_team_channel update_team_channel
        copy_roster_day create_roster_block delete_roster_block update_roster_block
        create_availability_exception delete_availability_exception update_availability_exception
    """,
    Level.OWNER: "delete_workspace transfer_ownership",
}
LEVELS = {name: level for level, names in OPERATION_NAMES_BY_LEVEL.items() for name in names.split()}

OPENAPI_DOCUMENT = create_http_app().openapi()
OPERATIONS = {
    operation["operationId"]: {**operation, "method": method, "path": path}
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
