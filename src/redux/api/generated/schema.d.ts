// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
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
    /** Page[MemberRead] */
    Page_MemberRead_: {
      /** Items */
      items: components['schemas']['MemberRead'][];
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
