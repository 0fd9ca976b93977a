export const housing = { title: 'Wohnen' };
