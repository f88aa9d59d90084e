## Refusals

error-consent_required = We need your consent to process your face and ID card.
error-kyc_capture_incomplete = Some photos are missing. Please take them again.
error-kyc_image_invalid = One of the photos could not be opened. Please take them again.
error-kyc_image_too_many_pixels = A photo is larger than { $maxMegapixels } megapixels. Please take it again.
error-kyc_challenge_expired = That took a little too long. Please take the selfie again.
error-kyc_check_in_progress = We are still checking your last photos. We will tell you the result.
error-kyc_purpose_not_allowed = This check is not available right now. Go back and start again.
error-kyc_attempts_exhausted =
    You have used all 3 attempts. Try again in { $retryAfterHours ->
        [one] about an hour
       *[other] about { $retryAfterHours } hours
    }.
error-kyc_review_not_available = This check can no longer be reviewed. Please take new photos.
error-certificate_not_renewable = Your certificate is still valid. You can renew it in its last 30 days.
error-case_already_decided = This case has already been decided.
error-case_changed = The account that holds this ID number has changed. Please look at the case again.
error-national_id_differs = This is not the number that the person registered. Check it against the card, or reject the case.
error-pin_reset_step_not_reached = This PIN reset has expired or is not finished. Please start again.

## Why a check did not pass: what the user can do, and what staff should look at

kyc-reason-no_face = We could not see your face in every photo. Find good light and keep your face inside the frame.
    .staff = No face was found in at least one selfie.
kyc-reason-multiple_faces = More than one face was in view. Try again with nobody beside or behind you.
    .staff = At least one selfie shows more than one face.
kyc-reason-not_facing_camera = Look straight at the camera for the first photo.
    .staff = The person does not face the camera in the first selfie.
kyc-reason-different_person = The selfies did not all match. Do every step yourself, and turn your head only slightly.
    .staff = The selfies may show different people.
kyc-reason-blink_not_detected = We did not see you blink. Close your eyes and keep them shut until the next step.
    .staff = No blink was detected.
kyc-reason-turn_left_not_detected = We did not see you turn left. Turn your head slightly toward your left shoulder and hold it there.
    .staff = No turn to the left was detected.
kyc-reason-turn_right_not_detected = We did not see you turn right. Turn your head slightly toward your right shoulder and hold it there.
    .staff = No turn to the right was detected.
kyc-reason-card_unreadable = We could not read your ID card. Lay it flat, fill the frame with its front, and avoid glare.
    .staff = No ID number was found in the card photo.
kyc-reason-card_portrait_missing = We could not see the photo on your ID card. Keep fingers and glare away from it.
    .staff = No portrait was found on the card.
kyc-reason-card_portrait_mismatch = Your selfie did not match the photo on the card. Use your own card, and take off glasses or a mask.
    .staff = The selfie does not match the card's portrait.
kyc-reason-card_portrait_uncertain = Our team is comparing your selfie with the photo on your card.
    .staff = The match between the selfie and the card's portrait is uncertain.
kyc-reason-national_id_unreadable = We could not confirm the ID number. Check the number that you registered, then take a sharp photo without glare.
    .staff = The ID number could not be read reliably.
kyc-reason-national_id_mismatch = The ID number on the card is not the one that you registered. Correct your details and try again.
    .staff = The ID number on the card differs from the registered one.
kyc-reason-name_unreadable = We could not read the name on your ID card. Take a sharp photo without glare.
    .staff = The name on the card could not be read.
kyc-reason-name_mismatch = The name on the card is not the one that you registered. Write your name exactly as on the card.
    .staff = The name on the card differs from the registered one.
kyc-reason-enrolled_face_mismatch = Your selfie did not match the face that we verified before. Try again in good light, with your ID card at hand.
    .staff = The selfie does not match the face that was verified before.
kyc-reason-enrolled_face_uncertain = Our team is checking your selfie.
    .staff = The match with the face that was verified before is uncertain. If there is no card photo, rejecting makes the next attempt ask for one.
