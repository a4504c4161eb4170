export const driveApi = {};
