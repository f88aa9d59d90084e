use absah_pades::Refusal;

use crate::error::{AppError, CommonRefusal, define_refusals};

const BYTES_PER_MEBIBYTE: usize = 1024 * 1024;

define_refusals! {
    /// Refusals of an uploaded file or a file to verify.
    pub enum PdfRefusal {
        NotAPdf => Invalid,
        TooManyPages { max_page_count: usize } => Invalid,
        TooManySignatures { max_signature_count: usize } => Invalid,
        PdfTooComplex => Invalid,
        PdfPasswordProtected => Invalid,
        PdfRestricted => Invalid,
        PdfDamaged => Invalid,
        PdfCertified => Invalid,
        PdfLocked => Invalid,
        PdfTampered => Invalid,
    }
}

pub(super) fn convert_refusal(refusal: Refusal) -> AppError {
    let refusal = match refusal {
        Refusal::FileTooLarge { max_size_bytes } => {
            let max_megabytes = max_size_bytes / BYTES_PER_MEBIBYTE;
            return CommonRefusal::FileTooLarge { max_megabytes }.into();
        }
        Refusal::NotPdf => PdfRefusal::NotAPdf,
        Refusal::TooManyPages { max_page_count } => PdfRefusal::TooManyPages { max_page_count },
        Refusal::TooManySignatures { max_signature_count } => {
            PdfRefusal::TooManySignatures { max_signature_count }
        }
        Refusal::TooComplex => PdfRefusal::PdfTooComplex,
        Refusal::PasswordProtected => PdfRefusal::PdfPasswordProtected,
        Refusal::Restricted => PdfRefusal::PdfRestricted,
        Refusal::Damaged => PdfRefusal::PdfDamaged,
        Refusal::Certified => PdfRefusal::PdfCertified,
        Refusal::Locked => PdfRefusal::PdfLocked,
        Refusal::Tampered => PdfRefusal::PdfTampered,
    };
    refusal.into()
}
