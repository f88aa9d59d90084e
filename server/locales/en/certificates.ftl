error-identity_not_verified = Verify your identity first.
error-certificate_expired = Your certificate has expired. Renew it with a quick face check.
error-certificate_revoked = Your certificate was revoked. Get a new one with a quick face check.

notice-certificate-expiring = { $dayCount ->
    [1] Your certificate expires within a day
   *[other] Your certificate expires in { $dayCount } days
  }
    .body = Renew it under Profile with a quick face check, so that you can keep signing and sending. Documents that you have already signed stay valid.
    .sms = { $dayCount ->
        [1] Absah: your certificate expires within a day. Renew it under Profile to keep signing.
       *[other] Absah: your certificate expires in { $dayCount } days. Renew it under Profile to keep signing.
      }
    .action = Open Absah
notice-certificate-revoked = Your certificate was revoked
    .body = Certificate { $serial } can no longer sign, and its key has been deleted. To sign again, get a new certificate under Profile. If you did not ask for this, contact support.
    .sms = Absah: your certificate was revoked. Get a new one under Profile. Did not ask for this? Contact support.
notice-authority-expiry = The certification authority needs its operator
    .body = Pass this to whoever runs the Absah server. It is sent every day until it is resolved.
