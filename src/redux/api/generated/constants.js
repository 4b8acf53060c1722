// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const MAX_EXCEPTION_DURATION_DAYS = 366;
export const MAX_IMPORT_FILE_BYTES = 5242880;
export const MAX_IMPORT_ROW_COUNT = 50000;
export const MAX_SESSION_DURATION_HOURS = 24;
export const MAX_TEMPLATE_BODY_LENGTH = 1024;
export const MAX_TEMPLATE_HEADER_LENGTH = 60;
