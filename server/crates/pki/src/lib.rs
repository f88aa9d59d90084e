//! Keys, X.509, CRL, OCSP, RFC 3161 and CMS.
