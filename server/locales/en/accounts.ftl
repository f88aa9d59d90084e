error-owner_required = Only an owner of the organisation can do this.
error-last_owner = { $organisationName } needs an owner. Make another member an owner first.
error-already_invited = This contact has already been invited.
error-already_member = This is your own contact, and you are already a member.

notice-membership-invitation = { $inviterName } invites you to { $organisationName }
    .body = Join { $organisationName } on Absah to send and sign its documents. Sign in with this address, and accept the invitation in the account switcher.
    .action = Open Absah
    .sms = Absah: { $inviterName } invites you to join { $organisationName }. Sign in with this number to answer.
