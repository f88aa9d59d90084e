export const profile = {
  changePin: 'Change PIN',
  language: 'Language',
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  biometrics: {
    title: 'Biometrics',
    no_hardware: 'Not available on this device',
    not_enrolled: 'Add a fingerprint or face in your device settings first',
  },
  certificate: {
    title: 'Digital certificate',
    nationalId: 'NIK {{nationalId}}',
    serial: 'Serial',
    validity: 'Valid',
    revokedOn: 'Revoked on',
    notIssued: 'Your certificate is issued once your identity is verified.',
    status: {
      none: 'Not issued',
      pending: 'Pending',
      active: 'Active',
      expiring: 'Expires soon',
      expired: 'Expired',
      revoked: 'Revoked',
    },
    identity: {
      none: 'Not verified',
      pending: 'Being checked',
      verified: 'Verified',
      rejected: 'Rejected',
    },
  },
  signature: {
    label: 'Your signature',
    redraw: 'Redraw',
    add: 'Add your signature',
    addDescription: 'Draw or type it once, and use it everywhere',
  },
  revoke: {
    title: 'Revoke certificate',
    warningTitle: 'This cannot be undone',
    warning:
      'Your signing key is destroyed at once. What you signed before stays valid. To sign or send again, you need a new certificate, which takes a selfie check.',
    reasonTitle: 'Why are you revoking it?',
    reasonRequired: 'Choose a reason',
    reasons: {
      key_compromise: 'Someone else may have my PIN or device',
      affiliation_changed: 'My details have changed',
      cessation_of_operation: 'I no longer need it',
      unspecified: 'Another reason',
    },
    pinDescription: 'to revoke your certificate',
    done: 'Certificate revoked',
  },
  contacts: {
    title: 'E-mail and phone',
    description:
      'You can sign in with any confirmed contact, and documents sent to it reach you here.',
    add: 'Add a contact',
    verified: 'Confirmed',
    unverified: 'Not confirmed',
    verify: 'Confirm with a code',
    remove: 'Remove',
    removeLabel: 'Remove {{contact}}',
    removeTitle: 'Remove {{contact}}?',
    removeMessage:
      'It will no longer sign you in or receive your documents. Other devices that signed in with it are signed out.',
    pinDescription: 'to remove {{contact}}',
    removed: 'Contact removed',
  },
  devices: {
    title: 'Signed-in devices',
    description: 'Sign out any device that you do not recognise or no longer have.',
    unknown: 'Unknown device',
    current: 'This device',
    lastSeen: 'Last active {{time}}',
    signOut: 'Sign out',
    signOutLabel: 'Sign out {{name}}',
    signOutTitle: 'Sign out {{name}}?',
    signOutMessage:
      'It loses access at once, and erases its saved documents when it next connects.',
    signedOut: 'Device signed out',
  },
  privacy: {
    title: 'Privacy and my data',
    storedTitle: 'What Absah keeps',
    stored: {
      identity: {
        title: 'Who you are',
        description:
          'Your name, date of birth and contacts. Your ID number is kept only in masked form.',
      },
      face: {
        title: 'Your face',
        description:
          'An encrypted measurement, for renewals and PIN resets. Photos are deleted on approval, or 7 days after a rejection.',
      },
      documents: {
        title: 'Your documents',
        description: 'Stored encrypted, for you and the people who take part.',
      },
      audit: {
        title: 'What you did',
        description: 'The time and IP address of each action, and your location if you allowed it.',
      },
    },
    rightsTitle: 'Your rights under UU PDP 27/2022',
    export: 'Export my data',
    exportDescription: 'One file with your data. Download PDFs from each document.',
    exported: 'Your data is saved',
  },
  deletion: {
    title: 'Delete my account',
    action: 'Delete account',
    warningTitle: 'This cannot be undone',
    warning:
      'Download the signed PDFs that you need first. You will not be able to open them here again.',
    erased: 'What is erased',
    kept: 'What stays as evidence',
    items: {
      profile: {
        title: 'Your profile',
        description:
          'Identity details, face data, contacts, signature, support chat, and your IP addresses and locations.',
      },
      certificate: {
        title: 'Your signing key',
        description: 'Your certificate is revoked and its key is destroyed.',
      },
      openDocuments: {
        title: 'Drafts and open requests',
        description: 'Drafts are deleted, and you withdraw from documents in progress.',
      },
      signedDocuments: {
        title: 'Documents that you sent or signed',
        description:
          'The other parties keep them, with your name, signature and the contact they used. Your signatures stay valid.',
      },
      records: {
        title: 'Audit trails and certificate records',
        description:
          'Who did what and when, the result of your identity check, and the certificate with your name.',
      },
    },
    pinDescription: 'to delete your account for good',
    done: 'Your account is deleted',
  },
  about: {
    title: 'About',
    tagline: 'Every signature carries your own certificate and verified identity.',
    operator: 'Operated by',
    issuer: 'Your certificate’s issuer',
    supportEmail: 'Support',
    accreditations: 'The operator’s accreditations',
    version: 'Service version {{version}}',
  },
}
