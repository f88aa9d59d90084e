use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::db::Connection;
use crate::domain::kyc::KycPurpose;
use crate::schema::kyc_challenges;

#[derive(Queryable, Insertable)]
#[diesel(table_name = kyc_challenges)]
pub struct Challenge {
    pub id: Uuid,
    pub session_id: Uuid,
    pub purpose: KycPurpose,
    pub is_card_required: bool,
    pub consented_at: DateTime<Utc>,
}

/// Stores `challenge` in place of its session's previous one.
pub async fn replace_challenge(
    connection: &mut Connection,
    challenge: &Challenge,
) -> QueryResult<()> {
    delete_challenge(connection, challenge.session_id).await?;
    diesel::insert_into(kyc_challenges::table).values(challenge).execute(connection).await.map(drop)
}

pub async fn find_challenge(
    connection: &mut Connection,
    id: Uuid,
    session_id: Uuid,
) -> QueryResult<Option<Challenge>> {
    kyc_challenges::table
        .find(id)
        .filter(kyc_challenges::session_id.eq(session_id))
        .first(connection)
        .await
        .optional()
}

pub async fn delete_challenge(connection: &mut Connection, session_id: Uuid) -> QueryResult<()> {
    diesel::delete(kyc_challenges::table.filter(kyc_challenges::session_id.eq(session_id)))
        .execute(connection)
        .await
        .map(drop)
}
