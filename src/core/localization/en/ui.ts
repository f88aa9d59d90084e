export const ui = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  retry: 'Try again',
  errorTitle: 'That did not load',
  offlineTitle: 'You are offline',
  offlineMessage: 'Check your connection, then try again.',
  stepProgress: '{{completedCount}} of {{totalCount}} steps done',
  tabWithBadge: '{{label}}, {{badge}} new',
}
