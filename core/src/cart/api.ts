export const cartApi = {};
