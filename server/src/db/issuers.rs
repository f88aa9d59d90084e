//! Issuing CAs, their service credentials, and CRLs.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use crate::domain::certificate::CertificateProfile;
use crate::schema::{authority_revision, crls, issuers, service_credentials};

/// What the operator chose for a CA. Policies are dotted object identifiers.
#[derive(Clone, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = issuers)]
pub struct IssuerSettings {
    pub name: String,
    pub organization: String,
    pub certificate_policies: Vec<String>,
    pub timestamp_policy: String,
}

#[derive(Clone, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = issuers, primary_key(generation))]
pub struct IssuerRow {
    pub generation: i32,
    #[diesel(embed)]
    pub settings: IssuerSettings,
    pub encrypted_key: Option<Vec<u8>>,
    pub pkcs11_key_label: Option<String>,
    pub certificate_chain: Option<String>,
    pub activated_at: Option<DateTime<Utc>>,
}

#[derive(Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = service_credentials, primary_key(issuer_generation, profile))]
pub struct ServiceCredentialRow {
    pub issuer_generation: i32,
    pub profile: CertificateProfile,
    pub serial: String,
    pub der: Vec<u8>,
    pub encrypted_key: Vec<u8>,
}

pub async fn get_revision(connection: &mut Connection) -> QueryResult<Uuid> {
    authority_revision::table.select(authority_revision::revision).first(connection).await
}

/// Makes every process reload the CA once the transaction commits, and until then blocks other
/// transactions that call this.
pub async fn replace_revision(connection: &mut Connection) -> QueryResult<()> {
    let revision = authority_revision::revision.eq(Uuid::new_v4());
    diesel::update(authority_revision::table).set(revision).execute(connection).await.map(drop)
}

pub async fn upsert_issuer(connection: &mut Connection, issuer: &IssuerRow) -> QueryResult<()> {
    let insert = diesel::insert_into(issuers::table).values(issuer);
    insert
        .on_conflict(issuers::generation)
        .do_update()
        .set(issuer)
        .execute(connection)
        .await
        .map(drop)
}

pub async fn get_next_generation(connection: &mut Connection) -> QueryResult<i32> {
    let query = issuers::table.select(diesel::dsl::max(issuers::generation));
    Ok(query.first::<Option<i32>>(connection).await?.unwrap_or(0) + 1)
}

/// Lists the issuers that have a certificate, the current one first.
pub async fn list_active_issuers(connection: &mut Connection) -> QueryResult<Vec<IssuerRow>> {
    issuers::table
        .filter(issuers::activated_at.is_not_null())
        .order(issuers::activated_at.desc())
        .select(IssuerRow::as_select())
        .load(connection)
        .await
}

/// Finds the issuer whose certification request awaits an external root.
pub async fn find_pending_issuer(connection: &mut Connection) -> QueryResult<Option<IssuerRow>> {
    let pending = issuers::table.filter(issuers::activated_at.is_null());
    pending.select(IssuerRow::as_select()).first(connection).await.optional()
}

pub async fn get_issuer(connection: &mut Connection, generation: i32) -> QueryResult<IssuerRow> {
    issuers::table.find(generation).select(IssuerRow::as_select()).first(connection).await
}

/// Serializes the CRLs of one issuer, without blocking the issuance of certificates.
pub async fn lock_issuer(connection: &mut Connection, generation: i32) -> QueryResult<IssuerRow> {
    let issuer = issuers::table.find(generation).select(IssuerRow::as_select());
    issuer.for_no_key_update().first(connection).await
}

pub async fn list_service_credentials(
    connection: &mut Connection,
) -> QueryResult<Vec<ServiceCredentialRow>> {
    service_credentials::table.select(ServiceCredentialRow::as_select()).load(connection).await
}

pub async fn upsert_service_credential(
    connection: &mut Connection,
    credential: &ServiceCredentialRow,
) -> QueryResult<()> {
    diesel::insert_into(service_credentials::table)
        .values(credential)
        .on_conflict((service_credentials::issuer_generation, service_credentials::profile))
        .do_update()
        .set(credential)
        .execute(connection)
        .await
        .map(drop)
}

/// Deletes the timestamp and seal keys of every issuer but `current_generation`.
pub async fn delete_retired_credentials(
    connection: &mut Connection,
    current_generation: i32,
) -> QueryResult<()> {
    let retired = service_credentials::table
        .filter(service_credentials::issuer_generation.ne(current_generation))
        .filter(service_credentials::profile.ne(CertificateProfile::OcspResponder));
    diesel::delete(retired).execute(connection).await.map(drop)
}

pub async fn find_crl(
    connection: &mut Connection,
    issuer_key_id: &[u8],
) -> QueryResult<Option<Vec<u8>>> {
    crls::table.find(issuer_key_id).select(crls::der).first(connection).await.optional()
}

pub async fn upsert_crl(
    connection: &mut Connection,
    issuer_key_id: &[u8],
    der: &[u8],
) -> QueryResult<()> {
    diesel::insert_into(crls::table)
        .values((crls::issuer_key_id.eq(issuer_key_id), crls::der.eq(der)))
        .on_conflict(crls::issuer_key_id)
        .do_update()
        .set(crls::der.eq(diesel::upsert::excluded(crls::der)))
        .execute(connection)
        .await
        .map(drop)
}
