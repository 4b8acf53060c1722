// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const MAX_EXCEPTION_DURATION_DAYS = 366;
export const MAX_SESSION_DURATION_HOURS = 24;
