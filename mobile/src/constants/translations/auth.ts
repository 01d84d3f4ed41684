export const en = {
  tagline: 'The register for wine shops and bars',
  signIn: 'Sign in',
  emailIntro: 'We will email you a six-digit code. There is no password to remember.',
  sessionEnded: 'Your session has ended. Sign in again: unsent sales are still on this device.',
  sendCode: 'Send me a code',
  checkEmail: 'Check your email',
  codeSentTo: 'Enter the code sent to',
  codeLifetime: 'It is valid for ten minutes.',
  codeLabel: 'Six-digit code',
  sendNewCode: 'Send a new code',
  codeResent: 'A new code is on its way',
  changeEmail: 'Use another address',
  usePasskey: 'Use a passkey',
};

export const fr: typeof en = {
  tagline: 'La caisse des cavistes et des bars',
  signIn: 'Se connecter',
  emailIntro: 'Vous recevrez par e-mail un code à six chiffres. Aucun mot de passe à retenir.',
  sessionEnded:
    'Votre session a pris fin. Reconnectez-vous : les ventes non envoyées sont toujours sur cet appareil.',
  sendCode: 'Recevoir un code',
  checkEmail: 'Consultez vos e-mails',
  codeSentTo: 'Saisissez le code envoyé à',
  codeLifetime: 'Il est valable dix minutes.',
  codeLabel: 'Code à six chiffres',
  sendNewCode: 'Recevoir un nouveau code',
  codeResent: 'Un nouveau code a été envoyé',
  changeEmail: 'Changer d’adresse',
  usePasskey: 'Utiliser une clé d’accès',
};
