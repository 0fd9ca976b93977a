export const news = {
  title: 'News',
  fromBavaria: 'Aus ganz Bayern',
  fromCity: 'Aus %{city} und ganz Bayern',
  stateWide: 'Bayern',
  emptyTitle: 'Noch keine Artikel',
  emptyMessage: 'Sobald es Neues gibt, steht es hier.',
  refresh: 'Aktualisieren',
  readMore: 'Ganzen Artikel lesen',
  source: 'Quelle: %{host}',
  moreNews: 'Weitere News',
};
