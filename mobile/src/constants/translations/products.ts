export const en = {
  search: 'Search product base',
  noMatch: 'No match – enter details manually',
  noMatchHint: 'Most growers’ wines are not in the base. A name and a price are all you need.',
  offlineHint: 'The product base needs a connection. A name and a price are all you need.',
  backToForm: 'Back to the form',
  introTitle: 'Skip the typing',
  introMessage: 'Search or scan a wine, beer or spirit to fill in its details.',
  credit: 'Data © Open Food Facts contributors, ODbL',
  filled: 'Filled in from Open Food Facts. Check the details and add your price.',
  title: 'Product base',
};

export const fr: typeof en = {
  search: 'Chercher dans la base produits',
  noMatch: 'Aucun résultat – saisissez la fiche à la main',
  noMatchHint: 'La plupart des vins de vignerons n’y figurent pas. Un nom et un prix suffisent.',
  offlineHint: 'La base produits nécessite une connexion. Un nom et un prix suffisent.',
  backToForm: 'Revenir à la fiche',
  introTitle: 'Évitez la saisie',
  introMessage: 'Cherchez ou scannez un vin, une bière ou un spiritueux pour remplir sa fiche.',
  credit: 'Données © contributeurs d’Open Food Facts, ODbL',
  filled: 'Fiche remplie grâce à Open Food Facts. Vérifiez-la et ajoutez votre prix.',
  title: 'Base produits',
};
