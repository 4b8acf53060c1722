// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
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
    delete?: never;
    options?: never;
    head?: never;
    /** Update Customer */
    patch: operations['update_customer'];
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
    delete?: never;
    options?: never;
    head?: never;
    /** Update Current Member */
    patch: operations['update_current_member'];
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
    put?: never;
    post?: never;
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
    /** Body_create_customer_import */
    Body_create_customer_import: {
      /**
       * File
       * Format: binary
       */
      file: string;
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
    };
    /**
     * CurrentMemberUpdate
     * @description An omitted or null field keeps its value.
     */
    CurrentMemberUpdate: {
      /** Name */
      name?: string | null;
      theme?: components['schemas']['Theme'] | null;
      /** Calendarspan */
      calendarSpan?: number | null;
      /** Calendaranchor */
      calendarAnchor?: string | null;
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
    /** LinkDetails */
    LinkDetails: {
      /**
       * Title
       * @default null
       */
      title: string | null;
      /**
       * Url
       * @default null
       */
      url: string | null;
    };
    /** LocationDetails */
    LocationDetails: {
      /** Latitude */
      latitude: number;
      /** Longitude */
      longitude: number;
      /**
       * Name
       * @default null
       */
      name: string | null;
      /**
       * Address
       * @default null
       */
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
    /**
     * MessageDetails
     * @description The structured content of a message, beyond its body and attachments.
     */
    MessageDetails: {
      /** @default null */
      location: components['schemas']['LocationDetails'] | null;
      /**
       * Contactcards
       * @default null
       */
      contactCards: components['schemas']['ContactCardDetails'][] | null;
      /** @default null */
      link: components['schemas']['LinkDetails'] | null;
      /** @default null */
      referral: components['schemas']['LinkDetails'] | null;
      /**
       * Sessionid
       * @default null
       */
      sessionId: string | null;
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
      | 'bookingEvent';
    /** MessageNewEvent */
    MessageNewEvent: {
      message: components['schemas']['MessageRead'];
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
      /** Failurecode */
      failureCode: string | null;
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
    /**
     * NotificationKind
     * @enum {string}
     */
    NotificationKind: 'message' | 'mention' | 'booking' | 'cancellation' | 'sessionAlert';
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
    /** Page[ConnectionRead] */
    Page_ConnectionRead_: {
      /** Items */
      items: components['schemas']['ConnectionRead'][];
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
    /** Page[MemberRead] */
    Page_MemberRead_: {
      /** Items */
      items: components['schemas']['MemberRead'][];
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
     * TargetType
     * @enum {string}
     */
    TargetType: 'conversation' | 'session' | 'teamChannel';
    /**
     * Theme
     * @enum {string}
     */
    Theme: 'light' | 'dark' | 'system';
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
    /** WorkspaceCreate */
    WorkspaceCreate: {
      /** Name */
      name: string;
      /** Timezone */
      timeZone: string;
      /** Country */
      country: string;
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
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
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
}
