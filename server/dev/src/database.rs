//! Creates databases, through the `postgres` maintenance database of the same server.

use absah_server::db::{Connection, connect};
use anyhow::Context;
use diesel::dsl::sql;
use diesel::sql_types::{Bool, Text};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use url::Url;

pub fn replace_database_name(url: &Url, name: &str) -> Url {
    let mut url = url.clone();
    url.set_path(name);
    url
}

pub async fn connect_to_maintenance_database(url: &Url) -> anyhow::Result<Connection> {
    connect(&replace_database_name(url, "postgres")).await
}

pub async fn create_database_if_missing(url: &Url) -> anyhow::Result<()> {
    let name = url.path().trim_start_matches('/');
    let mut connection = connect_to_maintenance_database(url).await?;
    let query = sql::<Bool>("EXISTS (SELECT FROM pg_database WHERE datname = ")
        .bind::<Text, _>(name)
        .sql(")");
    if !diesel::select(query).get_result::<bool>(&mut connection).await? {
        connection
            .batch_execute(&format!("CREATE DATABASE \"{}\"", name.replace('"', "\"\"")))
            .await
            .with_context(|| {
                format!(
                    "cannot create the database {name}; the user of DATABASE_URL needs CREATEDB"
                )
            })?;
    }
    Ok(())
}
