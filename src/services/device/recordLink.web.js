// No automation opens a browser's tab.
export const RECORD_LINK = null;
export const takeRecordLink = () => false;
export const onLink = () => () => {};
