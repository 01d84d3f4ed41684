export const en = {
  title: 'Cash drawer',
  expected: 'Cash expected',
  expectedInDrawer: 'Should be in the drawer',
  counted: 'Cash counted',
  notCounted: 'Not counted',
  difference: 'Difference',
  sales: 'Cash sales',
  kinds: {
    float: 'Opening float',
    in: 'Paid in',
    out: 'Paid out',
  },
  hints: {
    float: 'The cash in the drawer at opening. It carries over to the next days.',
    in: 'Cash put in the drawer that is not a sale.',
    out: 'Cash taken from the drawer that is not a refund.',
  },
  reasonExamples: {
    in: 'Change from the bank',
    out: 'Bank deposit',
  },
  setFloat: 'Change the opening float',
  moves: 'Since the last Z',
  emptyTitle: 'No cash paid in or out',
  emptyMessage: 'Record any cash that you add or take, so that the count at closing comes out right.',
};

export const fr: typeof en = {
  title: 'Tiroir-caisse',
  expected: 'Espèces attendues',
  expectedInDrawer: 'Attendu dans le tiroir',
  counted: 'Espèces comptées',
  notCounted: 'Non comptées',
  difference: 'Écart',
  sales: 'Ventes en espèces',
  kinds: {
    float: 'Fond de caisse',
    in: 'Entrée',
    out: 'Sortie',
  },
  hints: {
    float: 'Les espèces présentes à l’ouverture. Il est reconduit les jours suivants.',
    in: 'Espèces ajoutées au tiroir, hors vente.',
    out: 'Espèces prises dans le tiroir, hors remboursement.',
  },
  reasonExamples: {
    in: 'Apport de monnaie',
    out: 'Remise en banque',
  },
  setFloat: 'Modifier le fond de caisse',
  moves: 'Depuis le dernier Z',
  emptyTitle: 'Aucune entrée ni sortie',
  emptyMessage: 'Notez les espèces ajoutées ou retirées pour que le comptage de clôture tombe juste.',
};
