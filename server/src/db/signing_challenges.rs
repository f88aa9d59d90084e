//! Signing challenges, and the grants that say which documents each covers.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use crate::schema::{signing_challenges, signing_grants};

#[derive(Queryable, Insertable)]
#[diesel(table_name = signing_challenges)]
pub struct SigningChallenge {
    pub id: Uuid,
    pub session_id: Uuid,
    /// The first document's title, which the OTP's message names.
    pub title: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = signing_grants)]
pub struct SigningGrant {
    pub challenge_id: Uuid,
    pub document_id: Uuid,
    pub run_id: Uuid,
    pub is_used: bool,
}

pub async fn insert_challenge(
    connection: &mut Connection,
    challenge: &SigningChallenge,
    grants: &[SigningGrant],
) -> QueryResult<()> {
    diesel::insert_into(signing_challenges::table).values(challenge).execute(connection).await?;
    diesel::insert_into(signing_grants::table)
        .values(grants)
        .on_conflict_do_nothing()
        .execute(connection)
        .await
        .map(drop)
}

pub async fn find_challenge(
    connection: &mut Connection,
    session_id: Uuid,
    id: Uuid,
) -> QueryResult<Option<SigningChallenge>> {
    signing_challenges::table
        .find(id)
        .filter(signing_challenges::session_id.eq(session_id))
        .first(connection)
        .await
        .optional()
}

pub async fn count_grants(connection: &mut Connection, challenge_id: Uuid) -> QueryResult<i64> {
    signing_grants::table
        .filter(signing_grants::challenge_id.eq(challenge_id))
        .count()
        .get_result(connection)
        .await
}

/// Returns the grant for `document_id` from the session's newest challenge that covers it.
pub async fn find_newest_grant(
    connection: &mut Connection,
    session_id: Uuid,
    document_id: Uuid,
) -> QueryResult<Option<SigningGrant>> {
    signing_grants::table
        .inner_join(signing_challenges::table)
        .filter(signing_challenges::session_id.eq(session_id))
        .filter(signing_grants::document_id.eq(document_id))
        .order(signing_challenges::created_at.desc())
        .select(SigningGrant::as_select())
        .first(connection)
        .await
        .optional()
}

/// Marks the grant as used. Returns `false` if it already was, or if its session has ended.
pub async fn mark_grant_used(
    connection: &mut Connection,
    grant: &SigningGrant,
) -> QueryResult<bool> {
    let unused_grant = signing_grants::table
        .find((grant.challenge_id, grant.document_id))
        .filter(signing_grants::is_used.eq(false));
    let row_count = diesel::update(unused_grant)
        .set(signing_grants::is_used.eq(true))
        .execute(connection)
        .await?;
    Ok(row_count == 1)
}

pub async fn delete_challenges_created_before(
    connection: &mut Connection,
    cutoff: DateTime<Utc>,
) -> QueryResult<()> {
    diesel::delete(signing_challenges::table.filter(signing_challenges::created_at.lt(cutoff)))
        .execute(connection)
        .await
        .map(drop)
}
