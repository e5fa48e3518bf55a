export const SESSION_PAGE_SIZE = 30;
export const TRACKED_PAGE_SIZE = 10;
