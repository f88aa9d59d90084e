//! The rows that name stored files. A file without a row is deleted after a grace period.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Connection;
use super::job_queue::{Job, enqueue_job};
use crate::schema::files;
use crate::storage::StoredFile;

/// Records a written file, in the transaction that refers to it.
pub async fn insert_file(mut connection: &Connection, file: &StoredFile) -> QueryResult<()> {
    diesel::insert_into(files::table)
        .values((
            files::id.eq(file.id),
            files::size_bytes.eq(file.size_bytes),
            files::sha256.eq(&file.sha256),
        ))
        .execute(&mut connection)
        .await
        .map(drop)
}

pub async fn get_file(connection: &mut Connection, id: Uuid) -> QueryResult<StoredFile> {
    files::table.find(id).first(connection).await
}

/// Deletes the row, and the content once the transaction commits. Fails while a row refers to it.
pub async fn delete_file(mut connection: &Connection, id: Uuid) -> QueryResult<()> {
    diesel::delete(files::table.find(id)).execute(&mut connection).await?;
    enqueue_job(connection, &Job::DeleteFile { file_id: id }).await
}

/// Returns those of `ids` that have a row.
pub async fn filter_recorded_ids(
    connection: &mut Connection,
    ids: &[Uuid],
) -> QueryResult<Vec<Uuid>> {
    files::table.filter(files::id.eq_any(ids)).select(files::id).load(connection).await
}
