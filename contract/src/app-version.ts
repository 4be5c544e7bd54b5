export const APP_VERSION_HEADER = 'App-Version';

/** The status of a request from an app that is older than the server's `MIN_APP_VERSION`. */
export const UPDATE_REQUIRED_STATUS = 426;
