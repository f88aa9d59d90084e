use std::hash::{DefaultHasher, Hash, Hasher};
use std::time::Duration;

use absah_dev::authority::create_authority_if_missing;
use absah_dev::config::{DEFAULT_DATABASE_URL, DevelopmentSettings, create_config};
use absah_dev::database::{connect_to_maintenance_database, replace_database_name};
use absah_dev::fakes::Fakes;
use absah_pki_testing::MINIMUM_KEY_SIZES;
use absah_server::db::Connection;
use absah_server::services::AppState;
use diesel::dsl::sql;
use diesel::sql_types::{Nullable, Text};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use tokio::time::timeout;
use url::Url;
use uuid::Uuid;

const DROP_TIMEOUT: Duration = Duration::from_millis(500);

/// A database that is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    /// Copies the template, which is migrated and has a CA.
    pub async fn create() -> Self {
        let mut connection = connect_to_maintenance_database(&get_server_url()).await.unwrap();
        let template_name = prepare_template(&mut connection).await;
        Self::copy(&template_name).await
    }

    pub async fn create_empty() -> Self {
        Self::copy("template0").await
    }

    /// Cuts every connection to this database, as a PostgreSQL restart does.
    pub async fn terminate_connections(&self) {
        let mut connection = connect_to_maintenance_database(&get_server_url()).await.unwrap();
        connection.batch_execute(&build_terminate_statement(&self.name)).await.unwrap();
    }

    async fn copy(template_name: &str) -> Self {
        let name = format!("absah_test_{}", Uuid::new_v4().simple());
        let mut connection = connect_to_maintenance_database(&get_server_url()).await.unwrap();
        connection
            .batch_execute(&format!("CREATE DATABASE {name} TEMPLATE {template_name}"))
            .await
            .unwrap();
        Self { url: replace_database_name(&get_server_url(), &name), name }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let name = self.name.clone();
        // `drop` runs inside the test's runtime, which cannot be blocked on.
        let thread = std::thread::spawn(move || {
            let mut runtime = tokio::runtime::Builder::new_current_thread();
            runtime.enable_all().build().unwrap().block_on(drop_database(&name));
        });
        thread.join().unwrap();
    }
}

/// `WITH (FORCE)` is not used: for an ordinary role, it fails while autovacuum is in the database.
async fn drop_database(name: &str) {
    let mut connection = connect_to_maintenance_database(&get_server_url()).await.unwrap();
    let refuse_connections = format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false");
    connection.batch_execute(&refuse_connections).await.unwrap();
    connection.batch_execute(&build_terminate_statement(name)).await.unwrap();
    // PostgreSQL waits for connections that are still authenticating, and the test's own are
    // stalled until `drop` returns. It finishes the statement without this client.
    let statement = format!("DROP DATABASE {name}");
    if let Ok(result) = timeout(DROP_TIMEOUT, connection.batch_execute(&statement)).await {
        result.unwrap();
    }
}

fn build_terminate_statement(database_name: &str) -> String {
    format!(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = '{database_name}' AND usename = current_user"
    )
}

fn get_server_url() -> Url {
    std::env::var("DATABASE_URL").as_deref().unwrap_or(DEFAULT_DATABASE_URL).parse().unwrap()
}

/// Returns the template's name. It is built once for each build of the test binary, whose
/// modification time it keeps as its comment.
async fn prepare_template(connection: &mut Connection) -> String {
    let mut hasher = DefaultHasher::new();
    (env!("CARGO_MANIFEST_DIR"), env!("CARGO_CRATE_NAME")).hash(&mut hasher);
    let name = format!("absah_template_{:x}", hasher.finish());
    let build_time =
        format!("{:?}", std::env::current_exe().unwrap().metadata().unwrap().modified().unwrap());

    connection
        .batch_execute(&format!("SELECT pg_advisory_lock(hashtext('{name}'))"))
        .await
        .unwrap();
    let comment_query = format!(
        "(SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = '{name}')"
    );
    let comment: Option<String> =
        diesel::select(sql::<Nullable<Text>>(&comment_query)).get_result(connection).await.unwrap();
    if comment.as_ref() != Some(&build_time) {
        connection.batch_execute(&format!("DROP DATABASE IF EXISTS {name}")).await.unwrap();
        connection.batch_execute(&format!("CREATE DATABASE {name}")).await.unwrap();
        fill_template(replace_database_name(&get_server_url(), &name)).await;
        connection.batch_execute(&build_terminate_statement(&name)).await.unwrap();
        connection
            .batch_execute(&format!("COMMENT ON DATABASE {name} IS '{build_time}'"))
            .await
            .unwrap();
    }
    connection.batch_execute("SELECT pg_advisory_unlock_all()").await.unwrap();
    name
}

async fn fill_template(database_url: Url) {
    let directory = tempfile::tempdir().unwrap();
    let settings = DevelopmentSettings {
        database_url,
        port: 8080,
        public_url: None,
        data_directory: directory.path().to_owned(),
    };
    let config = create_config(&settings).unwrap();
    let dependencies = Fakes::default().create_dependencies(&config).unwrap();
    let state = AppState::open(config, dependencies).await.unwrap();
    create_authority_if_missing(&state, MINIMUM_KEY_SIZES).await.unwrap();
}
