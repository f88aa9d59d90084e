//! The arguments of `absah-server ca`.

use std::path::PathBuf;

use absah_pki::SerialNumber;
use chrono::TimeDelta;
use clap::{Args, Subcommand, value_parser};
use url::Url;

use crate::config::{AuthorityConfig, DatabaseConfig};
use crate::db::issuers::IssuerSettings;
use crate::domain::certificate::RevocationReason;

#[derive(Args)]
pub struct CaArguments {
    #[command(flatten)]
    pub database: DatabaseConfig,
    /// Address at which users reach the server; it goes into certificates unless PKI_URL is set
    #[arg(long, env, value_parser = crate::config::parse_http_url)]
    pub public_url: Url,
    #[command(flatten)]
    pub authority: AuthorityConfig,
    #[command(subcommand)]
    pub command: CaCommand,
}

#[derive(Subcommand)]
pub enum CaCommand {
    /// Create a root, an issuing CA and its services, and write the root's encrypted key to a new file
    Create {
        #[command(flatten)]
        settings: SettingsArguments,
        #[command(flatten)]
        root_key: RootKeyArguments,
        #[command(flatten)]
        crl_validity: CrlValidityArguments,
    },
    /// Print the certification request of a new issuing CA, for an external root to sign
    ExportCsr(SettingsArguments),
    /// Activate the issuing CA whose request an external root has signed
    ImportCertificate {
        /// PEM or DER files that hold the issuing certificate and every certificate above it
        #[arg(required = true)]
        certificates: Vec<PathBuf>,
        /// PEM or DER file with the current CRL of a CA above the issuing CA; repeat for each
        #[arg(long = "crl", required = true)]
        crls: Vec<PathBuf>,
    },
    /// Sign a new CRL with the root's key
    IssueRootCrl {
        #[command(flatten)]
        root_key: RootKeyArguments,
        #[command(flatten)]
        crl_validity: CrlValidityArguments,
        /// Serial of a retired issuing CA to revoke, together with all that it certified
        #[arg(long, requires = "reason")]
        revoke: Option<SerialNumber>,
        #[arg(long, requires = "revoke")]
        reason: Option<RevocationReason>,
    },
    /// Store a new CRL of an external root or intermediate CA
    ImportCrl {
        /// PEM or DER file
        crl: PathBuf,
    },
    /// Replace the timestamp, OCSP and seal certificates and their keys
    RotateServices,
    /// Replace the issuing CA with a new one under the same root
    RotateIssuer(RootKeyArguments),
    /// Revoke a user's or a service's certificate and delete its key
    Revoke {
        /// In hexadecimal
        serial: SerialNumber,
        #[arg(long)]
        reason: RevocationReason,
    },
    /// After a restore, revoke again what the last published CRL of an issuing CA lists
    ReapplyCrl {
        /// PEM or DER file
        crl: PathBuf,
    },
    /// List certificates and CRLs with their expiry; fails if any needs the operator
    Status,
}

#[derive(Args)]
pub struct SettingsArguments {
    /// Common name of the issuing CA, up to 53 characters; the root and the services add a word
    #[arg(long)]
    name: String,
    /// Legal name of the operator
    #[arg(long)]
    organization: String,
    /// Object identifier of a certificate policy; repeat for several
    #[arg(long = "certificate-policy")]
    certificate_policies: Vec<String>,
    /// Object identifier of the timestamp policy
    #[arg(long)]
    timestamp_policy: String,
}

impl From<SettingsArguments> for IssuerSettings {
    fn from(arguments: SettingsArguments) -> Self {
        let SettingsArguments { name, organization, certificate_policies, timestamp_policy } =
            arguments;
        Self { name, organization, certificate_policies, timestamp_policy }
    }
}

#[derive(Args)]
pub struct RootKeyArguments {
    /// File of the root's key: encrypted PKCS#8 in PEM
    #[arg(long = "root-key")]
    pub path: PathBuf,
    /// Passphrase of that file, at least 16 characters
    #[arg(long = "root-passphrase", env = "ROOT_PASSPHRASE", hide_env_values = true)]
    pub passphrase: String,
}

#[derive(Args)]
pub struct CrlValidityArguments {
    /// Days until the nextUpdate of the root's CRL
    #[arg(long, default_value_t = 365, value_parser = value_parser!(u16).range(1..))]
    crl_validity_days: u16,
}

impl From<CrlValidityArguments> for TimeDelta {
    fn from(arguments: CrlValidityArguments) -> Self {
        Self::days(arguments.crl_validity_days.into())
    }
}
