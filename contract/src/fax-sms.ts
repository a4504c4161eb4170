export const faxSmsApi = {};
