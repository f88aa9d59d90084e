error-unauthenticated = You have been signed out. Please sign in again.
error-registration_required = Finish your registration first.
error-session_locked = Enter your PIN to continue.
error-account_access_denied = You are not a member of this account.
error-staff_required = Only Absah staff can open this.
error-already_registered = You are already registered.
error-contact_in_use = This contact already belongs to an Absah account. Sign in with it instead.
error-session_contact_missing = Use { $contact }, which you just confirmed.
error-sms_unavailable = Codes cannot be sent by SMS right now. Use your e-mail address.
error-resend_too_soon = A code was just sent. You can ask for another in { $retryAfterSeconds } s.
error-wrong_code = { $remainingAttemptCount ->
    [0] That code is wrong. Ask for a new one.
    [1] That code is wrong. 1 try left.
   *[other] That code is wrong. { $remainingAttemptCount } tries left.
  }
error-code_expired = This code has expired. Ask for a new one.
error-pin_not_set = Set your PIN first.
error-pin_already_set = You already have a PIN.
error-wrong_pin = { $remainingAttemptCount ->
    [1] Wrong PIN. 1 try left.
   *[other] Wrong PIN. { $remainingAttemptCount } tries left.
  }
error-pin_locked = Too many wrong PINs. Try again in { $retryAfterHours ->
    [1] { $retryAfterMinutes } min.
   *[other] about { $retryAfterHours } hours.
  }
error-biometric_secret_invalid = Biometrics are off for this device. Enter your PIN.
error-challenge_expired = That took too long. Enter your PIN again to get a new code.
error-too_many_documents = You can sign at most { $maxDocumentCount } documents at once.

notice-otp-sign_in = { $code } is your Absah code
    .body = Enter this code in the app to sign in. It works for 5 minutes. If you did not ask for it, ignore this message.
    .sms = { $code } is your Absah sign-in code. It works for 5 minutes. Do not share it.
notice-otp-signing = { $code } is your signing code
    .body = { $documentCount ->
        [1] Enter this code in the app to sign “{ $title }”. It works for 5 minutes.
       *[other] Enter this code in the app to sign { $documentCount } documents, starting with “{ $title }”. It works for 5 minutes.
      }
    .sms = { $documentCount ->
        [1] { $code } is your Absah code to sign 1 document. It works for 5 minutes. Do not share it.
       *[other] { $code } is your Absah code to sign { $documentCount } documents. It works for 5 minutes. Do not share it.
      }
lockout-duration = { $hours ->
    [0] { $minutes } minutes
   *[other] { $hours } hours
  }
notice-signing-locked = Signing is locked for { lockout-duration }
    .body = Your PIN was entered wrongly 5 times. If that was not you, sign out your other devices under Profile and contact support.
    .sms = Absah: your PIN was entered wrongly 5 times, so signing is locked for { lockout-duration }. Not you? Contact support.
notice-sign-in-locked = Someone tried to open your account
    .body = A new device received a sign-in code for your account, and then entered a wrong PIN 5 times. It did not get in. If that was not you, check your contacts and devices under Profile.
    .sms = Absah: a new device entered a wrong PIN for your account 5 times. It did not get in. Not you? Contact support.
notice-pin-changed = Your PIN was changed
    .body = Your Absah PIN was just changed. If that was not you, contact support at once.
    .sms = Absah: your PIN was just changed. Not you? Contact support at once.
