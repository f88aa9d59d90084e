mail-footer = Absah never asks for your PIN or your codes by phone, chat or e-mail.

error-internal_error = Something went wrong on our side. Please try again.
error-invalid_request = The request could not be understood. Update the app and try again.
error-not_found = This could not be found, or you no longer have access to it.
error-request_too_large = This is too large to send.
error-file_too_large = The file is larger than { $maxMegabytes } MB. Choose a smaller one.
error-upload_timed_out = The upload took too long. Check your connection and try again.
error-too_many_requests = Too many requests. Try again in { $retryAfterMinutes } min.
error-too_many_downloads = You already have { $limit } downloads in progress. Try again when one has finished.
error-server_busy = The service is busy. Try again in a moment.

error-text_required = This cannot be empty.
error-text_too_long = Use at most { $maxLength } characters.
error-invalid_contact = Enter a mobile number or an e-mail address.
error-invalid_email = This e-mail address does not look right. Check it for typos.
error-invalid_phone = This phone number does not look right. Enter it like 0812 3456 7890.
error-landline_not_supported = A landline cannot receive a code. Use a mobile number.
error-invalid_name = Enter your name as it is on your ID card.
error-invalid_national_id = A national ID number has 16 digits.
error-invalid_date_of_birth = Check your date of birth.
error-invalid_pin = A PIN has 6 digits.
error-trivial_pin = This PIN is too easy to guess. Avoid runs and repeated digits.
error-invalid_code = A code has 6 digits.
