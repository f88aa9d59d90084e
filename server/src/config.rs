//! Settings, from environment variables or the matching command-line flags.

use std::net::IpAddr;
use std::num::NonZeroUsize;
use std::path::PathBuf;

use absah_kyc::Thresholds;
use anyhow::Context;
use clap::{Args, Parser};
use ipnet::IpNet;
use url::Url;

use crate::keyring::MasterKey;

/// Refuses other schemes, because `absah.example:443` is a valid URL with the scheme `absah.example`.
pub fn parse_http_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text).ok().filter(|url| matches!(url.scheme(), "http" | "https"));
    url.context("expected an address such as https://absah.example")
}

fn parse_network(text: &str) -> anyhow::Result<IpNet> {
    let text = text.trim();
    (text.parse::<IpNet>().or_else(|_| text.parse::<IpAddr>().map(IpNet::from)).ok())
        .context("expected an IP address, or a network such as 10.0.0.0/8")
}

/// What every command needs to open the stored data.
#[derive(Clone, Args)]
pub struct DatabaseConfig {
    /// PostgreSQL address, such as postgres://absah@127.0.0.1:5432/absah
    #[arg(long, env, hide_env_values = true)]
    pub database_url: Url,
    /// 32 bytes in hexadecimal (`openssl rand -hex 32`); protects all stored keys and files
    #[arg(long, env, hide_env_values = true)]
    pub master_key: MasterKey,
}

/// Where the certification authority publishes, and where it keeps its issuing key.
#[derive(Clone, Args)]
pub struct AuthorityConfig {
    /// Address of the /pki routes in new certificates; plain HTTP suits more verifiers [default: PUBLIC_URL]
    #[arg(long, env, value_parser = parse_http_url)]
    pub pki_url: Option<Url>,
    /// PKCS#11 library of the hardware security module that holds the issuing key
    #[arg(long, env, requires_all = ["pkcs11_token_label", "pkcs11_pin"])]
    pub pkcs11_module: Option<PathBuf>,
    /// Label of the PKCS#11 token
    #[arg(long, env, requires = "pkcs11_module")]
    pub pkcs11_token_label: Option<String>,
    /// User PIN of the PKCS#11 token
    #[arg(long, env, hide_env_values = true, requires = "pkcs11_module")]
    pub pkcs11_pin: Option<String>,
}

#[derive(Clone, Parser)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,
    /// Maximum number of pooled PostgreSQL connections
    #[arg(long, env, default_value = "16")]
    pub database_pool_size: NonZeroUsize,
    /// Address at which users reach this server; it goes into links, QR codes and certificates
    #[arg(long, env, value_parser = parse_http_url)]
    pub public_url: Url,
    #[command(flatten)]
    pub authority: AuthorityConfig,
    /// IP address to listen on
    #[arg(long, env, default_value = "127.0.0.1")]
    pub bind_address: IpAddr,
    /// TCP port to listen on
    #[arg(long, env, default_value_t = 8080)]
    pub port: u16,
    /// Number of threads that serve HTTP [default: one per core]
    #[arg(long, env)]
    pub http_worker_count: Option<NonZeroUsize>,
    /// Directory that holds the encrypted files
    #[arg(long, env, required_unless_present = "s3_bucket")]
    pub data_directory: Option<PathBuf>,
    /// S3-compatible bucket that holds the encrypted files, reached through the AWS_* variables
    #[arg(long, env, conflicts_with = "data_directory")]
    pub s3_bucket: Option<String>,
    /// Directory of the app's web export, served at /
    #[arg(long, env)]
    pub web_directory: Option<PathBuf>,
    /// Directory of other providers' root certificates (PEM or DER) that verification trusts
    #[arg(long, env)]
    pub trust_anchor_directory: Option<PathBuf>,
    /// Comma-separated addresses or networks of the proxies whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,
    /// Comma-separated origins that may call the API from a browser; * allows any
    #[arg(long, env, value_delimiter = ',')]
    pub allowed_origins: Vec<String>,
    /// Mailbox that is told about support messages and is shown to users
    #[arg(long, env)]
    pub support_email: lettre::Address,
    /// Name of the organisation that runs this service
    #[arg(long, env)]
    pub operator_name: Option<String>,
    /// Semicolon-separated accreditations that the operator holds, shown under About
    #[arg(long, env, value_delimiter = ';')]
    pub accreditations: Vec<String>,
}

impl Config {
    /// Returns the absolute URL of `path`, which starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}

/// The automatic identity check.
#[derive(Clone, Args)]
pub struct KycConfig {
    /// Directory that holds the identity check's models, laid out like node_modules
    #[arg(long, env)]
    pub model_directory: PathBuf,
    /// JSON object of the thresholds to change, such as {"max_match_distance": 0.42}
    #[arg(long, env, default_value = "{}")]
    pub kyc_thresholds: Thresholds,
}

/// How the production server sends mail and SMS.
#[derive(Clone, Args)]
pub struct MessagingConfig {
    /// SMTP address: smtps://user:password@host, or smtp://user:password@host:587 for STARTTLS
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,
    /// Sender of all mail, such as "Absah <no-reply@example.com>"
    #[arg(long, env)]
    pub mail_from: lettre::message::Mailbox,
    /// URL that receives each SMS as a JSON POST of {to, text}; unset turns phone sign-in off
    #[arg(long, env, hide_env_values = true)]
    pub sms_gateway_url: Option<Url>,
    /// Bearer token for the SMS gateway
    #[arg(long, env, hide_env_values = true)]
    pub sms_gateway_token: Option<String>,
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_a_proxy_address_as_a_network_of_one() {
        assert_eq!(parse_network(" 127.0.0.1").unwrap().to_string(), "127.0.0.1/32");
    }
}
