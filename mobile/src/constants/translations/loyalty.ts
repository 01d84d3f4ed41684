export const en = {
  title: 'Loyalty',
  pointsPerEuro: 'Points per euro',
  pointsPerEuroHint: 'Counted on the amount before VAT.',
  pointValue: 'Value of a point',
  minRedeem: 'Minimum to use',
  offTitle: 'Customers earn no points',
  offMessage: 'Enter a number of points per euro, such as 1, to start the programme.',
  exampleInvalid: 'Complete the three values to see an example.',
  exampleTitle: 'A {{gross}} sale earns {{points}}',
  exampleMessage:
    'It is {{net}} before VAT, and its points are worth {{value}}. Customers can pay with points once they have {{minimum}} ({{minimumValue}}). The programme costs you up to {{percent}} of net sales.',
  excluded: 'Excluded categories',
  excludedHint: 'Items in the selected categories earn no points.',
  noCategories: 'Once your items have categories, you can choose those that earn no points.',
};

export const fr: typeof en = {
  title: 'Fidélité',
  pointsPerEuro: 'Points par euro',
  pointsPerEuroHint: 'Calculés sur le montant HT.',
  pointValue: 'Valeur du point',
  minRedeem: 'Utilisables dès',
  offTitle: 'Vos clients ne gagnent pas de points',
  offMessage: 'Saisissez un nombre de points par euro, par exemple 1, pour lancer le programme.',
  exampleInvalid: 'Complétez les trois valeurs pour voir un exemple.',
  exampleTitle: 'Un achat de {{gross}} rapporte {{points}}',
  exampleMessage:
    'Calculés sur {{net}} HT, ils valent {{value}}. Le client peut régler en points dès {{minimum}} ({{minimumValue}}). Le programme vous coûte au plus {{percent}} des ventes HT.',
  excluded: 'Catégories exclues',
  excludedHint: 'Les articles des catégories choisies ne rapportent pas de points.',
  noCategories:
    'Quand vos articles auront des catégories, vous pourrez choisir celles qui ne rapportent pas de points.',
};
