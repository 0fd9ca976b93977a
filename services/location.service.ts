export const locationService = {};
