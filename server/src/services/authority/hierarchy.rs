//! The CA's certificates and service keys, as each process caches them.

use std::sync::Arc;

use absah_pki::{
    Certificate, Credential, DocumentSigner, OcspResponder, RevocationReason, SoftwareKey,
    TimestampAuthority, TrustStore, ValidationDataSource,
};
use anyhow::Context;

use super::AuthorityStore;
use super::crls::get_stored_crl;
use super::issuer::{NO_AUTHORITY_MESSAGE, parse_chain, parse_policy};
use crate::db::Connection;
use crate::db::issued_certificates::list_compromised_service_serials;
use crate::db::issuers::{ServiceCredentialRow, list_active_issuers, list_service_credentials};
use crate::domain::certificate::CertificateProfile;
use crate::error::AppResult;

/// The issuing keys are not here: signing a document does not need them.
pub struct Hierarchy {
    pub timestamp_authority: TimestampAuthority,
    pub seal: DocumentSigner,
    pub trust_store: TrustStore,
    /// The current issuer first; never empty.
    pub(super) issuers: Vec<PublishedIssuer>,
}

pub(super) struct PublishedIssuer {
    pub generation: i32,
    /// From the issuing certificate to the root.
    pub chain: Vec<Certificate>,
    pub responder: OcspResponder,
    pub validation_data_source: ValidationDataSource,
}

impl Hierarchy {
    pub(super) async fn load(
        connection: &mut Connection,
        store: &AuthorityStore,
    ) -> AppResult<Self> {
        let rows = list_active_issuers(connection).await?;
        let timestamp_policy =
            parse_policy(&rows.first().context(NO_AUTHORITY_MESSAGE)?.settings.timestamp_policy)?;
        let credentials = list_service_credentials(connection).await?;
        let compromised_serials = list_compromised_service_serials(connection).await?;
        let mut trust_store = TrustStore { compromised_serials, ..TrustStore::default() };

        let mut issuers = Vec::new();
        for row in &rows {
            let (generation, chain) = (row.generation, parse_chain(row)?);
            let mut authority_crls = Vec::new();
            for (certificate, authority) in chain.iter().zip(&chain[1..]) {
                let crl = get_stored_crl(connection, authority).await?;
                if crl
                    .find_entry(certificate.serial())?
                    .is_some_and(|entry| entry.reason == RevocationReason::KeyCompromise)
                {
                    trust_store.compromised_authorities.push(certificate.clone());
                }
                authority_crls.push(crl.der().to_vec());
            }
            trust_store
                .anchors
                .extend(chain.last().filter(|root| !trust_store.anchors.contains(root)).cloned());
            let responder = open_credential(
                store,
                &credentials,
                generation,
                CertificateProfile::OcspResponder,
                &chain,
            )
            .await?;
            let responder = OcspResponder::new(responder)?;
            let validation_data_source =
                ValidationDataSource::new(responder.clone(), authority_crls);
            issuers.push(PublishedIssuer { generation, chain, responder, validation_data_source });
        }

        let PublishedIssuer { generation, chain, validation_data_source, .. } = &issuers[0];
        let open_current =
            |profile| open_credential(store, &credentials, *generation, profile, chain);
        let timestamp_credential = open_current(CertificateProfile::TimestampAuthority).await?;
        let timestamp_authority = TimestampAuthority::new(
            timestamp_credential,
            timestamp_policy,
            validation_data_source.clone(),
        );
        let seal_credential = open_current(CertificateProfile::Seal).await?;
        let seal = DocumentSigner::new(
            seal_credential,
            validation_data_source.clone(),
            timestamp_authority.clone(),
        );
        Ok(Self { timestamp_authority, seal, trust_store, issuers })
    }

    /// Lists the certificates of the issuing CAs, past and present.
    pub fn list_issuer_certificates(&self) -> Vec<Certificate> {
        self.issuers.iter().map(|issuer| issuer.chain[0].clone()).collect()
    }

    /// Returns the signer for a `certificate` of the issuer `issuer_generation`.
    pub fn create_signer(
        &self,
        issuer_generation: i32,
        key: Arc<SoftwareKey>,
        certificate: Certificate,
    ) -> AppResult<DocumentSigner> {
        let issuer = (self.issuers.iter().find(|issuer| issuer.generation == issuer_generation))
            .with_context(|| format!("issuer generation {issuer_generation} is not active"))?;
        let credential = Credential::new(key, certificate, &issuer.chain)?;
        Ok(DocumentSigner::new(
            credential,
            issuer.validation_data_source.clone(),
            self.timestamp_authority.clone(),
        ))
    }
}

async fn open_credential(
    store: &AuthorityStore,
    credentials: &[ServiceCredentialRow],
    issuer_generation: i32,
    profile: CertificateProfile,
    issuer_chain: &[Certificate],
) -> AppResult<Credential> {
    let row = (credentials
        .iter()
        .find(|row| (row.issuer_generation, row.profile) == (issuer_generation, profile)))
    .with_context(|| {
        format!("issuer generation {issuer_generation} has no {profile} credential")
    })?;
    let key = store.decrypt_key(&row.serial, &row.encrypted_key).await?;
    Ok(Credential::new(key, Certificate::from_der(&row.der)?, issuer_chain)?)
}
