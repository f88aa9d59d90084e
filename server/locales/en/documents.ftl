## Refusals

error-action_not_allowed = You can't do that on this document.
error-not_your_turn = It isn't your turn yet. We'll let you know when it is.
error-step_blocked = This step is on hold until the sender updates the recipient.
error-document_already_sent = This document has been sent, so it can no longer be edited.
error-document_not_sent = This document hasn't been sent yet.
error-document_closed = This document is no longer in progress.
error-document_changed = Document changed
error-recipient_already_acted = This recipient has already responded, so their contact can't be changed.
error-reminded_recently = You can send one reminder a day.
error-hash_mismatch = The file was damaged on the way. Upload it again.
error-too_many_recipients = A document can have up to { $limit } recipients.
error-duplicate_recipient = { $contact } is already a recipient.
error-too_many_fields = This document can have up to { $limit } boxes.
error-field_without_signer = Every box must belong to a signer of this document.
error-field_outside_page = A box is outside the page. Move it onto the page.
error-field_too_small = A box is too small. Make it larger.
error-field_too_large = A box takes up more than a quarter of page { $pageNumber }. This PDF is already signed, so that would count as changing it. Make the box smaller.
error-field_covers_signed_content = A box on page { $pageNumber } covers an earlier signature or a filled-in field, which would count as changing the signed PDF. Move the box to an empty spot.
error-signer_required = Add at least one signer.
error-signature_field_required = Place a signature box for { $contact }.
error-signature_image_required = Draw or type your signature first.
error-deadline_in_past = The deadline has passed. Choose a later one, or remove it.
error-note_too_short = Write a note of at least { $limit } characters.
error-reason_required = Tell the sender why you are declining.

## Notifications. $sender and $person are names; $role is signer or reviewer.

notice-document-turn = { $sender } asks you to { $role ->
        [reviewer] review
       *[signer] sign
    } “{ $title }”
    .body = It's your turn. Read the document in Absah, then { $role ->
        [reviewer] approve it or return it with a note.
       *[signer] sign it with your own certificate.
    }{ $remarks }
    .action = Open document
    .sms = Absah: { $sender } asks you to { $role ->
        [reviewer] review
       *[signer] sign
    } "{ $title }".{ $remarks }
notice-document-reminder = Reminder: “{ $title }” is waiting for you
    .body = { $sender } is still waiting for you to { $role ->
        [reviewer] review
       *[signer] sign
    } this document.{ $remarks }
    .action = Open document
    .sms = Absah: { $sender } is still waiting for you to { $role ->
        [reviewer] review
       *[signer] sign
    } "{ $title }".{ $remarks }
notice-unnamed-recipient = Another recipient
notice-document-returned = { $person } returned “{ $title }”
    .body = { $audience ->
        [sender] The document is a draft again. Make the changes, then send it once more. Everyone will sign and review again.
       *[recipient] The document went back to { $sender } for changes. We'll let you know if it is sent to you again.
    }
    .action = Open document
    .sms = Absah: { $person } returned "{ $title }" for changes.
notice-document-declined = { $person } declined “{ $title }”
    .body = The request has ended, and nobody can sign this document any more.
    .action = Open document
    .sms = Absah: { $person } declined "{ $title }".
notice-document-cancelled = { $sender } cancelled “{ $title }”
    .body = The request has ended. There is nothing more for you to do.
    .action = Open document
    .sms = Absah: { $sender } cancelled "{ $title }".
notice-document-expired = “{ $title }” has passed its deadline
    .body = The document wasn't completed in time, so the request was cancelled.
    .action = Open document
    .sms = Absah: "{ $title }" passed its deadline and was cancelled.
notice-document-completed = “{ $title }” is complete
    .body = Everyone has finished their part. The signed PDF and its audit certificate are ready to download.
    .action = Get the signed PDF
    .sms = Absah: "{ $title }" is complete. Get the signed PDF:
