//! Users' certificates and their encrypted keys.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use crate::domain::certificate::{CertificateState, RENEWAL_PERIOD};
use crate::schema::{certificates, issued_certificates};

#[derive(Clone, Queryable, Selectable)]
#[diesel(table_name = certificates)]
pub struct CertificateRow {
    pub id: Uuid,
    pub user_id: Uuid,
    pub serial: String,
    pub issuer_name: String,
    pub issued_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    pub der: Vec<u8>,
    pub encrypted_key: Option<Vec<u8>>,
    #[diesel(select_expression = issued_certificates::issuer_generation)]
    pub issuer_generation: i32,
    #[diesel(select_expression = issued_certificates::revoked_at)]
    pub revoked_at: Option<DateTime<Utc>>,
}

impl CertificateRow {
    pub fn get_state(&self, now: DateTime<Utc>) -> CertificateState {
        if self.revoked_at.is_some() {
            CertificateState::Revoked
        } else if now >= self.expires_at {
            CertificateState::Expired
        } else {
            CertificateState::Active
        }
    }

    pub fn is_renewable(&self, now: DateTime<Utc>) -> bool {
        self.get_state(now + RENEWAL_PERIOD) != CertificateState::Active
    }
}

#[derive(Insertable)]
#[diesel(table_name = certificates)]
pub struct NewCertificate {
    pub id: Uuid,
    pub user_id: Uuid,
    pub serial: String,
    pub issuer_name: String,
    pub issued_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    pub der: Vec<u8>,
    pub encrypted_key: Vec<u8>,
    pub next_reminder_at: Option<DateTime<Utc>>,
}

#[diesel::dsl::auto_type]
fn select_certificates() -> _ {
    let selection: diesel::dsl::AsSelect<CertificateRow, diesel::pg::Pg> =
        CertificateRow::as_select();
    certificates::table.inner_join(issued_certificates::table).select(selection)
}

#[diesel::dsl::auto_type]
fn select_user_certificates(user_id: Uuid) -> _ {
    select_certificates()
        .filter(certificates::user_id.eq(user_id))
        .order(certificates::issued_at.desc())
}

pub async fn insert_certificate(
    connection: &mut Connection,
    certificate: &NewCertificate,
) -> QueryResult<()> {
    diesel::insert_into(certificates::table).values(certificate).execute(connection).await.map(drop)
}

pub async fn get_certificate(connection: &mut Connection, id: Uuid) -> QueryResult<CertificateRow> {
    select_certificates().filter(certificates::id.eq(id)).first(connection).await
}

/// Lists a user's certificates, newest first.
pub async fn list_certificates(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Vec<CertificateRow>> {
    select_user_certificates(user_id).load(connection).await
}

pub async fn find_newest_certificate(
    mut connection: &Connection,
    user_id: Uuid,
) -> QueryResult<Option<CertificateRow>> {
    select_user_certificates(user_id).first(&mut connection).await.optional()
}

/// Holds the user's newest certificate against revocation until the transaction ends.
pub async fn lock_newest_certificate(
    mut connection: &Connection,
    user_id: Uuid,
) -> QueryResult<Option<CertificateRow>> {
    // PostgreSQL locks a join's rows in this order. Revocation takes the same one.
    issued_certificates::table
        .inner_join(certificates::table)
        .filter(certificates::user_id.eq(user_id))
        .order(certificates::issued_at.desc())
        .select(CertificateRow::as_select())
        .for_share()
        .first(&mut connection)
        .await
        .optional()
}

/// Deletes the key and the reminders of a user's certificate, and returns its id and its user's
/// id. Returns `None` if `serial` is not a user's.
pub async fn delete_key(
    connection: &mut Connection,
    serial: &str,
) -> QueryResult<Option<(Uuid, Uuid)>> {
    diesel::update(certificates::table.filter(certificates::serial.eq(serial)))
        .set((
            certificates::encrypted_key.eq(None::<Vec<u8>>),
            certificates::next_reminder_at.eq(None::<DateTime<Utc>>),
        ))
        .returning((certificates::id, certificates::user_id))
        .get_result(connection)
        .await
        .optional()
}

pub async fn delete_expired_keys(
    connection: &mut Connection,
    now: DateTime<Utc>,
) -> QueryResult<()> {
    let expired = certificates::expires_at.lt(now).and(certificates::encrypted_key.is_not_null());
    diesel::update(certificates::table.filter(expired))
        .set(certificates::encrypted_key.eq(None::<Vec<u8>>))
        .execute(connection)
        .await
        .map(drop)
}

/// Locks one certificate whose reminder is due, skipping those that another transaction holds.
pub async fn lock_due_reminder(
    connection: &mut Connection,
    now: DateTime<Utc>,
) -> QueryResult<Option<CertificateRow>> {
    let due = select_certificates().filter(certificates::next_reminder_at.le(now));
    due.for_no_key_update().skip_locked().first(connection).await.optional()
}

pub async fn update_next_reminder(
    connection: &mut Connection,
    id: Uuid,
    time: Option<DateTime<Utc>>,
) -> QueryResult<()> {
    let update = diesel::update(certificates::table.find(id));
    update.set(certificates::next_reminder_at.eq(time)).execute(connection).await.map(drop)
}
