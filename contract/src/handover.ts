export const handoverApi = {};
