// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
  '/account/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Password Status */
    get: operations['get_password_status'];
    /** Set Password */
    put: operations['set_password'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/invitations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Received Invitations */
    get: operations['list_received_invitations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/invitations/{invitation_id}/acceptance': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Accept Invitation */
    post: operations['accept_invitation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/invitations/{invitation_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Decline Invitation */
    delete: operations['decline_invitation'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/attachments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Upload Attachment
     * @description Stores one file of at most 25 MB. Its id can be sent once, by the same member, within 7 days.
     */
    post: operations['upload_attachment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/attachments/{attachment_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Attachment
     * @description Returns the attachment with newly signed URLs.
     */
    get: operations['get_attachment'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/file-rules': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List File Rules
     * @description Lists the file types and sizes that each platform accepts.
     */
    get: operations['list_file_rules'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Log In With Password */
    post: operations['log_in_with_password'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code/request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Login Code */
    post: operations['request_login_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Log In With Code */
    post: operations['log_in_with_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Refresh Access Token */
    post: operations['refresh_access_token'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Log Out */
    post: operations['log_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff-availability': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Staff Availability
     * @description Lists every active member, with the reason why they cannot take a session from start to end.
     */
    get: operations['list_staff_availability'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/series-previews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Preview Series
     * @description Lists the dates of a weekly series with their conflicts, and stores nothing.
     */
    post: operations['preview_series'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/open-slots': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Open Slots */
    get: operations['list_open_slots'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/open-slots/bookings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Book Free Time */
    post: operations['book_free_time'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{session_id}/bookings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Session Bookings
     * @description Lists the active bookings in one page.
     */
    get: operations['list_session_bookings'];
    put?: never;
    /** Create Booking */
    post: operations['create_booking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{session_id}/series-bookings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Book Remaining Sessions
     * @description Books this session and the later ones of its series, skipping those that are full or already booked.
     */
    post: operations['book_remaining_sessions'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{booking_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Booking */
    patch: operations['update_booking'];
    trace?: never;
  };
  '/bookings/{booking_id}/attendance': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Attendance */
    put: operations['update_attendance'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{booking_id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel Booking */
    post: operations['cancel_booking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{booking_id}/move': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Move Booking */
    post: operations['move_booking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customers/{customer_id}/bookings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Customer Bookings
     * @description Lists upcoming bookings from the soonest, or ended and cancelled ones from the latest.
     */
    get: operations['list_customer_bookings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customers/{customer_id}/booking-summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Customer Booking Summary */
    get: operations['get_customer_booking_summary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/canned-responses': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Canned Responses
     * @description Lists every saved reply in one page, by title.
     */
    get: operations['list_canned_responses'];
    put?: never;
    /** Create Canned Response */
    post: operations['create_canned_response'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/canned-responses/{response_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Canned Response */
    put: operations['update_canned_response'];
    post?: never;
    /** Delete Canned Response */
    delete: operations['delete_canned_response'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Connections */
    get: operations['list_connections'];
    put?: never;
    /** Create Connection */
    post: operations['create_connection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections/{connection_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Disconnect Connection */
    delete: operations['disconnect_connection'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Conversations
     * @description Lists conversations by their last message, newest first. q searches names, phones and message text.
     */
    get: operations['list_conversations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Inbox Summary */
    get: operations['get_inbox_summary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Conversation */
    get: operations['get_conversation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Conversation */
    patch: operations['update_conversation'];
    trace?: never;
  };
  '/conversations/{conversation_id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Conversation Read */
    post: operations['mark_conversation_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/unread': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Conversation Unread */
    post: operations['mark_conversation_unread'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/read-cursor': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Read Cursor */
    get: operations['get_read_cursor'];
    /** Update Read Cursor */
    put: operations['update_read_cursor'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/typing': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Report Typing
     * @description Publishes conversation:typing to the team. Nothing is stored or sent to the customer.
     */
    post: operations['report_typing'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customer-imports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create Customer Import
     * @description Previews a UTF-8 CSV file. No customer is created until the import is started.
     */
    post: operations['create_customer_import'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customer-imports/{import_id}/start': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Start Customer Import */
    post: operations['start_customer_import'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customer-imports/{import_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Customer Import */
    get: operations['get_customer_import'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customer-exports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Export Customers */
    post: operations['export_customers'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Customers
     * @description Lists customers by name. q matches names, tags, handles and parts of phones; phone matches a whole number.
     */
    get: operations['list_customers'];
    put?: never;
    /** Create Customer */
    post: operations['create_customer'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customers/count': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count Customers */
    get: operations['count_customers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customers/{customer_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Customer */
    get: operations['get_customer'];
    put?: never;
    post?: never;
    /**
     * Delete Customer
     * @description Erases the customer's details and cancels their future bookings. Their messages stay.
     */
    delete: operations['delete_customer'];
    options?: never;
    head?: never;
    /** Update Customer */
    patch: operations['update_customer'];
    trace?: never;
  };
  '/customers/{customer_id}/merge': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Merge Customers
     * @description Moves the duplicate's details and history to this customer, and deletes the duplicate.
     */
    post: operations['merge_customers'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/draft': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Draft */
    post: operations['create_draft'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ai-voice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Ai Voice */
    get: operations['get_ai_voice'];
    /** Update Ai Voice */
    put: operations['update_ai_voice'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/files/{attachment_id}/{variant}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download File */
    get: operations['download_file'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sticker-files/{key}.gif': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download Sticker */
    get: operations['download_sticker'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/forms': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Forms
     * @description Lists every form in one page: the active ones first, each group from the newest.
     */
    get: operations['list_forms'];
    put?: never;
    /** Create Form */
    post: operations['create_form'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/forms/{form_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Form */
    get: operations['get_form'];
    /** Update Form */
    put: operations['update_form'];
    post?: never;
    /** Delete Form */
    delete: operations['delete_form'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/forms/{form_id}/submissions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Form Submissions */
    get: operations['list_form_submissions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check Liveness
     * @description Succeeds while the process serves requests.
     */
    get: operations['check_liveness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health/ready': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check Readiness
     * @description Succeeds while PostgreSQL and Redis respond; otherwise the 503 response names which does not.
     */
    get: operations['check_readiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invitations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Invitations */
    get: operations['list_invitations'];
    put?: never;
    /**
     * Send Invitation
     * @description Repeating it for the same email resends the invitation, with the new role and a new expiry.
     */
    post: operations['send_invitation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invitations/{invitation_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revoke Invitation */
    delete: operations['revoke_invitation'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Members
     * @description Lists the whole team in one page, including removed members, whose names appear in history.
     */
    get: operations['list_members'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/{member_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove Member */
    delete: operations['remove_member'];
    options?: never;
    head?: never;
    /** Change Member Role */
    patch: operations['change_member_role'];
    trace?: never;
  };
  '/members/{member_id}/ownership': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Transfer Ownership
     * @description Makes the member the owner, and the current owner an admin.
     */
    post: operations['transfer_ownership'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Messages */
    get: operations['list_messages'];
    put?: never;
    /** Send Message */
    post: operations['send_message'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/messages/{message_id}/retry': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Retry Message */
    post: operations['retry_message'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/messages/{message_id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel Scheduled Message */
    post: operations['cancel_scheduled_message'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/messages/{message_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Delete Message
     * @description Deletes a note, or a failed message of which no part was delivered. Only its author or an admin can.
     */
    delete: operations['delete_message'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/notes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Internal Note */
    post: operations['create_internal_note'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meta-logins': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Start Meta Login */
    post: operations['start_meta_login'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meta-logins/callback': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Redirect Meta Login */
    get: operations['redirect_meta_login'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meta-logins/results': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Complete Meta Login */
    post: operations['complete_meta_login'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meta-logins/{login_id}/connections': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Connect Login Account */
    post: operations['connect_login_account'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notice-settings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Notice Settings */
    get: operations['get_notice_settings'];
    /** Update Notice Settings */
    put: operations['update_notice_settings'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notice-settings/template-checks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Check Notice Templates */
    post: operations['check_notice_templates'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/unreached-customers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Unreached Customers */
    get: operations['list_unreached_customers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{session_id}/unreached-customers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Unreached Attendees */
    get: operations['list_unreached_attendees'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Notifications */
    get: operations['list_notifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/unread-count': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count Unread Notifications */
    get: operations['count_unread_notifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark All Notifications Read */
    post: operations['mark_all_notifications_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{notification_id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Notification Read */
    post: operations['mark_notification_read'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/session-alerts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Session Alerts
     * @description Lists the member's next alerts, which the app schedules as local notifications.
     */
    get: operations['list_session_alerts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Current Member */
    get: operations['get_current_member'];
    put?: never;
    post?: never;
    /** Leave Workspace */
    delete: operations['leave_workspace'];
    options?: never;
    head?: never;
    /** Update Current Member */
    patch: operations['update_current_member'];
    trace?: never;
  };
  '/me/push-tokens': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Push Token */
    post: operations['add_push_token'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/f/assets/{file_name}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Form Asset */
    get: operations['get_form_asset'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/f/{slug}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Show Public Form */
    get: operations['show_public_form'];
    put?: never;
    /**
     * Submit Public Form
     * @description Redirects to the confirmation, or renders the form again with the posted values and what to correct.
     */
    post: operations['submit_public_form'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/f/{slug}/confirmations/{submission_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Show Form Confirmation */
    get: operations['show_form_confirmation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/f/{slug}/confirmations/{submission_id}/booking.ics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download Calendar File */
    get: operations['download_calendar_file'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/{member_id}/roster': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Roster */
    get: operations['get_roster'];
    put?: never;
    /** Create Roster Block */
    post: operations['create_roster_block'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/{member_id}/roster/copy': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Copy Roster Day */
    post: operations['copy_roster_day'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/roster-blocks/{block_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Roster Block */
    put: operations['update_roster_block'];
    post?: never;
    /** Delete Roster Block */
    delete: operations['delete_roster_block'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/{member_id}/availability-exceptions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Availability Exception */
    post: operations['create_availability_exception'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/availability-exceptions/{exception_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Availability Exception */
    put: operations['update_availability_exception'];
    post?: never;
    /** Delete Availability Exception */
    delete: operations['delete_availability_exception'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/services': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Services
     * @description Lists every service in one page, including retired ones.
     */
    get: operations['list_services'];
    put?: never;
    /** Create Service */
    post: operations['create_service'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/services/{service_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Service */
    patch: operations['update_service'];
    trace?: never;
  };
  '/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Sessions
     * @description Lists the sessions that overlap a range of at most 62 days, in start order.
     */
    get: operations['list_sessions'];
    put?: never;
    /**
     * Create Session
     * @description Creates a session, or a weekly series whose first session it returns.
     */
    post: operations['create_session'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{session_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Session */
    get: operations['get_session'];
    /**
     * Update Session
     * @description With scope "following", later sessions get the fields that changed. bookingChanges applies to this one only.
     *
     *     repeat adds later dates to a scheduled session that has no following sessions.
     */
    put: operations['update_session'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{session_id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel Session */
    post: operations['cancel_session'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/{member_id}/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Member Sessions
     * @description Lists the member's scheduled sessions that have not started.
     */
    get: operations['list_member_sessions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stickers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Stickers */
    get: operations['list_stickers'];
    put?: never;
    /**
     * Upload Sticker
     * @description Converts a GIF or another image of at most 8 MB to a sticker of the workspace.
     */
    post: operations['upload_sticker'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stickers/{sticker_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Remove Sticker
     * @description Removes the sticker from the list. Messages that contain it still show it.
     */
    delete: operations['remove_sticker'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Changes
     * @description since is the timestamp of the previous response, never the client's clock.
     */
    get: operations['list_changes'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/team-channels': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Team Channels
     * @description Lists every channel by name in one page, including archived ones.
     */
    get: operations['list_team_channels'];
    put?: never;
    /** Create Team Channel */
    post: operations['create_team_channel'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/team-channels/{channel_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /**
     * Update Team Channel
     * @description Renames, archives or restores a channel.
     */
    patch: operations['update_team_channel'];
    trace?: never;
  };
  '/team-channels/{channel_id}/read-cursor': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Mark Team Channel Read */
    put: operations['mark_team_channel_read'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/team-channels/{channel_id}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Team Messages
     * @description Lists messages newest first.
     */
    get: operations['list_team_messages'];
    put?: never;
    /** Send Team Message */
    post: operations['send_team_message'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections/{connection_id}/templates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Templates */
    get: operations['list_templates'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/template-messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send Template */
    post: operations['send_template'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/customers/{customer_id}/template-messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Start Conversation */
    post: operations['start_conversation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{session_id}/waitlist': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Waitlist Entry */
    post: operations['add_waitlist_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/waitlist-entries/{entry_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove Waitlist Entry */
    delete: operations['remove_waitlist_entry'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/waitlist-entries/{entry_id}/book': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Book Waitlist Entry */
    post: operations['book_waitlist_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/webhooks/meta': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Verify Meta Webhook
     * @description The handshake that Meta makes when the operator saves the webhook address.
     */
    get: operations['verify_meta_webhook'];
    put?: never;
    /**
     * Receive Meta Webhook
     * @description Responds once the events are stored. A worker applies them.
     */
    post: operations['receive_meta_webhook'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/workspaces': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Workspaces */
    get: operations['list_workspaces'];
    put?: never;
    /** Create Workspace */
    post: operations['create_workspace'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/workspaces/current': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Current Workspace */
    get: operations['get_current_workspace'];
    /** Update Workspace */
    put: operations['update_workspace'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/workspaces/current/deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Delete Workspace
     * @description Ends access and webhooks at once. A periodic task erases the data.
     */
    post: operations['delete_workspace'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** AccessTokenRead */
    AccessTokenRead: {
      /** Token */
      token: string;
    };
    /** AccountOption */
    AccountOption: {
      /** Externalaccountid */
      externalAccountId: string;
      /** Name */
      name: string;
      /** Handle */
      handle: string | null;
    };
    /** AccountOptionsRead */
    AccountOptionsRead: {
      /**
       * Loginid
       * Format: uuid
       */
      loginId: string;
      /** Accounts */
      accounts: components['schemas']['AccountOption'][];
    };
    /** AccountSelection */
    AccountSelection: {
      /** Externalaccountid */
      externalAccountId: string;
    };
    /** AiVoiceRead */
    AiVoiceRead: {
      /** Tone */
      tone: string;
      /** Samplephrases */
      samplePhrases: string;
      /** Version */
      version: number;
      /**
       * Isdraftconfigured
       * @description Whether the operator has set up a draft provider.
       */
      isDraftConfigured: boolean;
    };
    /**
     * AiVoiceUpdate
     * @description tone and sample_phrases share one length limit.
     */
    AiVoiceUpdate: {
      /**
       * Version
       * @description The version that was read. Omit it to overwrite.
       */
      version?: number | null;
      /** Tone */
      tone: string;
      /**
       * Samplephrases
       * @default
       */
      samplePhrases: string;
    };
    /** Answer */
    Answer: {
      /** Label */
      label: string;
      /** Value */
      value: string;
    };
    /**
     * AttachmentKind
     * @enum {string}
     */
    AttachmentKind: 'image' | 'video' | 'audio' | 'document' | 'sticker';
    /**
     * AttachmentRead
     * @description The URLs are signed and expire. They are null until an inbound file has been downloaded.
     */
    AttachmentRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['AttachmentKind'];
      status: components['schemas']['AttachmentStatus'];
      /** Name */
      name: string;
      /** Mime */
      mime: string;
      /** Sizebytes */
      sizeBytes: number;
      /** Url */
      url: string | null;
      /** Thumbnailurl */
      thumbnailUrl: string | null;
      /** Playbackurl */
      playbackUrl: string | null;
      /** Width */
      width: number | null;
      /** Height */
      height: number | null;
      /** Durationms */
      durationMs: number | null;
    };
    /**
     * AttachmentStatus
     * @enum {string}
     */
    AttachmentStatus: 'pending' | 'ready' | 'failed';
    /**
     * AttendanceStatus
     * @enum {string}
     */
    AttendanceStatus: 'checkedIn' | 'noShow';
    /** AttendanceUpdate */
    AttendanceUpdate: {
      attendance: components['schemas']['AttendanceStatus'] | null;
    };
    /**
     * AvailabilityExceptionKind
     * @enum {string}
     */
    AvailabilityExceptionKind: 'timeOff' | 'extra';
    /** AvailabilityExceptionRead */
    AvailabilityExceptionRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['AvailabilityExceptionKind'];
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Note */
      note: string;
    };
    /** AvailabilityExceptionWrite */
    AvailabilityExceptionWrite: {
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      kind: components['schemas']['AvailabilityExceptionKind'];
      /**
       * Note
       * @default
       */
      note: string;
    };
    /** Body_create_customer_import */
    Body_create_customer_import: {
      /**
       * File
       * Format: binary
       */
      file: string;
    };
    /**
     * BookingChanges
     * @description A booking that is not named here is unchanged.
     */
    BookingChanges: {
      /**
       * Add
       * @default []
       */
      add: components['schemas']['BookingCreate'][];
      /**
       * Update
       * @default []
       */
      update: components['schemas']['GuestCountChange'][];
      /**
       * Cancel
       * @default []
       */
      cancel: string[];
    };
    /** BookingCreate */
    BookingCreate: {
      /**
       * Customerid
       * Format: uuid
       */
      customerId: string;
      /**
       * Guestcount
       * @default 0
       */
      guestCount: number;
      /** Conversationid */
      conversationId?: string | null;
    };
    /** BookingMove */
    BookingMove: {
      /**
       * Sessionid
       * Format: uuid
       */
      sessionId: string;
    };
    /**
     * BookingPeriod
     * @enum {string}
     */
    BookingPeriod: 'upcoming' | 'past';
    /** BookingRead */
    BookingRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Sessionid
       * Format: uuid
       */
      sessionId: string;
      /**
       * Customerid
       * Format: uuid
       */
      customerId: string;
      /**
       * Customername
       * @description Null for a deleted customer.
       */
      customerName: string | null;
      /** Guestcount */
      guestCount: number;
      source: components['schemas']['BookingSource'];
      /** Conversationid */
      conversationId: string | null;
      /** @description The platform of conversationId. */
      platform: components['schemas']['Platform'] | null;
      /**
       * Contactconversationid
       * @description conversationId, or the customer's latest conversation.
       */
      contactConversationId: string | null;
      status: components['schemas']['BookingStatus'];
      /** Bookedbyid */
      bookedById: string | null;
      attendance: components['schemas']['AttendanceStatus'] | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * BookingSource
     * @enum {string}
     */
    BookingSource: 'staff' | 'form' | 'conversation';
    /**
     * BookingStatus
     * @enum {string}
     */
    BookingStatus: 'booked' | 'cancelled';
    /** BookingUpdate */
    BookingUpdate: {
      /** Guestcount */
      guestCount: number;
    };
    /** Cancellation */
    Cancellation: {
      /** @default this */
      scope: components['schemas']['SeriesScope'];
    };
    /** CannedResponseRead */
    CannedResponseRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /** Body */
      body: string;
      /** Version */
      version: number;
    };
    /** CannedResponseUpdate */
    CannedResponseUpdate: {
      /**
       * Version
       * @description The version that was read. Omit it to overwrite.
       */
      version?: number | null;
      /** Title */
      title: string;
      /** Body */
      body: string;
    };
    /** CannedResponseWrite */
    CannedResponseWrite: {
      /** Title */
      title: string;
      /** Body */
      body: string;
    };
    /** ChannelMessageEvent */
    ChannelMessageEvent: {
      message: components['schemas']['TeamMessageRead'];
    };
    /**
     * ChannelReadEvent
     * @description Tells a member's devices that the member's read position has advanced.
     */
    ChannelReadEvent: {
      /**
       * Channelid
       * Format: uuid
       */
      channelId: string;
      /** Lastreadsequence */
      lastReadSequence: number;
    };
    /** CodeLogin */
    CodeLogin: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Code */
      code: string;
    };
    /**
     * ConflictKind
     * @enum {string}
     */
    ConflictKind: 'notRostered' | 'rosteringOnly' | 'timeOff' | 'staffOverlap' | 'roomOverlap';
    /** ConnectionCreate */
    ConnectionCreate: {
      platform: components['schemas']['Platform'];
      /** Externalaccountid */
      externalAccountId: string;
      /** Businessaccountid */
      businessAccountId?: string | null;
      /** Accesstoken */
      accessToken: string;
    };
    /** ConnectionRead */
    ConnectionRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      platform: components['schemas']['Platform'];
      /** Externalaccountid */
      externalAccountId: string;
      /** Businessaccountid */
      businessAccountId: string | null;
      /** Name */
      name: string;
      /** Handle */
      handle: string | null;
      status: components['schemas']['ConnectionStatus'];
      errorReason: components['schemas']['ErrorReason'] | null;
      /** Accessendsat */
      accessEndsAt: string | null;
    };
    /**
     * ConnectionStatus
     * @enum {string}
     */
    ConnectionStatus: 'connected' | 'error' | 'disconnected';
    /** ContactCardDetails */
    ContactCardDetails: {
      /** Name */
      name: string;
      /** Phones */
      phones: string[];
    };
    /** ConversationListItem */
    ConversationListItem: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Connectionid
       * Format: uuid
       */
      connectionId: string;
      platform: components['schemas']['Platform'];
      /** Externalthreadid */
      externalThreadId: string;
      /** Displayname */
      displayName: string;
      /**
       * Customername
       * @description The linked customer's name, or else the platform profile's name.
       */
      customerName: string | null;
      /** Customerid */
      customerId: string | null;
      /** Contactphone */
      contactPhone: string | null;
      /** Contactusername */
      contactUsername: string | null;
      status: components['schemas']['ConversationStatus'];
      /** Assigneeid */
      assigneeId: string | null;
      lastMessage: components['schemas']['MessagePreview'] | null;
      /**
       * Lastmessageat
       * Format: date-time
       */
      lastMessageAt: string;
      /** Lastinboundat */
      lastInboundAt: string | null;
      /** Replywindowendsat */
      replyWindowEndsAt: string | null;
      /** Humanagentwindowendsat */
      humanAgentWindowEndsAt: string | null;
      /** Needsreply */
      needsReply: boolean;
      /** Unreadcount */
      unreadCount: number;
      /** Revision */
      revision: number;
      matchedMessage: components['schemas']['MessageMatch'] | null;
    };
    /** ConversationRead */
    ConversationRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Connectionid
       * Format: uuid
       */
      connectionId: string;
      platform: components['schemas']['Platform'];
      /** Externalthreadid */
      externalThreadId: string;
      /** Displayname */
      displayName: string;
      /**
       * Customername
       * @description The linked customer's name, or else the platform profile's name.
       */
      customerName: string | null;
      /** Customerid */
      customerId: string | null;
      /** Contactphone */
      contactPhone: string | null;
      /** Contactusername */
      contactUsername: string | null;
      status: components['schemas']['ConversationStatus'];
      /** Assigneeid */
      assigneeId: string | null;
      lastMessage: components['schemas']['MessagePreview'] | null;
      /**
       * Lastmessageat
       * Format: date-time
       */
      lastMessageAt: string;
      /** Lastinboundat */
      lastInboundAt: string | null;
      /** Replywindowendsat */
      replyWindowEndsAt: string | null;
      /** Humanagentwindowendsat */
      humanAgentWindowEndsAt: string | null;
      /** Needsreply */
      needsReply: boolean;
      /** Unreadcount */
      unreadCount: number;
      /** Revision */
      revision: number;
    };
    /** ConversationReadMark */
    ConversationReadMark: {
      /**
       * Lastreadmessageid
       * Format: uuid
       */
      lastReadMessageId: string;
    };
    /**
     * ConversationStatus
     * @enum {string}
     */
    ConversationStatus: 'open' | 'archived';
    /** ConversationTypingEvent */
    ConversationTypingEvent: {
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
    };
    /**
     * ConversationUpdate
     * @description An omitted field keeps its value. A null assignee_id unassigns, and a null customer_id unlinks.
     */
    ConversationUpdate: {
      status?: components['schemas']['ConversationStatus'] | null;
      /** Assigneeid */
      assigneeId?: string | null;
      /** Customerid */
      customerId?: string | null;
    };
    /** ConversationUpdateEvent */
    ConversationUpdateEvent: {
      conversation: components['schemas']['ConversationRead'];
    };
    /** CurrentMemberRead */
    CurrentMemberRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      role: components['schemas']['Role'];
      theme: components['schemas']['Theme'];
      /** Calendarspan */
      calendarSpan: number;
      /** Calendaranchor */
      calendarAnchor: string | null;
      /** Mutednotificationkinds */
      mutedNotificationKinds: components['schemas']['NotificationKind'][];
      /** Iswaitingemailenabled */
      isWaitingEmailEnabled: boolean;
    };
    /**
     * CurrentMemberUpdate
     * @description An omitted or null field keeps its value, except that a null calendarAnchor means the current date.
     */
    CurrentMemberUpdate: {
      /** Name */
      name?: string | null;
      theme?: components['schemas']['Theme'] | null;
      /** Calendarspan */
      calendarSpan?: number | null;
      /** Calendaranchor */
      calendarAnchor?: string | null;
      /** Mutednotificationkinds */
      mutedNotificationKinds?: components['schemas']['NotificationKind'][] | null;
      /** Iswaitingemailenabled */
      isWaitingEmailEnabled?: boolean | null;
    };
    /** CustomerBookingRead */
    CustomerBookingRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Guestcount */
      guestCount: number;
      status: components['schemas']['BookingStatus'];
      attendance: components['schemas']['AttendanceStatus'] | null;
      session: components['schemas']['SessionRead'];
    };
    /** CustomerBookingSummary */
    CustomerBookingSummary: {
      nextBooking: components['schemas']['CustomerBookingRead'] | null;
      /** Upcomingcount */
      upcomingCount: number;
      /** Pastcount */
      pastCount: number;
      /** Noshowcount */
      noShowCount: number;
    };
    /** CustomerCount */
    CustomerCount: {
      /** Count */
      count: number;
    };
    /** CustomerCreate */
    CustomerCreate: {
      /** Name */
      name: string;
      /**
       * Phones
       * @default []
       */
      phones: string[];
      /**
       * Handles
       * @default []
       */
      handles: components['schemas']['Handle'][];
      /**
       * Notes
       * @default
       */
      notes: string;
      /**
       * Tags
       * @default []
       */
      tags: string[];
      /**
       * Isoptedout
       * @default false
       */
      isOptedOut: boolean;
      /**
       * Conversationid
       * @description A conversation to link to the new customer.
       */
      conversationId?: string | null;
    };
    /** CustomerImportPreview */
    CustomerImportPreview: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['ImportStatus'];
      /** Newrowcount */
      newRowCount: number;
      /** Processedrowcount */
      processedRowCount: number;
      /** Createdcustomercount */
      createdCustomerCount: number;
      /** Duplicaterowcount */
      duplicateRowCount: number;
      /** Invalidrowcount */
      invalidRowCount: number;
      /**
       * Rowerrors
       * @description The first errors; invalidRowCount counts all of them.
       */
      rowErrors: components['schemas']['RowError'][];
      /** Samplerows */
      sampleRows: components['schemas']['SampleRow'][];
      /** Ignoredcolumns */
      ignoredColumns: string[];
    };
    /** CustomerImportRead */
    CustomerImportRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      status: components['schemas']['ImportStatus'];
      /** Newrowcount */
      newRowCount: number;
      /** Processedrowcount */
      processedRowCount: number;
      /** Createdcustomercount */
      createdCustomerCount: number;
    };
    /** CustomerMerge */
    CustomerMerge: {
      /**
       * Duplicateid
       * Format: uuid
       */
      duplicateId: string;
    };
    /** CustomerRead */
    CustomerRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Phones */
      phones: string[];
      /** Tags */
      tags: string[];
      /** Handles */
      handles: components['schemas']['Handle'][];
      /** Notes */
      notes: string;
      /** Isoptedout */
      isOptedOut: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Version */
      version: number;
      /** Displayphones */
      readonly displayPhones: string[];
    };
    /** CustomerSummary */
    CustomerSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Phones */
      phones: string[];
      /** Tags */
      tags: string[];
      /** Displayphones */
      readonly displayPhones: string[];
    };
    /**
     * CustomerUpdate
     * @description An omitted or null field keeps its value.
     */
    CustomerUpdate: {
      /**
       * Version
       * @description The version that was read. Omit it to overwrite.
       */
      version?: number | null;
      /** Name */
      name?: string | null;
      /** Phones */
      phones?: string[] | null;
      /** Handles */
      handles?: components['schemas']['Handle'][] | null;
      /** Notes */
      notes?: string | null;
      /** Tags */
      tags?: string[] | null;
      /** Isoptedout */
      isOptedOut?: boolean | null;
    };
    /**
     * Direction
     * @enum {string}
     */
    Direction: 'in' | 'out' | 'internal';
    /** DraftRead */
    DraftRead: {
      /** Draft */
      draft: string;
    };
    /** ErrorRead */
    ErrorRead: {
      /** Code */
      code: string;
      /** Message */
      message: string;
      /** Fielderrors */
      fieldErrors: {
        [key: string]: string;
      } | null;
      /** Details */
      details: {
        [key: string]: unknown;
      } | null;
    };
    /**
     * ErrorReason
     * @description Why a connection has the error status. The app maps each to the user's words.
     * @enum {string}
     */
    ErrorReason: 'token_rejected' | 'access_removed' | 'account_disabled' | 'account_deleted' | 'number_offboarded';
    /**
     * FailureCode
     * @description The values of Message.failure_code. The app maps each to the user's words.
     * @enum {string}
     */
    FailureCode:
      | 'reply_window_closed'
      | 'channel_disconnected'
      | 'account_restricted'
      | 'recipient_unavailable'
      | 'controlled_by_other_app'
      | 'media_rejected'
      | 'template_rejected'
      | 'content_rejected'
      | 'rate_limited'
      | 'platform_unavailable'
      | 'unconfirmed'
      | 'partly_sent';
    /**
     * FieldType
     * @enum {string}
     */
    FieldType: 'text' | 'phone' | 'choice' | 'sessionPicker';
    /**
     * FileRule
     * @description Files of one kind that a platform accepts. mime_types is null when it accepts every type.
     */
    FileRule: {
      kind: components['schemas']['AttachmentKind'];
      /** Mimetypes */
      mimeTypes: string[] | null;
      /**
       * Maxsizebytes
       * @default 26214400
       */
      maxSizeBytes: number;
    };
    /**
     * FileVariant
     * @enum {string}
     */
    FileVariant: 'original' | 'thumbnail' | 'playback';
    /** FirstMessageCreate */
    FirstMessageCreate: {
      /**
       * Clientmessageid
       * Format: uuid
       */
      clientMessageId: string;
      /** Name */
      name: string;
      /** Language */
      language: string;
      /** Values */
      values?: components['schemas']['TemplateValue'][];
      /**
       * Connectionid
       * Format: uuid
       */
      connectionId: string;
      /** Phone */
      phone: string;
    };
    /** FormDefinition */
    FormDefinition: {
      /** Title */
      title: string;
      /**
       * Description
       * @default
       */
      description: string;
      /**
       * Fields
       * @default []
       */
      fields: components['schemas']['FormField-Input'][];
      /**
       * Active
       * @default true
       */
      active: boolean;
    };
    /** FormField */
    'FormField-Input': {
      /** Key */
      key: string;
      /** Label */
      label: string;
      type: components['schemas']['FieldType'];
      /**
       * Required
       * @default false
       */
      required: boolean;
      /**
       * Options
       * @default []
       */
      options: string[];
      /**
       * Allowguests
       * @default false
       */
      allowGuests: boolean;
      /**
       * Maxguests
       * @default 0
       */
      maxGuests: number;
      /**
       * Serviceids
       * @description The services that a picker offers.
       * @default []
       */
      serviceIds: string[];
    };
    /** FormField */
    'FormField-Output': {
      /** Key */
      key: string;
      /** Label */
      label: string;
      type: components['schemas']['FieldType'];
      /**
       * Required
       * @default false
       */
      required: boolean;
      /**
       * Options
       * @default []
       */
      options: string[];
      /**
       * Allowguests
       * @default false
       */
      allowGuests: boolean;
      /**
       * Maxguests
       * @default 0
       */
      maxGuests: number;
      /**
       * Serviceids
       * @description The services that a picker offers.
       * @default []
       */
      serviceIds: string[];
    };
    /** FormRead */
    FormRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /** Description */
      description: string;
      /** Fields */
      fields: components['schemas']['FormField-Output'][];
      /** Active */
      active: boolean;
      /** Publicslug */
      publicSlug: string;
      /** Publicurl */
      publicUrl: string;
      /** Submissioncount */
      submissionCount: number;
      /** Version */
      version: number;
    };
    /** FormSubmissionRead */
    FormSubmissionRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Customerid
       * Format: uuid
       */
      customerId: string;
      /** Name */
      name: string;
      /**
       * Phone
       * @description Formatted for display.
       */
      phone: string;
      /** Hasconsented */
      hasConsented: boolean;
      /** Answers */
      answers: components['schemas']['Answer'][];
      /** Sessionid */
      sessionId: string | null;
      /** Guestcount */
      guestCount: number;
      /** Wasalreadybooked */
      wasAlreadyBooked: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** FormUpdate */
    FormUpdate: {
      /**
       * Version
       * @description The version that was read. Omit it to overwrite.
       */
      version?: number | null;
      /** Title */
      title: string;
      /**
       * Description
       * @default
       */
      description: string;
      /**
       * Fields
       * @default []
       */
      fields: components['schemas']['FormField-Input'][];
      /**
       * Active
       * @default true
       */
      active: boolean;
    };
    /** FreeTimeBooking */
    FreeTimeBooking: {
      /**
       * Customerid
       * Format: uuid
       */
      customerId: string;
      /**
       * Guestcount
       * @default 0
       */
      guestCount: number;
      /** Conversationid */
      conversationId?: string | null;
      /**
       * Serviceid
       * Format: uuid
       */
      serviceId: string;
      /**
       * Staffid
       * Format: uuid
       */
      staffId: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * Clientsessionid
       * @description Repeating it returns the first result.
       */
      clientSessionId?: string | null;
    };
    /** GuestCountChange */
    GuestCountChange: {
      /** Guestcount */
      guestCount: number;
      /**
       * Bookingid
       * Format: uuid
       */
      bookingId: string;
    };
    /** Handle */
    Handle: {
      platform: components['schemas']['Platform'];
      /**
       * Externalid
       * @description A username or the platform's id of the sender.
       */
      externalId: string;
    };
    /**
     * ImportStatus
     * @enum {string}
     */
    ImportStatus: 'preview' | 'running' | 'completed';
    /**
     * InboxSummary
     * @description The counts are of open conversations.
     */
    InboxSummary: {
      /** Unreadcount */
      unreadCount: number;
      /** Needsreplycount */
      needsReplyCount: number;
      /** Hasconversations */
      hasConversations: boolean;
      /** Hasconnection */
      hasConnection: boolean;
    };
    /** InternalNoteCreate */
    InternalNoteCreate: {
      /**
       * Clientmessageid
       * Format: uuid
       */
      clientMessageId?: string;
      /** Body */
      body: string;
      /**
       * Mentions
       * @default []
       */
      mentions: string[];
    };
    /** InvitationAcceptance */
    InvitationAcceptance: {
      /** Name */
      name: string;
    };
    /** InvitationCreate */
    InvitationCreate: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /**
       * Role
       * @enum {string}
       */
      role: 'admin' | 'staff';
    };
    /** InvitationRead */
    InvitationRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Email */
      email: string;
      role: components['schemas']['Role'];
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
    };
    /** LinkDetails */
    LinkDetails: {
      /** Title */
      title: string | null;
      /** Url */
      url: string | null;
    };
    /**
     * LinkParameterRead
     * @description A button whose URL is url_prefix followed by the value of key.
     */
    LinkParameterRead: {
      /** Key */
      key: string;
      /** Label */
      label: string;
      /** Urlprefix */
      urlPrefix: string;
    };
    /** LocationDetails */
    LocationDetails: {
      /** Latitude */
      latitude: number;
      /** Longitude */
      longitude: number;
      /** Name */
      name: string | null;
      /** Address */
      address: string | null;
    };
    /** LoginCodeRequest */
    LoginCodeRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
    };
    /** LoginRead */
    LoginRead: {
      /** Token */
      token: string;
      /** Refreshtoken */
      refreshToken: string;
      user: components['schemas']['UserRead'];
      /** Workspaces */
      workspaces: components['schemas']['WorkspaceSummary'][];
    };
    /** MemberRead */
    MemberRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Email */
      email: string;
      role: components['schemas']['Role'];
      /** Removedat */
      removedAt: string | null;
    };
    /** MemberUpdate */
    MemberUpdate: {
      /**
       * Role
       * @enum {string}
       */
      role: 'admin' | 'staff';
    };
    /**
     * MessageCreate
     * @description Repeating a client_message_id returns the message that it created.
     */
    MessageCreate: {
      /**
       * Clientmessageid
       * Format: uuid
       */
      clientMessageId?: string;
      /**
       * Body
       * @default
       */
      body: string;
      /** Attachmentids */
      attachmentIds?: string[];
      /** Gifurl */
      gifUrl?: string | null;
      /** Replytomessageid */
      replyToMessageId?: string | null;
      /** Scheduledat */
      scheduledAt?: string | null;
    };
    /**
     * MessageDetails
     * @description The structured content of a message, beyond its body and attachments.
     */
    MessageDetails: {
      location: components['schemas']['LocationDetails'] | null;
      /** Contactcards */
      contactCards: components['schemas']['ContactCardDetails'][] | null;
      link: components['schemas']['LinkDetails'] | null;
      referral: components['schemas']['LinkDetails'] | null;
      /** Sessionid */
      sessionId: string | null;
      /** Mentions */
      mentions: string[] | null;
    };
    /**
     * MessageKind
     * @enum {string}
     */
    MessageKind:
      | 'standard'
      | 'template'
      | 'location'
      | 'contactCard'
      | 'storyMention'
      | 'storyReply'
      | 'unsupported'
      | 'internalNote'
      | 'bookingEvent'
      | 'optOutEvent';
    /**
     * MessageMatch
     * @description The newest message that matches a search, with the part of its body around the match.
     */
    MessageMatch: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Excerpt */
      excerpt: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** MessageNewEvent */
    MessageNewEvent: {
      message: components['schemas']['MessageRead'];
    };
    /**
     * MessagePage
     * @description Newest first. next_cursor continues with older messages, and newer_cursor is passed as the after parameter.
     */
    MessagePage: {
      /** Items */
      items: components['schemas']['MessageRead'][];
      /** Nextcursor */
      nextCursor: string | null;
      /** Newercursor */
      newerCursor: string | null;
    };
    /**
     * MessagePreview
     * @description A message as a conversation row or a quote shows it. body is truncated.
     */
    MessagePreview: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      direction: components['schemas']['Direction'];
      kind: components['schemas']['MessageKind'];
      status: components['schemas']['MessageStatus'];
      /** Body */
      body: string;
      attachmentKind: components['schemas']['AttachmentKind'] | null;
      /** Attachmentname */
      attachmentName: string | null;
      /** Attachmentdurationms */
      attachmentDurationMs: number | null;
      /** Isdeleted */
      isDeleted: boolean;
    };
    /** MessageRead */
    MessageRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /** Sequence */
      sequence: number;
      direction: components['schemas']['Direction'];
      kind: components['schemas']['MessageKind'];
      /** Sendermemberid */
      senderMemberId: string | null;
      /** Body */
      body: string;
      /** Attachments */
      attachments: components['schemas']['AttachmentRead'][];
      /** Gifurl */
      gifUrl: string | null;
      details: components['schemas']['MessageDetails'] | null;
      status: components['schemas']['MessageStatus'];
      failureCode: components['schemas']['FailureCode'] | null;
      /** Isundelivered */
      isUndelivered: boolean;
      /** Clientmessageid */
      clientMessageId: string | null;
      replyTo: components['schemas']['MessagePreview'] | null;
      /** Reaction */
      reaction: string | null;
      /** Scheduledat */
      scheduledAt: string | null;
      /** Editedat */
      editedAt: string | null;
      /** Deletedat */
      deletedAt: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Revision */
      revision: number;
    };
    /**
     * MessageStatus
     * @enum {string}
     */
    MessageStatus: 'queued' | 'sent' | 'delivered' | 'read' | 'failed';
    /**
     * MessageStatusEvent
     * @description Any change to an existing message: its status, reaction, text or attachments.
     */
    MessageStatusEvent: {
      message: components['schemas']['MessageRead'];
    };
    /** MetaLoginCreate */
    MetaLoginCreate: {
      platform: components['schemas']['Platform'];
    };
    /** MetaLoginRead */
    MetaLoginRead: {
      /** Authorizationurl */
      authorizationUrl: string;
      /** Returnurl */
      returnUrl: string;
    };
    /** MetaLoginResult */
    MetaLoginResult: {
      /** Code */
      code: string;
      /** State */
      state: string;
    };
    /**
     * NoticeKind
     * @description In the order of sending, so that a confirmation with the new time makes a move notice unnecessary.
     * @enum {string}
     */
    NoticeKind: 'cancellation' | 'confirmation' | 'move' | 'reminder';
    /** NoticeSettingsRead */
    NoticeSettingsRead: {
      /** Connectionid */
      connectionId: string | null;
      /** Enabledkinds */
      enabledKinds: components['schemas']['NoticeKind'][];
      /** Reminderleadhours */
      reminderLeadHours: number;
      /** Templates */
      templates: components['schemas']['NoticeTemplateRead'][];
    };
    /** NoticeSettingsUpdate */
    NoticeSettingsUpdate: {
      /**
       * Connectionid
       * Format: uuid
       */
      connectionId: string;
      /** Enabledkinds */
      enabledKinds: components['schemas']['NoticeKind'][];
      /** Reminderleadhours */
      reminderLeadHours: number;
    };
    /** NoticeTemplateRead */
    NoticeTemplateRead: {
      kind: components['schemas']['NoticeKind'];
      /**
       * Status
       * @enum {string}
       */
      status: 'notSubmitted' | 'pending' | 'approved' | 'rejected' | 'paused';
      /** Exampletext */
      exampleText: string;
    };
    /**
     * NotificationKind
     * @enum {string}
     */
    NotificationKind: 'message' | 'mention' | 'booking' | 'cancellation' | 'submission' | 'sessionAlert';
    /**
     * NotificationNewEvent
     * @description A new notification, or a conversation's unread notification with its latest message.
     */
    NotificationNewEvent: {
      notification: components['schemas']['NotificationRead'];
    };
    /** NotificationRead */
    NotificationRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['NotificationKind'];
      targetType: components['schemas']['TargetType'];
      /**
       * Targetid
       * Format: uuid
       */
      targetId: string;
      /** Title */
      title: string;
      /** Text */
      text: string;
      /** Read */
      read: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** OccurrenceRead */
    OccurrenceRead: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Conflicts */
      conflicts: components['schemas']['ScheduleConflict'][];
    };
    /**
     * OpenSlot
     * @description A time that can be offered to a customer. It never holds a session's title or attendees.
     */
    OpenSlot: {
      /**
       * Sessionid
       * @description Null for a free time, whose booking creates the session.
       */
      sessionId: string | null;
      /** Serviceids */
      serviceIds: string[];
      /**
       * Servicename
       * @description The names of the services, joined with ' + '.
       */
      serviceName: string;
      /** Colour */
      colour: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /**
       * Availableseatcount
       * @description Null for a free time.
       */
      availableSeatCount: number | null;
      /**
       * Staffids
       * @description The session's staff, or the members who are free at this time.
       */
      staffIds: string[];
    };
    /** OverlappingSession */
    OverlappingSession: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
    };
    /** Page[BookingRead] */
    Page_BookingRead_: {
      /** Items */
      items: components['schemas']['BookingRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[CannedResponseRead] */
    Page_CannedResponseRead_: {
      /** Items */
      items: components['schemas']['CannedResponseRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ConnectionRead] */
    Page_ConnectionRead_: {
      /** Items */
      items: components['schemas']['ConnectionRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ConversationListItem] */
    Page_ConversationListItem_: {
      /** Items */
      items: components['schemas']['ConversationListItem'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[CustomerBookingRead] */
    Page_CustomerBookingRead_: {
      /** Items */
      items: components['schemas']['CustomerBookingRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[CustomerSummary] */
    Page_CustomerSummary_: {
      /** Items */
      items: components['schemas']['CustomerSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[FormRead] */
    Page_FormRead_: {
      /** Items */
      items: components['schemas']['FormRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[FormSubmissionRead] */
    Page_FormSubmissionRead_: {
      /** Items */
      items: components['schemas']['FormSubmissionRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[InvitationRead] */
    Page_InvitationRead_: {
      /** Items */
      items: components['schemas']['InvitationRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MemberRead] */
    Page_MemberRead_: {
      /** Items */
      items: components['schemas']['MemberRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[NotificationRead] */
    Page_NotificationRead_: {
      /** Items */
      items: components['schemas']['NotificationRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[OccurrenceRead] */
    Page_OccurrenceRead_: {
      /** Items */
      items: components['schemas']['OccurrenceRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[OpenSlot] */
    Page_OpenSlot_: {
      /** Items */
      items: components['schemas']['OpenSlot'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PlatformFileRules] */
    Page_PlatformFileRules_: {
      /** Items */
      items: components['schemas']['PlatformFileRules'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ReceivedInvitationRead] */
    Page_ReceivedInvitationRead_: {
      /** Items */
      items: components['schemas']['ReceivedInvitationRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ServiceRead] */
    Page_ServiceRead_: {
      /** Items */
      items: components['schemas']['ServiceRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[SessionAlertRead] */
    Page_SessionAlertRead_: {
      /** Items */
      items: components['schemas']['SessionAlertRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[SessionRead] */
    Page_SessionRead_: {
      /** Items */
      items: components['schemas']['SessionRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[StaffAvailabilityRead] */
    Page_StaffAvailabilityRead_: {
      /** Items */
      items: components['schemas']['StaffAvailabilityRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[TeamChannelRead] */
    Page_TeamChannelRead_: {
      /** Items */
      items: components['schemas']['TeamChannelRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[TeamMessageRead] */
    Page_TeamMessageRead_: {
      /** Items */
      items: components['schemas']['TeamMessageRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[TemplateRead] */
    Page_TemplateRead_: {
      /** Items */
      items: components['schemas']['TemplateRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[UnreachedCustomerRead] */
    Page_UnreachedCustomerRead_: {
      /** Items */
      items: components['schemas']['UnreachedCustomerRead'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[WorkspaceSummary] */
    Page_WorkspaceSummary_: {
      /** Items */
      items: components['schemas']['WorkspaceSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** PasswordLogin */
    PasswordLogin: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
    };
    /** PasswordStatus */
    PasswordStatus: {
      /** Haspassword */
      hasPassword: boolean;
      /** Requirescurrentpassword */
      requiresCurrentPassword: boolean;
    };
    /** PasswordUpdate */
    PasswordUpdate: {
      /**
       * Currentpassword
       * @default
       */
      currentPassword: string;
      /** Newpassword */
      newPassword: string;
    };
    /**
     * Platform
     * @enum {string}
     */
    Platform: 'whatsapp' | 'instagram' | 'messenger';
    /** PlatformFileRules */
    PlatformFileRules: {
      platform: components['schemas']['Platform'];
      /** Rules */
      rules: components['schemas']['FileRule'][];
    };
    /** PushTokenCreate */
    PushTokenCreate: {
      /** Token */
      token: string;
    };
    /** ReadCursorRead */
    ReadCursorRead: {
      /** Lastreadmessageid */
      lastReadMessageId: string | null;
      /** Scrollmessageid */
      scrollMessageId: string | null;
    };
    /**
     * ReadCursorUpdate
     * @description An omitted last_read_message_id keeps its value. A null scroll_message_id means the end of the thread.
     */
    ReadCursorUpdate: {
      /** Lastreadmessageid */
      lastReadMessageId?: string | null;
      /** Scrollmessageid */
      scrollMessageId?: string | null;
    };
    /** ReadPositionRead */
    ReadPositionRead: {
      /** Lastreadmessageid */
      lastReadMessageId: string | null;
      /** Scrollmessageid */
      scrollMessageId: string | null;
      /**
       * Firstunreadmessageid
       * @description The oldest message that the team's unread count covers.
       */
      firstUnreadMessageId: string | null;
    };
    /** ReceivedInvitationRead */
    ReceivedInvitationRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      role: components['schemas']['Role'];
      /** Workspacename */
      workspaceName: string;
      /** Invitername */
      inviterName: string;
    };
    /**
     * Recurrence
     * @description Weekly from start, up to endDate (inclusive) or for count dates. Skipped dates are part of count.
     */
    Recurrence: {
      /**
       * Weekdays
       * @description Weekdays in addition to that of start.
       * @default []
       */
      weekdays: number[];
      /** Enddate */
      endDate?: string | null;
      /** Count */
      count?: number | null;
    };
    /** RefreshTokenBody */
    RefreshTokenBody: {
      /** Refreshtoken */
      refreshToken: string;
    };
    /**
     * ResourceChangeEvent
     * @description Tells clients to refetch the routes whose OpenAPI tag is in tags.
     */
    ResourceChangeEvent: {
      /** Tags */
      tags: string[];
    };
    /**
     * Role
     * @enum {string}
     */
    Role: 'owner' | 'admin' | 'staff';
    /** RosterBlockRead */
    RosterBlockRead: {
      /**
       * Weekday
       * @description 0 is Monday.
       */
      weekday: number;
      /** Starttime */
      startTime: string;
      /** Endtime */
      endTime: string;
      /** Forbooking */
      forBooking: boolean;
      /** Forrostering */
      forRostering: boolean;
      /**
       * Id
       * Format: uuid
       */
      id: string;
    };
    /** RosterBlockWrite */
    RosterBlockWrite: {
      /**
       * Weekday
       * @description 0 is Monday.
       */
      weekday: number;
      /** Starttime */
      startTime: string;
      /** Endtime */
      endTime: string;
      /** Forbooking */
      forBooking: boolean;
      /** Forrostering */
      forRostering: boolean;
    };
    /** RosterDayCopy */
    RosterDayCopy: {
      /**
       * Sourceweekday
       * @description 0 is Monday.
       */
      sourceWeekday: number;
      /** Targetweekdays */
      targetWeekdays: number[];
    };
    /** RosterRead */
    RosterRead: {
      /** Blocks */
      blocks: components['schemas']['RosterBlockRead'][];
      /**
       * Exceptions
       * @description Those that have not ended.
       */
      exceptions: components['schemas']['AvailabilityExceptionRead'][];
      /**
       * Affectedsessions
       * @description Future sessions outside the member's bookable time.
       */
      affectedSessions: components['schemas']['SessionRead'][];
    };
    /** RowError */
    RowError: {
      /**
       * Rownumber
       * @description The row as a spreadsheet numbers it.
       */
      rowNumber: number;
      code: components['schemas']['RowErrorCode'];
      /** Value */
      value: string;
    };
    /**
     * RowErrorCode
     * @enum {string}
     */
    RowErrorCode:
      | 'name_missing'
      | 'name_invalid'
      | 'name_repeated'
      | 'name_ambiguous'
      | 'phone_invalid'
      | 'phone_scientific_notation'
      | 'phones_invalid'
      | 'handles_invalid'
      | 'notes_invalid'
      | 'tags_invalid'
      | 'opt_out_invalid'
      | 'too_many_cells';
    /** SampleRow */
    SampleRow: {
      /** Name */
      name: string;
      /** Displayphones */
      displayPhones: string[];
      /** Tags */
      tags: string[];
    };
    /** ScheduleConflict */
    ScheduleConflict: {
      kind: components['schemas']['ConflictKind'];
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Memberid
       * @description Null for roomOverlap.
       */
      memberId: string | null;
      /** @description Set for staffOverlap and roomOverlap. */
      session: components['schemas']['OverlappingSession'] | null;
    };
    /** SeriesBookingRead */
    SeriesBookingRead: {
      /** Bookedcount */
      bookedCount: number;
      /** Alreadybookedcount */
      alreadyBookedCount: number;
      /**
       * Fullsessionstarts
       * @description The dates that were skipped for lack of seats.
       */
      fullSessionStarts: string[];
    };
    /** SeriesPreview */
    SeriesPreview: {
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /**
       * Staffids
       * @default []
       */
      staffIds: string[];
      /**
       * Location
       * @default
       */
      location: string;
      repeat: components['schemas']['Recurrence'];
      /**
       * Sessionid
       * @description The session being edited, which is not an overlap.
       */
      sessionId?: string | null;
    };
    /**
     * SeriesScope
     * @enum {string}
     */
    SeriesScope: 'this' | 'following';
    /** ServiceCreate */
    ServiceCreate: {
      /** Name */
      name: string;
      /** Durationmin */
      durationMin: number;
      /** Colour */
      colour: string;
      /**
       * Ispublic
       * @default false
       */
      isPublic: boolean;
    };
    /** ServiceRead */
    ServiceRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Colour */
      colour: string;
      /** Durationmin */
      durationMin: number;
      /** Ispublic */
      isPublic: boolean;
      /** Isretired */
      isRetired: boolean;
      /** Version */
      version: number;
    };
    /** ServiceSummary */
    ServiceSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Colour */
      colour: string;
    };
    /**
     * ServiceUpdate
     * @description An omitted or null field keeps its value.
     */
    ServiceUpdate: {
      /**
       * Version
       * @description The version that was read. Omit it to overwrite.
       */
      version?: number | null;
      /** Name */
      name?: string | null;
      /** Durationmin */
      durationMin?: number | null;
      /** Colour */
      colour?: string | null;
      /** Ispublic */
      isPublic?: boolean | null;
      /** Isretired */
      isRetired?: boolean | null;
    };
    /** SessionAlertRead */
    SessionAlertRead: {
      /**
       * Sessionid
       * Format: uuid
       */
      sessionId: string;
      /**
       * Alertat
       * Format: date-time
       */
      alertAt: string;
      /** Title */
      title: string;
      /** Text */
      text: string;
    };
    /** SessionCreate */
    SessionCreate: {
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /**
       * Staffids
       * @default []
       */
      staffIds: string[];
      /**
       * Location
       * @default
       */
      location: string;
      /** Title */
      title: string;
      /** Serviceids */
      serviceIds: string[];
      /** Capacity */
      capacity: number;
      /**
       * Notes
       * @default
       */
      notes: string;
      /**
       * Overrideoverlap
       * @description Accepts a staff overlap. Owners and admins only.
       * @default false
       */
      overrideOverlap: boolean;
      /**
       * Overrideroomconflict
       * @default false
       */
      overrideRoomConflict: boolean;
      /** @description An update adds the dates after start. */
      repeat?: components['schemas']['Recurrence'] | null;
      /**
       * Skippeddates
       * @description Dates of a series to omit, or to leave unchanged.
       * @default []
       */
      skippedDates: string[];
      /**
       * Clientsessionid
       * @description Repeating it returns the first result.
       */
      clientSessionId?: string | null;
      /**
       * Bookings
       * @description Booked on every date of a series.
       * @default []
       */
      bookings: components['schemas']['BookingCreate'][];
    };
    /** SessionDetail */
    SessionDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /** Serviceids */
      serviceIds: string[];
      /** Services */
      services: components['schemas']['ServiceSummary'][];
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Staffids */
      staffIds: string[];
      /** Location */
      location: string;
      /** Capacity */
      capacity: number;
      /** Usedseatcount */
      usedSeatCount: number;
      /** Availableseatcount */
      availableSeatCount: number;
      status: components['schemas']['SessionStatus'];
      /** Seriesid */
      seriesId: string | null;
      /** Version */
      version: number;
      /** Notes */
      notes: string;
      /**
       * Bookings
       * @description Active bookings, oldest first.
       */
      bookings: components['schemas']['BookingRead'][];
      /** Waitlist */
      waitlist: components['schemas']['WaitlistEntryRead'][];
      /**
       * Followingcount
       * @description The number of later scheduled sessions of the series.
       */
      followingCount: number;
      /**
       * Followingweekdays
       * @description The distinct weekdays of those sessions, ascending.
       */
      followingWeekdays: number[];
      /**
       * Followingbookingcounts
       * @description The number of active bookings in those sessions, by the id of each attendee who has any.
       */
      followingBookingCounts: {
        [key: string]: number;
      };
    };
    /** SessionRead */
    SessionRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /** Serviceids */
      serviceIds: string[];
      /** Services */
      services: components['schemas']['ServiceSummary'][];
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /** Staffids */
      staffIds: string[];
      /** Location */
      location: string;
      /** Capacity */
      capacity: number;
      /** Usedseatcount */
      usedSeatCount: number;
      /** Availableseatcount */
      availableSeatCount: number;
      status: components['schemas']['SessionStatus'];
      /** Seriesid */
      seriesId: string | null;
      /** Version */
      version: number;
    };
    /**
     * SessionStatus
     * @enum {string}
     */
    SessionStatus: 'scheduled' | 'cancelled' | 'completed';
    /** SessionUpdate */
    SessionUpdate: {
      /**
       * Start
       * Format: date-time
       */
      start: string;
      /**
       * End
       * Format: date-time
       */
      end: string;
      /**
       * Staffids
       * @default []
       */
      staffIds: string[];
      /**
       * Location
       * @default
       */
      location: string;
      /** Title */
      title: string;
      /** Serviceids */
      serviceIds: string[];
      /** Capacity */
      capacity: number;
      /**
       * Notes
       * @default
       */
      notes: string;
      /**
       * Overrideoverlap
       * @description Accepts a staff overlap. Owners and admins only.
       * @default false
       */
      overrideOverlap: boolean;
      /**
       * Overrideroomconflict
       * @default false
       */
      overrideRoomConflict: boolean;
      /** @description An update adds the dates after start. */
      repeat?: components['schemas']['Recurrence'] | null;
      /**
       * Skippeddates
       * @description Dates of a series to omit, or to leave unchanged.
       * @default []
       */
      skippedDates: string[];
      /** Version */
      version: number;
      /** @default this */
      scope: components['schemas']['SeriesScope'];
      /**
       * @default {
       *       "add": [],
       *       "update": [],
       *       "cancel": []
       *     }
       */
      bookingChanges: components['schemas']['BookingChanges'];
    };
    /**
     * SessionUpdateEvent
     * @description Sessions that were created or changed, or whose bookings or waitlist changed.
     */
    SessionUpdateEvent: {
      /** Sessions */
      sessions: components['schemas']['SessionRead'][];
    };
    /** StaffAvailabilityRead */
    StaffAvailabilityRead: {
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Name */
      name: string;
      /**
       * Isbookable
       * @description True also with a staffOverlap, which an admin can override.
       */
      isBookable: boolean;
      conflict: components['schemas']['ScheduleConflict'] | null;
    };
    /** StickerList */
    StickerList: {
      /** Items */
      items: components['schemas']['StickerRead'][];
      /**
       * Maxuploadbytes
       * @default 8388608
       */
      maxUploadBytes: number;
    };
    /**
     * StickerRead
     * @description url is the gifUrl of a message, and does not expire. id is null for a bundled sticker.
     */
    StickerRead: {
      /** Id */
      id: string | null;
      /** Name */
      name: string;
      /** Url */
      url: string;
      /**
       * Isremovable
       * @default false
       */
      isRemovable: boolean;
    };
    /**
     * SyncRead
     * @description The records changed since a timestamp. A deleted message is included, with deleted_at set.
     */
    SyncRead: {
      /**
       * Timestamp
       * Format: date-time
       * @description The since parameter of the next request.
       */
      timestamp: string;
      /**
       * Reset
       * @description The changes are omitted, and the client must refetch what it has cached.
       */
      reset: boolean;
      /**
       * Deletedcustomercount
       * @description The workspace's total. When it changes, the client must discard what can name a customer.
       */
      deletedCustomerCount: number;
      /** Conversations */
      conversations: components['schemas']['ConversationRead'][];
      /** Messages */
      messages: components['schemas']['MessageRead'][];
    };
    /**
     * TargetType
     * @enum {string}
     */
    TargetType: 'conversation' | 'form' | 'session' | 'teamChannel';
    /** TeamChannelCreate */
    TeamChannelCreate: {
      /** Name */
      name: string;
    };
    /** TeamChannelCursorUpdate */
    TeamChannelCursorUpdate: {
      /** Lastreadsequence */
      lastReadSequence: number;
    };
    /**
     * TeamChannelRead
     * @description last_read_sequence and unread_count belong to the requesting member.
     */
    TeamChannelRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Archived */
      archived: boolean;
      /** Lastsequence */
      lastSequence: number;
      /** Lastreadsequence */
      lastReadSequence: number;
      /** Unreadcount */
      unreadCount: number;
      lastMessage: components['schemas']['TeamMessagePreview'] | null;
    };
    /** TeamChannelUpdate */
    TeamChannelUpdate: {
      /** Name */
      name?: string | null;
      /** Archived */
      archived?: boolean | null;
    };
    /**
     * TeamMessageCreate
     * @description Repeating a client_message_id returns the message that it created. mentions are member ids.
     */
    TeamMessageCreate: {
      /**
       * Clientmessageid
       * Format: uuid
       */
      clientMessageId?: string;
      /**
       * Body
       * @default
       */
      body: string;
      /** Attachmentids */
      attachmentIds?: string[];
      /** Mentions */
      mentions?: string[];
    };
    /**
     * TeamMessagePreview
     * @description body is truncated.
     */
    TeamMessagePreview: {
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Body */
      body: string;
      attachmentKind: components['schemas']['AttachmentKind'] | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** TeamMessageRead */
    TeamMessageRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Channelid
       * Format: uuid
       */
      channelId: string;
      /** Sequence */
      sequence: number;
      /**
       * Memberid
       * Format: uuid
       */
      memberId: string;
      /** Clientmessageid */
      clientMessageId: string | null;
      /** Body */
      body: string;
      /** Attachments */
      attachments: components['schemas']['AttachmentRead'][];
      /** Mentions */
      mentions: string[];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** TemplateMessageCreate */
    TemplateMessageCreate: {
      /**
       * Clientmessageid
       * Format: uuid
       */
      clientMessageId: string;
      /** Name */
      name: string;
      /** Language */
      language: string;
      /** Values */
      values?: components['schemas']['TemplateValue'][];
    };
    /** TemplateParameterRead */
    TemplateParameterRead: {
      /** Key */
      key: string;
      /**
       * Component
       * @enum {string}
       */
      component: 'header' | 'body';
      /** Name */
      name: string;
    };
    /** TemplateRead */
    TemplateRead: {
      /** Id */
      id: string;
      /** Name */
      name: string;
      /** Language */
      language: string;
      /** Header */
      header: string;
      /** Body */
      body: string;
      /** Footer */
      footer: string;
      /** Buttons */
      buttons: string[];
      /** Parameters */
      parameters: components['schemas']['TemplateParameterRead'][];
      /** Linkparameters */
      linkParameters: components['schemas']['LinkParameterRead'][];
      /** Issupported */
      isSupported: boolean;
      unsupportedFeature: components['schemas']['UnsupportedFeature'] | null;
    };
    /** TemplateValue */
    TemplateValue: {
      /** Key */
      key: string;
      /** Text */
      text: string;
    };
    /**
     * Theme
     * @enum {string}
     */
    Theme: 'light' | 'dark' | 'system';
    /**
     * UnreachableReason
     * @enum {string}
     */
    UnreachableReason: 'optedOut' | 'noPhone' | 'channelDisconnected' | 'templateNotApproved' | 'notDelivered';
    /** UnreachedCustomerRead */
    UnreachedCustomerRead: {
      /**
       * Customerid
       * Format: uuid
       */
      customerId: string;
      /** Customername */
      customerName: string;
      /**
       * Sessionid
       * Format: uuid
       */
      sessionId: string;
      /** Sessiontitle */
      sessionTitle: string;
      /**
       * Sessionstart
       * Format: date-time
       */
      sessionStart: string;
      kind: components['schemas']['NoticeKind'];
      reason: components['schemas']['UnreachableReason'];
      /** Conversationid */
      conversationId: string | null;
    };
    /** UnreadNotificationCount */
    UnreadNotificationCount: {
      /** Count */
      count: number;
    };
    /**
     * UnsupportedFeature
     * @enum {string}
     */
    UnsupportedFeature: 'mediaHeader' | 'oneTimeCode' | 'other';
    /** UserRead */
    UserRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Email */
      email: string;
      /** Name */
      name: string;
    };
    /** WaitlistEntryRead */
    WaitlistEntryRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Customerid
       * Format: uuid
       */
      customerId: string;
      /** Customername */
      customerName: string;
      /** Guestcount */
      guestCount: number;
      /** Conversationid */
      conversationId: string | null;
      /**
       * Fits
       * @description Whether the available seats hold the customer and their guests.
       */
      fits: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** WorkspaceCreate */
    WorkspaceCreate: {
      /** Name */
      name: string;
      /** Timezone */
      timeZone: string;
      /** Country */
      country: string;
    };
    /** WorkspaceDeletion */
    WorkspaceDeletion: {
      /** Confirmationname */
      confirmationName: string;
    };
    /** WorkspaceRead */
    WorkspaceRead: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Timezone */
      timeZone: string;
      /** Country */
      country: string;
      /** Aivoice */
      aiVoice: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Version */
      version: number;
    };
    /** WorkspaceSummary */
    WorkspaceSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      role: components['schemas']['Role'];
    };
    /** WorkspaceUpdate */
    WorkspaceUpdate: {
      /**
       * Version
       * @description The version that was read. Omit it to overwrite.
       */
      version?: number | null;
      /** Name */
      name: string;
      /** Timezone */
      timeZone: string;
      /** Country */
      country: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  get_password_status: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PasswordStatus'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  set_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_received_invitations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ReceivedInvitationRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  accept_invitation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        invitation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InvitationAcceptance'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WorkspaceSummary'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  decline_invitation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        invitation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  upload_attachment: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: binary */
          file: string;
        };
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AttachmentRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_attachment: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        attachment_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AttachmentRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_file_rules: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PlatformFileRules_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  log_in_with_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordLogin'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LoginRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  request_login_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LoginCodeRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  log_in_with_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeLogin'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LoginRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  refresh_access_token: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshTokenBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccessTokenRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  log_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshTokenBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_staff_availability: {
    parameters: {
      query: {
        start: string;
        end: string;
        /** @description The session being edited, which is not an overlap. */
        sessionId?: string | null;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_StaffAvailabilityRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  preview_series: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SeriesPreview'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_OccurrenceRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_open_slots: {
    parameters: {
      query?: {
        /** @description Filters the sessions, and adds the free times. */
        serviceId?: string | null;
        staffId?: string | null;
        /** @description Defaults to the current time. */
        start?: string | null;
        dayCount?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_OpenSlot_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  book_free_time: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['FreeTimeBooking'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_session_bookings: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_BookingRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_booking: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookingCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  book_remaining_sessions: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookingCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SeriesBookingRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_booking: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        booking_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookingUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_attendance: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        booking_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AttendanceUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  cancel_booking: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        booking_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Cancellation'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  move_booking: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        booking_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookingMove'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_customer_bookings: {
    parameters: {
      query: {
        period: components['schemas']['BookingPeriod'];
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        customer_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_CustomerBookingRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_customer_booking_summary: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        customer_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerBookingSummary'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_canned_responses: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_CannedResponseRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_canned_response: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CannedResponseWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CannedResponseRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_canned_response: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        response_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CannedResponseUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CannedResponseRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_canned_response: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        response_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_connections: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ConnectionRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_connection: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConnectionCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConnectionRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  disconnect_connection: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_conversations: {
    parameters: {
      query?: {
        q?: string;
        platform?: components['schemas']['Platform'] | null;
        status?: components['schemas']['ConversationStatus'] | null;
        assignee?: ('me' | 'unassigned') | string | null;
        customerId?: string | null;
        unread?: boolean;
        needsReply?: boolean;
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ConversationListItem_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_inbox_summary: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InboxSummary'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_conversation: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_conversation: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConversationUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  mark_conversation_read: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConversationReadMark'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  mark_conversation_unread: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_read_cursor: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReadPositionRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_read_cursor: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReadCursorUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReadCursorRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  report_typing: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_customer_import: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_create_customer_import'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerImportPreview'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  start_customer_import: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        import_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerImportRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_customer_import: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        import_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerImportRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  export_customers: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_customers: {
    parameters: {
      query?: {
        q?: string;
        phone?: string | null;
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_CustomerSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_customer: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CustomerCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  count_customers: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerCount'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_customer: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        customer_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_customer: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        customer_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_customer: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        customer_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CustomerUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  merge_customers: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        customer_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CustomerMerge'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CustomerRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_draft: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DraftRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_ai_voice: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AiVoiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_ai_voice: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AiVoiceUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AiVoiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  download_file: {
    parameters: {
      query: {
        expires: number;
        signature: string;
      };
      header?: {
        Range?: string | null;
      };
      path: {
        attachment_id: string;
        variant: components['schemas']['FileVariant'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  download_sticker: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        key: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_forms: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_FormRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_form: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['FormDefinition'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FormRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_form: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        form_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FormRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_form: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        form_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['FormUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FormRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_form: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        form_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_form_submissions: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        form_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_FormSubmissionRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  check_liveness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  check_readiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_invitations: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_InvitationRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  send_invitation: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InvitationCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvitationRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  revoke_invitation: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        invitation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_members: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MemberRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  remove_member: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  change_member_role: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MemberUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  transfer_ownership: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_messages: {
    parameters: {
      query?: {
        /** @description A message to center the page on. */
        around?: string | null;
        /** @description The newerCursor of a page. */
        after?: string | null;
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessagePage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  send_message: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MessageCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  retry_message: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
        message_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  cancel_scheduled_message: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
        message_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_message: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
        message_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_internal_note: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InternalNoteCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  start_meta_login: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MetaLoginCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MetaLoginRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  redirect_meta_login: {
    parameters: {
      query?: {
        code?: string;
        state?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      303: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  complete_meta_login: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MetaLoginResult'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountOptionsRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  connect_login_account: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        login_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountSelection'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConnectionRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_notice_settings: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NoticeSettingsRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_notice_settings: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NoticeSettingsUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NoticeSettingsRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  check_notice_templates: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_unreached_customers: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_UnreachedCustomerRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_unreached_attendees: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_UnreachedCustomerRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_notifications: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_NotificationRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  count_unread_notifications: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadNotificationCount'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  mark_all_notifications_read: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  mark_notification_read: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        notification_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_session_alerts: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_SessionAlertRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_current_member: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CurrentMemberRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  leave_workspace: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_current_member: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CurrentMemberUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CurrentMemberRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  add_push_token: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushTokenCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_form_asset: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        file_name: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  show_public_form: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        slug: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  submit_public_form: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        slug: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      303: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  show_form_confirmation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        slug: string;
        submission_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  download_calendar_file: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        slug: string;
        submission_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_roster: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_roster_block: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RosterBlockWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  copy_roster_day: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RosterDayCopy'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_roster_block: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        block_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RosterBlockWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_roster_block: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        block_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_availability_exception: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AvailabilityExceptionWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_availability_exception: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        exception_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AvailabilityExceptionWrite'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_availability_exception: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        exception_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_services: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ServiceRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_service: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ServiceCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ServiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_service: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        service_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ServiceUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ServiceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_sessions: {
    parameters: {
      query: {
        start: string;
        end: string;
        staffId?: string | null;
        includeCancelled?: boolean;
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_SessionRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_session: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SessionCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_session: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_session: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SessionUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  cancel_session: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Cancellation'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_member_sessions: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_SessionRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_stickers: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StickerList'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  upload_sticker: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: binary */
          file: string;
        };
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StickerRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  remove_sticker: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        sticker_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_changes: {
    parameters: {
      query?: {
        since?: string | null;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SyncRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_team_channels: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_TeamChannelRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_team_channel: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TeamChannelCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TeamChannelRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_team_channel: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        channel_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TeamChannelUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TeamChannelRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  mark_team_channel_read: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        channel_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TeamChannelCursorUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_team_messages: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        channel_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_TeamMessageRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  send_team_message: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        channel_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TeamMessageCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TeamMessageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_templates: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_TemplateRead_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  send_template: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TemplateMessageCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  start_conversation: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        customer_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['FirstMessageCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  add_waitlist_entry: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookingCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  remove_waitlist_entry: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  book_waitlist_entry: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  verify_meta_webhook: {
    parameters: {
      query: {
        'hub.mode': string;
        'hub.verify_token': string;
        'hub.challenge': string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/plain': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/plain': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  receive_meta_webhook: {
    parameters: {
      query?: never;
      header?: {
        'X-Hub-Signature-256'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  list_workspaces: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_WorkspaceSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  create_workspace: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['WorkspaceCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WorkspaceSummary'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  get_current_workspace: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WorkspaceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  update_workspace: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['WorkspaceUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WorkspaceRead'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
  delete_workspace: {
    parameters: {
      query?: never;
      header: {
        'X-Workspace-Id': string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['WorkspaceDeletion'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorRead'];
        };
      };
    };
  };
}
