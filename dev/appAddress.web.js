export const appAddress = window.location.host;
