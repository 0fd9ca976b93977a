export const saved = {
  title: 'Merkliste',
  save: 'Merken: %{title}',
  remove: 'Nicht mehr merken: %{title}',
  removed: 'Von der Merkliste entfernt',
  limitReached: 'Deine Merkliste fasst %{count} Einträge. Der älteste wurde entfernt.',
};
