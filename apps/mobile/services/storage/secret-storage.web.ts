/** Kept for each tab, so that three tabs can be three roles. */
export const secretStorage = window.sessionStorage;
