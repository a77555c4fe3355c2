export const ridersApi = {};
