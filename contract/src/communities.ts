export const communitiesApi = {};
