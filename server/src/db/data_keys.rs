//! The wrapped data keys behind the [`Keyring`].

use std::collections::BTreeMap;

use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};

use super::Connection;
use crate::keyring::{KeyBytes, KeyVersion, Keyring, MasterKey};
use crate::schema::data_keys;

/// Unwraps every data key, after creating the first one in a new database.
pub async fn load_keyring(
    connection: &mut Connection,
    master_key: &MasterKey,
) -> anyhow::Result<Keyring> {
    insert_random_key(connection, master_key, 1).await?;
    Keyring::new(unwrap_keys(connection, master_key).await?)
}

/// Rewraps every data key under `new_key`, and adds a data key that `old_key` never protected.
pub async fn rotate_master_key(
    connection: &mut Connection,
    old_key: &MasterKey,
    new_key: &MasterKey,
) -> anyhow::Result<()> {
    connection
        .transaction(async |connection| {
            let keys = unwrap_keys(connection, old_key).await?;
            for (version, key) in &keys {
                diesel::update(data_keys::table.find(version))
                    .set(data_keys::wrapped_key.eq(new_key.wrap_key(key)))
                    .execute(connection)
                    .await?;
            }
            let next_version = keys.keys().max().map_or(1, |version| version + 1);
            Ok(insert_random_key(connection, new_key, next_version).await?)
        })
        .await
}

async fn insert_random_key(
    connection: &mut Connection,
    master_key: &MasterKey,
    version: KeyVersion,
) -> QueryResult<()> {
    let wrapped_key = master_key.wrap_key(&rand::random());
    diesel::insert_into(data_keys::table)
        .values((data_keys::version.eq(version), data_keys::wrapped_key.eq(wrapped_key)))
        .on_conflict_do_nothing()
        .execute(connection)
        .await
        .map(drop)
}

async fn unwrap_keys(
    connection: &mut Connection,
    master_key: &MasterKey,
) -> anyhow::Result<BTreeMap<KeyVersion, KeyBytes>> {
    let rows: Vec<(KeyVersion, Vec<u8>)> = data_keys::table.for_update().load(connection).await?;
    rows.into_iter().map(|(version, key)| Ok((version, master_key.unwrap_key(&key)?))).collect()
}
