export const workLogsApi = {};
