//! Opens connections, with one TLS policy for Diesel and for apalis's sqlx pool: the server's
//! certificate and host name are verified, unless it is local or the URL says `sslmode=disable`.

use std::sync::LazyLock;
use std::time::Duration;

use anyhow::{Context, bail};
use rustls::RootCertStore;
use rustls::pki_types::CertificateDer;
use rustls::pki_types::pem::PemObject;
use sqlx::postgres::{PgConnectOptions, PgPool, PgPoolOptions, PgSslMode};
use tokio_postgres::config::{Host, SslMode};
use tokio_postgres_rustls::MakeRustlsConnect;
use url::Url;

use super::Connection;
use crate::loopback::is_loopback_host;

/// Covers the TLS handshake and authentication too, unlike tokio-postgres's `connect_timeout`.
const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
/// One connection listens for new jobs; the others fetch and acknowledge them.
const SQLX_POOL_SIZE: u32 = 3;
/// Read here, because tokio-postgres rejects `sslrootcert` and `sslmode=verify-full`.
const TLS_PARAMETERS: [&str; 2] = ["sslmode=", "sslrootcert="];

static SYSTEM_ROOTS: LazyLock<RootCertStore> = LazyLock::new(|| {
    let mut roots = RootCertStore::empty();
    roots.add_parsable_certificates(rustls_native_certs::load_native_certs().certs);
    roots
});

/// What a `DATABASE_URL` says.
struct ConnectionSettings {
    /// The URL without its [`TLS_PARAMETERS`].
    plain_url: Url,
    config: tokio_postgres::Config,
    is_tls_required: bool,
    /// A PEM file of CAs that are trusted besides the system's.
    root_certificate_path: Option<String>,
}

impl ConnectionSettings {
    fn parse(url: &Url) -> anyhow::Result<Self> {
        let find_parameter = |name: &str| {
            url.query_pairs().find(|(key, _)| key == name).map(|(_, value)| value.into_owned())
        };
        let plain_url = remove_tls_parameters(url);
        let config: tokio_postgres::Config =
            plain_url.as_str().parse().context("DATABASE_URL is not a PostgreSQL address")?;
        let is_tls_required = match find_parameter("sslmode").as_deref() {
            None => !is_local(&config),
            Some("disable") => false,
            Some("allow" | "prefer" | "require" | "verify-ca" | "verify-full") => true,
            Some(mode) => bail!("DATABASE_URL has the unknown sslmode `{mode}`"),
        };
        let root_certificate_path = find_parameter("sslrootcert").filter(|path| path != "system");
        Ok(Self { plain_url, config, is_tls_required, root_certificate_path })
    }

    async fn open_connection(mut self) -> anyhow::Result<Connection> {
        if self.is_tls_required {
            let connector = self.create_tls_connector()?;
            let (client, driver) =
                self.config.ssl_mode(SslMode::Require).connect(connector).await?;
            Ok(Connection::try_from_client_and_connection(client, driver).await?)
        } else {
            let connecting = self.config.ssl_mode(SslMode::Disable).connect(tokio_postgres::NoTls);
            let (client, driver) = connecting.await?;
            Ok(Connection::try_from_client_and_connection(client, driver).await?)
        }
    }

    fn create_tls_connector(&self) -> anyhow::Result<MakeRustlsConnect> {
        let mut roots = SYSTEM_ROOTS.clone();
        if let Some(path) = &self.root_certificate_path {
            let format_context = || format!("cannot read sslrootcert {path}");
            for certificate in CertificateDer::pem_file_iter(path).with_context(format_context)? {
                roots
                    .add(certificate.with_context(format_context)?)
                    .with_context(format_context)?;
            }
        }
        let provider = rustls::crypto::aws_lc_rs::default_provider();
        let config = rustls::ClientConfig::builder_with_provider(provider.into())
            .with_safe_default_protocol_versions()?;
        Ok(MakeRustlsConnect::new(config.with_root_certificates(roots).with_no_client_auth()))
    }
}

