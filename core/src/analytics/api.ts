export const analyticsApi = {};
