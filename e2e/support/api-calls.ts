/** Picks, for `page.route`, the calls to the API and not the pages and files that make them. */
export const isApi = ({ pathname }: URL) => !/^\/(app|office|health)/.test(pathname);
