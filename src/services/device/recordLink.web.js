// No automation opens a browser's tab, and it has no icon to hold.
export const hasRecordLink = false;
export const recordLinkWith = () => null;
export const takeRecordLink = () => null;
export const onLink = () => () => {};
export const setIconMenu = async () => {};