notice-document-step-blocked = “{ $title }” needs your attention
    .body = { $person } no longer has access to this document and can't respond. Change that recipient's contact, or cancel the request.
    .action = Open document
    .sms = Absah: { $person } can no longer respond to "{ $title }". Change the recipient or cancel.
notice-document-sender-changed = You are now the sender of “{ $title }”
    .body = The person who sent this document has left your organisation. As an owner, you can now track it, send reminders or cancel it.
    .action = Open document
    .sms = Absah: you are now the sender of "{ $title }".
notice-remark-deadline = The deadline is { $deadline }.
notice-remark-invitation = You'll need your Indonesian ID card (KTP) to register.

## Stamps and file names

stamp-label = Signed electronically
month-name = { $month ->
        [1] January
        [2] February
        [3] March
        [4] April
        [5] May
        [6] June
        [7] July
        [8] August
        [9] September
        [10] October
        [11] November
       *[12] December
    }
file-name-untitled = Document
file-name-signed = signed
file-name-audit-certificate = audit certificate

## States and roles

run-state = { $state ->
        [completed] Completed
        [declined] Declined
        [cancelled] Cancelled
        [expired] Deadline passed
        [returned] Returned for changes
       *[in_progress] In progress
    }
recipient-role = { $role ->
        [reviewer] Reviewer
       *[signer] Signer
    }
recipient-state = { $state ->
        [signed] Signed
        [approved] Approved
        [returned] Returned
        [declined] Declined
       *[open] Has not responded
    }

## Audit certificate

audit-heading = Audit Certificate
audit-parties-heading = Recipients
audit-events-heading = Audit trail
audit-seal-note = Sealed electronically by Absah on { $time }. Any change to this file breaks the seal.
audit-label-document-id = Document ID
audit-label-sender = Sender
audit-label-sent-at = Sent
audit-label-ended-at = Ended
audit-label-sequence = Order
audit-label-page-count = Pages
audit-label-uploaded-hash = SHA-256 of the upload
audit-label-base-hash = SHA-256 before signing
audit-label-revision-hash = SHA-256 of the signed PDF
audit-label-chain-hash = Hash of the last event
audit-label-contact = Contact
audit-label-opened-at = Opened
audit-label-acted-at = Responded
audit-label-certificate-serial = Certificate serial
audit-label-note = Note
audit-label-ip-address = IP address
audit-label-coordinates = Coordinates
audit-sequence = { $sequence ->
        [parallel] All at once
       *[serial] One after another
    }
audit-event = { $action ->
       *[created] { $name } created the document
        [file_replaced] { $name } replaced the PDF
        [sent] { $name } sent the document
        [opened] { $name } opened the document
        [signed] { $name } signed
        [approved] { $name } approved
        [returned] { $name } returned the document
        [declined] { $name } declined
        [cancelled] { $name } cancelled the request
        [expired] The deadline passed
        [completed] The document was completed
        [reminded] { $name } sent a reminder
        [contact_corrected] { $name } corrected a recipient's contact
        [moved] { $name } moved the document to another of their accounts
        [sender_changed] { $name } became the sender
    }

## Public status page

status-title = Signature status
status-summary = { $state ->
        [completed] Everyone has finished their part.
        [declined] A recipient declined, so the document was not completed.
        [cancelled] The sender cancelled the request before it was completed.
        [expired] The deadline passed before the document was completed.
        [returned] A reviewer returned this version. Its signatures don't carry over to a later one.
       *[in_progress] The document is still waiting for some of its recipients.
    }
status-progress = { $signedCount } of { $signerCount } signed
status-signers-heading = Signers
status-unnamed-signer = Signer { $number }
status-verify-heading = Check the file you have
status-verify-body = A QR code can be copied onto any page. To be sure that your PDF is genuine and unchanged, check the file itself.
status-verify-action = Verify a PDF
status-privacy = This page never shows the document or its title.
status-not-found-heading = We couldn't find this record
status-not-found-body = The link is incomplete, or it wasn't made by this service. Don't rely on the signature until you have checked the file.
