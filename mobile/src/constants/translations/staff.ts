export const en = {
  title: 'Staff',
  invite: 'Invite someone',
  sendInvitation: 'Send the invitation',
  invited: 'Invitation sent to {{email}}',
  role: 'Role',
  roleHints: {
    owner: 'Can do everything, including closing the day and managing the staff.',
    cashier: 'Sells, refunds, creates customers, receives deliveries and reads the Day report.',
  },
  receiptName: 'Name on receipts',
  lastOwner: 'The only owner cannot be removed or made a cashier.',
  removeTitle: 'Remove {{name}}?',
  removeMessage: 'They lose access to this shop at once. Their past sales are kept.',
  aloneTitle: 'Just you for now',
  aloneMessage: 'Invite your staff, so that each sale shows who made it.',
};

export const fr: typeof en = {
  title: 'Équipe',
  invite: 'Inviter quelqu’un',
  sendInvitation: 'Envoyer l’invitation',
  invited: 'Invitation envoyée à {{email}}',
  role: 'Rôle',
  roleHints: {
    owner: 'Peut tout faire, y compris clôturer la journée et gérer l’équipe.',
    cashier: 'Encaisse, rembourse, crée des clients, réceptionne et consulte le rapport du jour.',
  },
  receiptName: 'Nom sur les tickets',
  lastOwner: 'Le seul gérant ne peut être ni retiré ni passé vendeur.',
  removeTitle: 'Retirer {{name}} ?',
  removeMessage: 'Son accès à la boutique cesse immédiatement. Ses ventes passées sont conservées.',
  aloneTitle: 'Il n’y a que vous',
  aloneMessage: 'Invitez votre équipe : chaque vente portera le nom de son vendeur.',
};