/// Keeps the other parameters as they are written: tokio-postgres does not read `+` as a space.
fn remove_tls_parameters(url: &Url) -> Url {
    let parameters = url.query().unwrap_or_default().split('&');
    let parameters: Vec<&str> = parameters
        .filter(|parameter| !TLS_PARAMETERS.iter().any(|prefix| parameter.starts_with(prefix)))
        .collect();
    let mut plain_url = url.clone();
    plain_url.set_query(Some(&parameters.join("&")));
    plain_url
}

/// Whether every address, from the URL's authority or its parameters, is loopback or a Unix socket.
fn is_local(config: &tokio_postgres::Config) -> bool {
    let is_local_host = |host: &Host| match host {
        Host::Tcp(name) => is_loopback_host(name),
        Host::Unix(_) => true,
    };
    config.get_hosts().iter().all(is_local_host)
        && config.get_hostaddrs().iter().all(|address| address.is_loopback())
}

/// Opens one connection outside the pool.
pub async fn connect(url: &Url) -> anyhow::Result<Connection> {
    let connecting = ConnectionSettings::parse(url)?.open_connection();
    let result = tokio::time::timeout(CONNECT_TIMEOUT, connecting).await;
    result.map_err(anyhow::Error::from).flatten().with_context(|| {
        format!(
            "cannot connect to PostgreSQL at {}:{}{}. Start PostgreSQL, or set DATABASE_URL to \
             postgres://USER:PASSWORD@HOST:PORT/DATABASE",
            url.host_str().unwrap_or_default(),
            url.port().unwrap_or(5432),
            url.path(),
        )
    })
}

/// Creates the pool that apalis uses. It connects on first use.
pub fn connect_sqlx(url: &Url) -> anyhow::Result<PgPool> {
    let settings = ConnectionSettings::parse(url)?;
    let ssl_mode =
        if settings.is_tls_required { PgSslMode::VerifyFull } else { PgSslMode::Disable };
    let mut options = settings.plain_url.as_str().parse::<PgConnectOptions>()?.ssl_mode(ssl_mode);
    if let Some(path) = settings.root_certificate_path {
        options = options.ssl_root_cert(path);
    }
    Ok(PgPoolOptions::new()
        .max_connections(SQLX_POOL_SIZE)
        .acquire_timeout(CONNECT_TIMEOUT)
        .connect_lazy_with(options))
}

#[cfg(test)]
mod tests {
    use tokio::net::TcpListener;

    use super::*;

    fn parse_settings(url: &str) -> anyhow::Result<ConnectionSettings> {
        ConnectionSettings::parse(&url.parse().unwrap())
    }

    #[test]
    fn requires_tls_unless_local_or_disabled() {
        for (url, expected) in [
            ("postgres://absah@db.example/absah", true),
            ("postgres://absah@db.example/absah?sslmode=prefer", true),
            ("postgres://absah@db.example/absah?sslmode=disable", false),
            ("postgres:///absah?host=db.example", true),
            ("postgres://absah@localhost/absah?hostaddr=192.0.2.1", true),
            ("postgres://absah@127.0.0.1/absah", false),
            ("postgres://absah@[::1]/absah", false),
            ("postgres://absah@%2Frun%2Fpostgresql/absah", false),
            ("postgres://absah@localhost/absah?sslmode=verify-full", true),
        ] {
            assert_eq!(parse_settings(url).unwrap().is_tls_required, expected, "{url}");
        }
    }

    #[test]
    fn rejects_unknown_sslmode() {
        assert!(parse_settings("postgres://db.example/absah?sslmode=disabled").is_err());
    }

    #[test]
    fn keeps_spaces_in_other_parameters() {
        let url = "postgres://db.example/absah?sslmode=require&options=-c%20work_mem%3D8MB";

        let settings = parse_settings(url).unwrap();

        assert_eq!(settings.config.get_options(), Some("-c work_mem=8MB"));
    }

    #[tokio::test]
    async fn times_out_when_the_server_accepts_and_never_answers() {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("postgres://absah@{}/absah", listener.local_addr().unwrap());

        let error = connect(&url.parse().unwrap()).await.err().unwrap();

        assert!(error.is::<tokio::time::error::Elapsed>(), "{error:#}");
    }
}
