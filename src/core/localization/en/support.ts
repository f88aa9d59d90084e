export const support = {
  availability: {
    title: 'Available 24/7',
    message: 'Write to us at any hour. A person answers.',
  },
  unreadCount: '{{count}} new',
  chat: {
    title: 'Absah support',
    open: 'Chat with us',
    openDescription: 'We tell you when there is an answer',
    emptyTitle: 'How can we help?',
    emptyMessage: 'Tell us what happened. We never ask for your PIN or your codes.',
    inputLabel: 'Message',
    placeholder: 'Write a message',
    send: 'Send',
    sending: 'Sending',
    discardTitle: 'Discard your message?',
    discardMessage: 'It has not been sent.',
  },
  email: {
    open: 'Send an e-mail',
    subject: 'Help with Absah',
    noAppTitle: 'No mail app found',
    noAppMessage: 'Copy our address and write to us from your webmail.',
    copy: 'Copy address',
    copied: 'Address copied',
  },
  faq: {
    title: 'Frequently asked questions',
    search: 'Search the questions',
    emptyTitle: 'No matching question',
    emptyMessage: 'Try other words, or write to us.',
  },
}
