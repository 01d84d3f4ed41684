export const en = {
  groups: {
    reports: 'Sales and reports',
    shop: 'Shop',
    account: 'Account',
    catalogue: 'Catalogue and stock',
  },
  switchShop: 'Switch shop',
  language: 'Language',
  deviceLanguage: 'Same as the device',
  signOut: 'Sign out',
  offlineSignOutTitle: 'Sign out while offline?',
  offlineSignOutMessage:
    'Signing in needs the server, so nobody can sell from this device until the connection is back.',
  offlineSignOutPending_one: '{{count, integer}} unsent record stays on this device until someone signs in.',
  offlineSignOutPending_other:
    '{{count, integer}} unsent records stay on this device until someone signs in.',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Signing in again needs a connection.',
};

export const fr: typeof en = {
  groups: {
    reports: 'Ventes et rapports',
    shop: 'Boutique',
    account: 'Compte',
    catalogue: 'Catalogue et stock',
  },
  switchShop: 'Changer de boutique',
  language: 'Langue',
  deviceLanguage: 'Langue de l’appareil',
  signOut: 'Se déconnecter',
  offlineSignOutTitle: 'Se déconnecter hors ligne ?',
  offlineSignOutMessage:
    'Se reconnecter nécessite le serveur : personne ne pourra encaisser sur cet appareil avant le retour du réseau.',
  offlineSignOutPending_one:
    '{{count, integer}} opération non envoyée reste sur cet appareil jusqu’à la prochaine connexion.',
  offlineSignOutPending_other:
    '{{count, integer}} opérations non envoyées restent sur cet appareil jusqu’à la prochaine connexion.',
  signOutTitle: 'Se déconnecter ?',
  signOutMessage: 'Il faudra Internet pour vous reconnecter.',
};
