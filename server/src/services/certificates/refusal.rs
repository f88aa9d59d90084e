use crate::error::define_refusals;

define_refusals! {
    pub enum CertificateRefusal {
        IdentityNotVerified => Forbidden,
        CertificateExpired => Forbidden,
        CertificateRevoked => Forbidden,
    }
}
