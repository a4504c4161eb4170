export const contactsApi = {};
