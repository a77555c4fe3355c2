export const cardsApi = {};
