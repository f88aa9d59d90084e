export const accounts = {
  personal: 'Personal',
  switcher: {
    open: 'Switch account. Current: {{name}}',
    openWithUpdates: 'Switch account. Current: {{name}}. Something is waiting in another account',
    title: 'Switch account',
    manage: 'Members of {{name}}',
    waitingCount_one: '{{count}} document needs your action',
    waitingCount_other: '{{count}} documents need your action',
  },
  roles: { owner: 'Owner', member: 'Member' },
  roleLabel: 'Role',
  roleDescriptions: {
    owner: 'Sees everything the organisation has sent, and manages its members.',
    member: 'Sends documents for the organisation, and sees only their own.',
  },
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  invitation: {
    message: {
      owner: '{{inviterName}} invites you as an owner',
      member: '{{inviterName}} invites you as a member',
    },
    accept: 'Join',
    refuse: 'Refuse',
    accepted: 'You joined {{name}}',
  },
  create: {
    title: 'Create an organisation',
    message: 'Keep work documents apart from your own, and invite your colleagues.',
    nameLabel: 'Organisation name',
    nameRequired: 'Enter the name of the organisation.',
    submit: 'Create organisation',
  },
  rename: {
    title: 'Rename organisation',
    message: 'Documents that are already sent keep the current name.',
  },
  members: {
    title: 'Members',
    you: '{{name}} (you)',
    invited: 'Invited',
    removedTitle: 'You are no longer a member',
    soloTitle: 'Bring your colleagues in',
    soloMessage: 'They join once they accept your invitation in Absah.',
    saveRole: 'Save role',
    roleChanged: 'Role changed',
  },
  contact: {
    label: 'E-mail or phone number',
    invalid: 'Enter a valid e-mail address or mobile number.',
  },
  invite: {
    title: 'Invite a member',
    message: 'They get a message, and join once they accept.',
    submit: 'Send invitation',
    sent: 'Invitation sent',
  },
  withdraw: {
    action: 'Withdraw the invitation of {{contact}}',
    title: 'Withdraw the invitation?',
    message: '{{contact}} will no longer be able to join.',
    confirm: 'Withdraw invitation',
    done: 'Invitation withdrawn',
  },
  remove: {
    action: 'Remove from organisation',
    title: 'Remove {{name}}?',
    message:
      'They lose access at once. Steps that wait for them here are blocked, and the documents they sent pass to an owner.',
    confirm: 'Remove member',
    done: '{{name}} was removed',
  },
  leave: {
    action: 'Leave organisation',
    title: 'Leave {{name}}?',
    message:
      'You lose access to its documents at once, and the ones you sent pass to an owner. To come back, you need a new invitation.',
    confirm: 'Leave',
    done: 'You left {{name}}',
  },
}
