export const staff = {
  title: 'For staff',
  waitingCount: '{{count}} waiting',
  inbox: {
    title: 'Support inbox',
    emptyTitle: 'No messages',
    emptyMessage: 'Messages from users appear here as they arrive.',
  },
  cases: {
    title: 'Identity reviews',
    emptyTitle: 'Nothing to review',
    emptyMessage: 'You are notified when a case arrives.',
    types: {
      enrollment: 'New registration',
      renewal: 'Certificate renewal',
      pin_reset: 'PIN reset',
      recovery: 'Account recovery',
    },
  },
  case: {
    title: 'Identity review',
    closed: 'This case is closed',
    checkResult: 'What the automatic check said',
    recoveryTitle: 'This ID number already has an account',
    recoveryMessage:
      'Approving hands over the account of {{name}}, with all its documents, and signs out its devices.',
    nationalId: 'ID number (NIK)',
    dateOfBirth: 'Date of birth',
    submittedAt: 'Submitted',
    images: 'Photos',
    scores: 'Scores',
    reason: 'Reason',
    reasonRequired: 'Give a reason',
    typedNationalId: 'ID number on the card',
    typedNationalIdHint: 'The check could not confirm it. Type it from the photo.',
    approve: {
      action: 'Approve',
      title: 'Approve {{name}}?',
      message: 'Your decision and its reason are recorded under your name.',
      done: 'Case approved',
    },
    reject: {
      action: 'Reject',
      title: 'Reject {{name}}?',
      message: 'They read your reason, so say what to do differently.',
      done: 'Case rejected',
    },
  },
}
