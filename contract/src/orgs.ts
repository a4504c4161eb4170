export const orgsApi = {};
