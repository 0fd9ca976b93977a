export const radar = { title: 'Radar' };
