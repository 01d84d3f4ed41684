export const en = {
  title: 'Scan a barcode',
  hint: 'Hold the barcode inside the frame',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  typeBarcode: 'Type the barcode',
  useCamera: 'Use the camera',
  find: 'Find',
  denied: 'Muselet is not allowed to use the camera. Type the barcode, or allow the camera in Settings.',
  unavailable: 'The camera is not available. Type the barcode instead.',
  openSettings: 'Open Settings',
  whichTitle: 'Which one?',
  whichMessage: 'Several items share this barcode.',
  unknownTitle: 'Unknown barcode',
  unknownOwner: 'No item in the Register has this barcode. Create it now and carry on where you left off.',
  unknownCashier: 'No item in the Register has this barcode. Search by name, or ask an owner to add it.',
};

export const fr: typeof en = {
  title: 'Scanner',
  hint: 'Placez le code-barres dans le cadre',
  torchOn: 'Allumer la lampe',
  torchOff: 'Éteindre la lampe',
  typeBarcode: 'Saisir le code-barres',
  useCamera: 'Utiliser l’appareil photo',
  find: 'Rechercher',
  denied:
    'Muselet n’a pas accès à l’appareil photo. Saisissez le code-barres ou autorisez l’accès dans les Réglages.',
  unavailable: 'L’appareil photo est indisponible. Saisissez le code-barres.',
  openSettings: 'Ouvrir les Réglages',
  whichTitle: 'Lequel ?',
  whichMessage: 'Plusieurs articles ont ce code-barres.',
  unknownTitle: 'Code-barres inconnu',
  unknownOwner: 'Aucun article en vente n’a ce code-barres. Créez-le, puis reprenez où vous en étiez.',
  unknownCashier:
    'Aucun article en vente n’a ce code-barres. Cherchez-le par son nom ou demandez à un gérant de l’ajouter.',
};
