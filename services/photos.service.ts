export const photoService = {};
