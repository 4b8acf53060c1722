// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
/** Field constraints by schema name and field name. */
export const limits = {
  CodeLogin: { code: { maxLength: 6, minLength: 6 } },
  ConnectionCreate: {
    externalAccountId: { maxLength: 32 },
    businessAccountId: { maxLength: 32 },
    accessToken: { maxLength: 2048 },
  },
  CurrentMemberUpdate: { name: { maxLength: 80, minLength: 1 }, calendarSpan: { maximum: 9, minimum: 2 } },
  CustomerCreate: {
    name: { maxLength: 80, minLength: 1 },
    phones: { maxItems: 10, items: { maxLength: 50, minLength: 1 } },
    handles: { maxItems: 10 },
    notes: { maxLength: 5000 },
    tags: { maxItems: 20, items: { maxLength: 40, minLength: 1 } },
  },
  CustomerUpdate: {
    name: { maxLength: 80, minLength: 1 },
    phones: { maxItems: 10, items: { maxLength: 50, minLength: 1 } },
    handles: { maxItems: 10 },
    notes: { maxLength: 5000 },
    tags: { maxItems: 20, items: { maxLength: 40, minLength: 1 } },
  },
  FileRule: { maxSizeBytes: { maximum: 26214400 } },
  Handle: { externalId: { maxLength: 100 } },
  PasswordLogin: { password: { maxLength: 200, minLength: 1 } },
  RefreshTokenBody: { refreshToken: { maxLength: 200 } },
  WorkspaceCreate: { name: { maxLength: 80, minLength: 1 } },
};
