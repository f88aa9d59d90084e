//! The incremental updates that a workflow run appends to its base file.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::db::Connection;
use crate::db::files::insert_file;
use crate::schema::{files, revisions};
use crate::storage::StoredFile;

/// Returns the files that hold the appended bytes, oldest first.
pub async fn list_revision_files(
    connection: &mut Connection,
    run_id: Uuid,
) -> QueryResult<Vec<StoredFile>> {
    revisions::table
        .inner_join(files::table)
        .filter(revisions::run_id.eq(run_id))
        .order(revisions::revision_number)
        .select(files::all_columns)
        .load(connection)
        .await
}

pub async fn insert_revision(
    mut connection: &Connection,
    run_id: Uuid,
    revision_number: i32,
    file: &StoredFile,
) -> QueryResult<()> {
    insert_file(connection, file).await?;
    diesel::insert_into(revisions::table)
        .values((
            revisions::run_id.eq(run_id),
            revisions::revision_number.eq(revision_number),
            revisions::file_id.eq(file.id),
        ))
        .execute(&mut connection)
        .await
        .map(drop)
}
