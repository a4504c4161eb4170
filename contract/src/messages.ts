export const messagesApi = {};
