export const MAX_FILE_MB = 25;
export const MAX_MEGAPIXELS = 64;
// Leaves time for the last pass to finish, so that "no code" is reported within 4 s.
export const SEARCH_BUDGET_MS = 2800;
export const NATIVE_SCAN_TIMEOUT_MS = 3500;
