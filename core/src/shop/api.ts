export const shopApi = {};
