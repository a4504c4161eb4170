export const authApi = {};
