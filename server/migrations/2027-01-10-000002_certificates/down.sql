DROP TABLE certificates, service_credentials, issued_certificates, crls, issuers, authority_revision;
