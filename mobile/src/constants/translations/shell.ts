export const en = {
  tabs: {
    index: 'Register',
    catalogue: 'Catalogue',
    'day-report': 'Day report',
    menu: 'Menu',
    stock: 'Stock',
    customers: 'Customers',
  },
  offlineBanner: 'Offline – sales saved on this device',
  crashTitle: 'Muselet has stopped',
  crashMessage: 'Your cart and your sales are saved on this device. Restart to carry on.',
  restart: 'Restart',
};

export const fr: typeof en = {
  tabs: {
    index: 'Caisse',
    catalogue: 'Catalogue',
    'day-report': 'Journée',
    menu: 'Menu',
    stock: 'Stock',
    customers: 'Clients',
  },
  offlineBanner: 'Hors ligne – ventes gardées sur cet appareil',
  crashTitle: 'Muselet s’est arrêté',
  crashMessage: 'Votre panier et vos ventes sont enregistrés sur cet appareil. Redémarrez pour continuer.',
  restart: 'Redémarrer',
};
