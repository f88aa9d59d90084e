//! Development values for the settings that production requires.

use std::path::PathBuf;

use absah_server::config::Config;
use clap::{Args, Parser};
use url::Url;

pub const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432/absah_dev";
pub const MASTER_KEY: &str = "0123456789abcdef0123456789abcdef0123456789abcdef0123456789abcdef";

#[derive(Args)]
pub struct DevelopmentSettings {
    /// PostgreSQL address; the database is created if it is missing
    #[arg(long, env, default_value = DEFAULT_DATABASE_URL)]
    pub database_url: Url,
    #[arg(long, env, default_value_t = 8080)]
    pub port: u16,
    /// Address in links and QR codes [default: http://localhost:PORT]
    #[arg(long, env)]
    pub public_url: Option<Url>,
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/.data"))]
    pub data_directory: PathBuf,
}

/// Other settings keep their production defaults and environment variables.
pub fn create_config(settings: &DevelopmentSettings) -> anyhow::Result<Config> {
    let public_url = settings
        .public_url
        .as_ref()
        .map_or_else(|| format!("http://localhost:{}", settings.port), Url::to_string);
    let mut config = Config::try_parse_from([
        "absah-dev".to_owned(),
        format!("--database-url={}", settings.database_url),
        format!("--port={}", settings.port),
        format!("--public-url={public_url}"),
        format!("--data-directory={}", settings.data_directory.display()),
        format!("--master-key={MASTER_KEY}"),
        "--support-email=bantuan@absah.example".to_owned(),
        "--allowed-origins=*".to_owned(),
    ])?;
    // A URL in a certificate needs a full domain name or an IP address (RFC 5280 §4.2.1.6).
    if settings.public_url.is_none() {
        config
            .authority
            .pki_url
            .get_or_insert(format!("http://127.0.0.1:{}", settings.port).parse()?);
    }
    Ok(config)
}
