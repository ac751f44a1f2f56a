export const DEV_PAGE_PATH = "/dev";
export const IMAGE_PATH = "/t/p";
export const STAND_IN_PATH = "/stand-ins";

/** Clients of one namespace share a catalog, a cloud and a clock. Each test uses its own. */
export const DEFAULT_NAMESPACE = "default";

/** The localStorage key that selects another namespace for a browser context. */
export const NAMESPACE_STORAGE_KEY = "stand-in-namespace";
