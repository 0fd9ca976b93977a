export const account = { title: 'Profil' };
