export const addressesApi = {};
