/** Where the web interface sends a visitor whose session has ended. */
export const SIGN_IN_PATH = "/sign-in";

/** Whatever lies under this path is a file to save, and not a page. */
export const DOWNLOADS_PATH = "/downloads/";
