export const previewsApi = {};
