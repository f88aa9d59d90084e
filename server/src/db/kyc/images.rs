use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::db::Connection;
use crate::db::files::{delete_file, insert_file};
use crate::domain::kyc::KycPrompt;
use crate::schema::{files, kyc_images};
use crate::storage::StoredFile;

#[derive(Queryable)]
pub struct CheckImage {
    /// `None` for the card.
    pub prompt: Option<KycPrompt>,
    pub file: StoredFile,
}

pub async fn insert_images(
    connection: &mut Connection,
    check_id: Uuid,
    images: &[CheckImage],
) -> QueryResult<()> {
    for (index, image) in (0..).zip(images) {
        insert_file(connection, &image.file).await?;
        diesel::insert_into(kyc_images::table)
            .values((
                kyc_images::check_id.eq(check_id),
                kyc_images::image_index.eq(index),
                kyc_images::prompt.eq(image.prompt),
                kyc_images::file_id.eq(image.file.id),
            ))
            .execute(connection)
            .await?;
    }
    Ok(())
}

/// Returns the check's images in the order of their insertion.
pub async fn list_images(
    connection: &mut Connection,
    check_id: Uuid,
) -> QueryResult<Vec<CheckImage>> {
    kyc_images::table
        .inner_join(files::table.on(files::id.eq(kyc_images::file_id)))
        .filter(kyc_images::check_id.eq(check_id))
        .order(kyc_images::image_index)
        .select((kyc_images::prompt, files::all_columns))
        .load(connection)
        .await
}

/// Deletes the rows, and the stored files once the transaction commits.
pub async fn delete_images(connection: &mut Connection, check_id: Uuid) -> QueryResult<()> {
    let file_ids: Vec<Uuid> =
        diesel::delete(kyc_images::table.filter(kyc_images::check_id.eq(check_id)))
            .returning(kyc_images::file_id)
            .get_results(connection)
            .await?;
    for file_id in file_ids {
        delete_file(connection, file_id).await?;
    }
    Ok(())
}
