use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::db::Connection;
use crate::schema::enrolled_faces::dsl::{encrypted_face, enrolled_faces, user_id};

pub async fn replace_enrolled_face(
    connection: &mut Connection,
    id: Uuid,
    ciphertext: &[u8],
) -> QueryResult<()> {
    diesel::insert_into(enrolled_faces)
        .values((user_id.eq(id), encrypted_face.eq(ciphertext)))
        .on_conflict(user_id)
        .do_update()
        .set(encrypted_face.eq(ciphertext))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn find_encrypted_face(
    connection: &mut Connection,
    id: Uuid,
) -> QueryResult<Option<Vec<u8>>> {
    enrolled_faces.find(id).select(encrypted_face).first(connection).await.optional()
}

pub async fn delete_enrolled_face(connection: &mut Connection, id: Uuid) -> QueryResult<()> {
    diesel::delete(enrolled_faces.find(id)).execute(connection).await.map(drop)
}
