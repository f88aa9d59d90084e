export const signIn = {
  welcome: {
    title: 'Sign it once.\nProve it anywhere.',
    description: 'Every signature carries your own certificate and verified identity.',
    contactLabel: 'Phone number or e-mail',
    sendCode: 'Send code',
    verify: 'Verify a document without an account',
    switchLanguage: 'Ganti ke Bahasa Indonesia',
  },
  invalidContact: 'Enter a mobile number such as 0812\u00A03456\u00A07890, or an e-mail address.',
  codeHeader: 'Sign in',
  invitation: {
    header: 'Invitation',
    title: '{{name}} sent you a document',
    useInvitedContact: 'Enter {{contact}} to open it.',
    haveAccount: 'I already have an account',
    useOwnContact: 'Sign in as you usually do. You can then add {{contact}} to your account.',
    signInToOpen: 'Sign in to open your document.',
    otherContact:
      'It went to {{contact}}, which is not on your account yet. Add it to open the document.',
    addContact: 'Add this contact',
    notMine: 'That is not my contact',
    invalidTitle: 'Link not valid',
    invalid: 'This invitation link no longer works. Ask the sender for a new one.',
  },
  addContact: {
    header: 'Add a contact',
    description:
      'You can then sign in with it and receive documents at it. We send it a code first.',
    invitedDescription: 'Enter {{contact}} in full. We send it a code to be sure that it is yours.',
    pinDescription: 'to add {{contact}}',
    added: '{{contact}} was added',
  },
}
