export const news = {
  title: 'News',
  fromBavaria: 'Aus ganz Bayern',
  fromCity: 'Aus %{city} und ganz Bayern',
  emptyTitle: 'Noch keine Artikel',
  emptyMessage: 'Sobald es Neues gibt, steht es hier.',
  readMore: 'Ganzen Artikel lesen',
  source: 'Quelle: %{host}',
  moreNews: 'Weitere News',
};