kyc-reason-check_failed = Something went wrong on our side. Please try again; this did not use an attempt.
kyc-reason-image_unreadable = One of the photos arrived damaged. Please try again; this did not use an attempt.
kyc-reason-already_registered = This ID number is already verified for an account. Our team is checking whether to restore that account to you.
    .staff = This ID number is already verified. Approving gives that account to this person, and removes its old contacts and devices.
kyc-reason-no_enrolled_face = Our team is checking your selfie and ID card.
    .staff = There is no earlier face to compare with. Compare the selfie and the details with the card.
kyc-reason-no_second_contact = Your face matched. Because your account has no second contact, our team confirms the reset.
    .staff = The face matched, but the account has no second contact to send a code to.
kyc-reason-pin_was_reset = You set a new PIN, so we need new photos.
kyc-reason-rejected_by_staff = Our team could not confirm your identity: { $reason }

kyc-reason-review_requested = Our team is looking at your photos.
    .staff = The user asked for a person to look again. Compare the name with the card yourself: it may have changed since the check.

## Staff review

kyc-image-card = ID card
kyc-image-neutral = Facing the camera
kyc-image-blink = Blink
kyc-image-turn_left = Turn left
kyc-image-turn_right = Turn right

kyc-score-card_portrait_distance = Distance to the card's portrait (lower is closer)
kyc-score-enrolled_face_distance = Distance to the verified face (lower is closer)
kyc-score-national_id_confidence = Confidence in the ID number read (0 to 1)
kyc-score-name_edit_count = Letters that differ in the name

## Notices

kyc-approved-enrollment = Your identity is verified
    .body = Your certificate is ready. You can now sign and send documents.
    .sms = Absah: your identity is verified. You can now sign documents.
    .action = Open Absah
kyc-approved-renewal = Your certificate is renewed
    .body = Your new certificate is ready. If you did not renew it, revoke it in your profile and contact support.
    .sms = Absah: your certificate is renewed. Not you? Contact support.
    .action = Open Absah
kyc-approved-pin_reset = A PIN reset was approved
    .body = Open Absah within 24 hours, on the device that asked for it, and choose a new PIN. If you did not ask for this, sign that device out in your profile and contact support.
    .sms = Absah: a PIN reset was approved. Choose a new PIN within 24 hours. Not you? Contact support.
    .action = Open Absah
kyc-rejected = We could not verify your identity
    .body = { $reason }
    .sms = Absah: we could not verify your identity. Open the app to see why.
    .action = Open Absah
kyc-case-waiting = An identity check needs review
    .body = A case is waiting in the review queue.
    .sms = Absah: an identity check is waiting for review.
    .action = Open Absah
kyc-recovery-requested = Someone asked to recover your account
    .body = A new registration uses your ID number, and our team is reviewing it. If this was not you, contact support now.
    .sms = Absah: someone registered with your ID number. Not you? Contact support now.
kyc-recovery-contact-removed = Your account has new contacts
    .body = After an identity check, our team restored your account to a new contact. This address no longer signs in. If this was not you, contact support now.
    .sms = Absah: your account was restored to a new contact. Not you? Contact support now.
kyc-recovery-approved = Your account is restored
    .body = Sign in again with this contact and the PIN that you chose. Your documents are there.
    .sms = Absah: your account is restored. Sign in again with the PIN that you chose.
    .action = Open Absah
pin-reset-code = { $code } is your code to reset your PIN
    .body = Enter this code in Absah within 5 minutes. Never share it. If you did not ask to reset your PIN, contact support.
    .sms = { $code } is your code to reset your Absah PIN. Never share it.
pin-reset-completed = Your PIN was reset
    .body = Your other devices were signed out. If you did not do this, contact support now.
    .sms = Absah: your PIN was reset. Not you? Contact support now.
pin-reset-contact-removed = This address was removed from your account
    .body = Your PIN was reset with a code sent to another contact. Add this address again under Profile, or register with it, to get back the documents that were sent to it. If you did not do this, contact support.
    .sms = Absah: your PIN was reset with another contact, so this number was removed. Add it again under Profile. Not you? Contact support.
