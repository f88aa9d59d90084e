error-not_a_pdf = This file is not a PDF. Save or export it as a PDF, then try again.
error-too_many_pages = This PDF has more than { $maxPageCount } pages. Split it into shorter documents.
error-too_many_signatures = This PDF has more than { $maxSignatureCount } signatures, which is the most that Absah accepts.
error-pdf_too_complex = This PDF is too complex to process. If it is not signed yet, open it, choose Print, then Save as PDF, and use that copy.
error-pdf_password_protected = This PDF is protected by a password. Use a copy that has no password.
error-pdf_restricted = This PDF opens without a password, but its author encrypted it to restrict changes. To sign it, open it, choose Print, then Save as PDF, and use that copy.
error-pdf_damaged = This PDF is damaged. Download or export it again, then try the new copy.
error-pdf_certified = This PDF was certified by its author, and adding signatures could invalidate that. Ask for a copy that is not certified.
error-pdf_locked = An earlier signature locks this PDF, and adding signatures would invalidate it. Ask for a copy that is not locked.
error-pdf_tampered = This PDF was changed after it was signed, so its signatures are no longer valid. Ask for the original.

verification-damaged_when_signed = The file was already damaged when it was signed, so what it shows cannot be confirmed.
verification-unsupported_algorithm = A signature uses a format or an algorithm that Absah cannot check.
verification-certificate_revoked = A signer's certificate was revoked, and nothing proves that they signed before that.
verification-certificate_expired = A signer's certificate was not valid on the date of signing.
verification-weak_algorithm = A signature relies on an outdated algorithm, such as SHA-1, that is no longer considered secure.
verification-certificate_expired_since = A signer's certificate has expired, and no trusted timestamp proves that they signed before that.
verification-no_revocation_data = The file does not show whether a signer's certificate had been revoked.
