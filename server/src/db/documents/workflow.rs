//! Loading and saving a document's rows as a whole.

use std::collections::{HashMap, HashSet};

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use futures_util::try_join;
use uuid::Uuid;

use crate::db::Connection;
use crate::db::files::delete_file;
use crate::domain::workflow::{DocumentRow, Workflow};
use crate::schema::{documents, fields, files, recipients, workflow_runs};

/// Loads a document. Only in a repeatable-read transaction are all of its rows from one moment.
pub async fn find_workflow(
    connection: &mut Connection,
    document_id: Uuid,
) -> QueryResult<Option<Workflow>> {
    let document = documents::table.find(document_id).first(connection).await.optional()?;
    load_children(connection, document).await
}

/// Loads a document, and locks its row until the transaction ends.
pub async fn lock_workflow(
    connection: &mut Connection,
    document_id: Uuid,
) -> QueryResult<Option<Workflow>> {
    let query = documents::table.find(document_id).for_update();
    let document = query.first(connection).await.optional()?;
    load_children(connection, document).await
}

async fn load_children(
    mut connection: &Connection,
    document: Option<DocumentRow>,
) -> QueryResult<Option<Workflow>> {
    let Some(document) = document else { return Ok(None) };
    // Joined queries are pipelined into one round trip.
    let (runs, recipients, fields) = try_join!(
        workflow_runs::table
            .filter(workflow_runs::document_id.eq(document.id))
            .order(workflow_runs::run_number)
            .load(&mut connection),
        recipients::table
            .filter(recipients::document_id.eq(document.id))
            .order(recipients::step_number)
            .load(&mut connection),
        fields::table
            .filter(fields::document_id.eq(document.id))
            .order(fields::field_index)
            .load(&mut connection),
    )?;
    // Without a lock, a draft can be deleted between the first query and these.
    Ok(Some(Workflow { document, runs, recipients, fields }).filter(|rows| !rows.runs.is_empty()))
}

/// Writes the rows of `workflow` that differ from `previous`, which is `None` for a new document.
/// A document without runs is deleted, and so is a base file that no run uses any more.
pub async fn save_workflow(
    mut connection: &Connection,
    previous: Option<&Workflow>,
    workflow: &Workflow,
) -> QueryResult<()> {
    let document = documents::table.find(workflow.document.id);
    let previous_runs = previous.map_or(&[][..], |previous| &previous.runs);
    if workflow.runs.is_empty() {
        diesel::delete(document).execute(&mut connection).await?;
    } else {
        match previous {
            Some(_) => {
                diesel::update(document).set(&workflow.document).execute(&mut connection).await?
            }
            None => {
                let insert = diesel::insert_into(documents::table).values(&workflow.document);
                insert.execute(&mut connection).await?
            }
        };
        save_children(connection, previous, workflow).await?;
    }
    for run in previous_runs {
        if workflow.runs.iter().all(|kept_run| kept_run.file_id != run.file_id) {
            delete_unused_base_file(connection, run.file_id).await?;
        }
    }
    Ok(())
}

/// Deletes, updates and inserts rows of `$table` so that `$previous_rows` become `$rows`.
macro_rules! save_rows {
    ($connection:expr, $table:ident, $previous_rows:expr, $rows:expr) => {
        let previous_rows: HashMap<Uuid, _> =
            $previous_rows.into_iter().flatten().map(|row| (row.id, row)).collect();
        let ids: HashSet<Uuid> = $rows.iter().map(|row| row.id).collect();
        let deleted_ids: Vec<_> = previous_rows.keys().filter(|id| !ids.contains(id)).collect();
        if !deleted_ids.is_empty() {
            let deleted_rows = $table::table.filter($table::id.eq_any(deleted_ids));
            diesel::delete(deleted_rows).execute(&mut $connection).await?;
        }
        let mut new_rows = Vec::new();
        for row in $rows {
            match previous_rows.get(&row.id) {
                None => new_rows.push(row),
                Some(previous_row) if *previous_row == row => {}
                Some(_) => {
                    diesel::update($table::table.find(row.id))
                        .set(row)
                        .execute(&mut $connection)
                        .await?;
                }
            }
        }
        if !new_rows.is_empty() {
            diesel::insert_into($table::table).values(new_rows).execute(&mut $connection).await?;
        }
    };
}

async fn save_children(
    mut connection: &Connection,
    previous: Option<&Workflow>,
    workflow: &Workflow,
) -> QueryResult<()> {
    save_rows!(connection, workflow_runs, previous.map(|rows| &rows.runs), &workflow.runs);
    save_rows!(connection, recipients, previous.map(|rows| &rows.recipients), &workflow.recipients);
    save_rows!(connection, fields, previous.map(|rows| &rows.fields), &workflow.fields);
    Ok(())
}

/// Deletes a base file unless a run uses it: a duplicate shares the file of its original.
async fn delete_unused_base_file(mut connection: &Connection, file_id: Uuid) -> QueryResult<()> {
    // Two documents that release the file at once must not each see the other's reference.
    files::table.find(file_id).select(files::id).for_update().execute(&mut connection).await?;
    let runs = workflow_runs::table.filter(workflow_runs::file_id.eq(file_id));
    let is_used: bool =
        diesel::select(diesel::dsl::exists(runs)).get_result(&mut connection).await?;
    if is_used { Ok(()) } else { delete_file(connection, file_id).await }
}
