export const faq = {
  entries: {
    legal: {
      question: 'Is my signature legally valid?',
      answer:
        'Indonesian law (UU ITE and PP 71/2019) recognises electronic signatures. Each one here is made with a certificate in your verified name, and any later change to the PDF shows. It counts as a certified signature when the operator is recognised by the ministry: see About, under Profile.',
    },
    code: {
      question: 'My code has not arrived',
      answer:
        'Check your spam folder and the address or number that you typed. You can ask for a new code after 60 seconds. Only the newest code works, for 5 minutes.',
    },
    forgotPin: {
      question: 'I forgot my PIN, or signing is locked',
      answer:
        'Five wrong PINs lock signing for 30 minutes, and for longer each time that it happens in a row. To set a new PIN, choose “Forgot PIN?” on the PIN screen. You take a selfie, and then enter a code from your second contact or wait for our staff to approve.',
    },
    rejected: {
      question: 'My identity check was rejected',
      answer:
        'Photograph your KTP flat, sharp and without glare, and take the selfie alone in even light. Your name and NIK must match the card. You have 3 tries in 24 hours, and you can ask for a person to look again.',
    },
    lostPhone: {
      question: 'I lost my phone or changed my number',
      answer:
        'Sign in with another confirmed contact, and sign the lost phone out under Profile. If you have no contact left, register again with the same NIK: our staff check it and give you your account back.',
    },
    files: {
      question: 'Which files can I send?',
      answer:
        'PDFs of up to 20 MB and 100 pages, without a password or restrictions. Save a Word or Excel file as a PDF first.',
    },
    recipients: {
      question: 'Do recipients need an account?',
      answer:
        'Yes. We invite them by e-mail or SMS, and they register with an Indonesian ID card (KTP) before they sign or review. They can do that in the app or in a browser.',
    },
    mistake: {
      question: 'I sent the wrong file or recipient',
      answer:
        'Open the document. You can correct the contact of someone who has not acted yet. For a wrong file, cancel the document, duplicate it and replace the PDF: its recipients and boxes stay.',
    },
    meterai: {
      question: 'Can I use an e-Meterai?',
      answer:
        'Absah does not sell e-Meterai. You can upload a PDF that already has one, as long as the stamp has not locked the file, or add one to the signed PDF afterwards.',
    },
    verify: {
      question: 'How can someone check a signed PDF?',
      answer:
        'Open Verify and choose the file; no account is needed. Share the PDF itself, because a printout, a scan or a re-saved copy no longer holds the signatures.',
    },
    expiry: {
      question: 'What happens when my certificate expires?',
      answer:
        'A certificate lasts one year, and we remind you before it ends. Renew it with a selfie under Profile. Documents that you signed earlier stay valid.',
    },
    offline: {
      question: 'Can I use Absah offline?',
      answer:
        'On your phone, you can read the lists and documents that you opened before. Signing, sending and approving need a connection.',
    },
  },
}
