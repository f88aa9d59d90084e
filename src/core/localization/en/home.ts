export const home = {
  title: 'Documents',
  newDocument: 'New document',
  draftOptions: 'Options for {{title}}',
  filtersLabel: 'Filter documents',
  filters: {
    need_action: 'Need my action',
    waiting: 'Waiting for others',
    completed: 'Completed',
    drafts: 'Drafts',
    declined: 'Declined',
  },
  search: {
    open: 'Search documents',
    close: 'Close search',
    clear: 'Clear search',
    placeholder: 'Title or person',
    emptyTitle: 'Nothing found',
    emptyMessage: 'No title or person in this account matches “{{query}}”.',
  },
  firstDocument: {
    title: 'No documents yet',
    message: 'Upload a PDF, choose who signs, and follow every step here.',
    action: 'Create your first document',
  },
  empty: {
    need_action: {
      title: 'You are all caught up',
      message: 'Documents appear here when it is your turn to sign or review.',
    },
    waiting: {
      title: 'Nobody to wait for',
      message: 'Follow documents here while other people sign or review them.',
    },
    completed: {
      title: 'Nothing completed yet',
      message: 'Once everyone has signed, download the finished PDF here.',
    },
    drafts: {
      title: 'No drafts',
      message: 'A document you have not sent yet waits here, just as you left it.',
    },
    declined: {
      title: 'Nothing declined',
      message: 'Declined, cancelled and expired documents are kept here.',
    },
  },
  showFilter: 'See “{{filter}}”',
  loadMore: 'Load more',
  identity: {
    none: {
      title: 'Verify your identity to sign and send',
      message: 'It takes about a minute, with your KTP and a selfie.',
      action: 'Verify now',
    },
    pending: {
      title: 'We are checking your identity',
      message: 'You can sign and send as soon as it is confirmed.',
      action: 'See status',
    },
    rejected: {
      title: 'We could not verify your identity',
      message: 'You need a verified identity to sign and send.',
      action: 'See why and try again',
    },
    expiring: {
      title: 'Your certificate expires on {{date}}',
      message: 'Renew it with a quick selfie to keep signing.',
      action: 'Renew certificate',
    },
    expired: {
      title: 'Your certificate has expired',
      message: 'Renew it with a quick selfie to sign and send again.',
      action: 'Renew certificate',
    },
    revoked: {
      title: 'Your certificate was revoked',
      message: 'Get a new one with a quick selfie to sign and send again.',
      action: 'Renew certificate',
    },
  },
  selection: {
    start: 'Select',
    startLabel: 'Select documents to sign together',
    cancel: 'Stop selecting',
    title_one: '{{count}} selected',
    title_other: '{{count}} selected',
    selectAll: 'Select all',
    clear: 'Clear',
    hint: 'Choose the documents to sign',
    limit: 'You can sign up to {{limit}} documents at once.',
    sign_one: 'Sign {{count}} document',
    sign_other: 'Sign {{count}} documents',
    signNone: 'Sign',
  },
}
