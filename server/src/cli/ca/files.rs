//! The files that `absah-server ca` reads and writes.

use std::fs::{self, OpenOptions};
use std::io::Write;
use std::os::unix::fs::OpenOptionsExt;
use std::path::{Path, PathBuf};
use std::sync::Arc;

use absah_pki::{Certificate, Crl, PkiError, SoftwareKey};
use anyhow::{Context, ensure};

use super::arguments::RootKeyArguments;

const MIN_PASSPHRASE_LENGTH: usize = 16;
const OWNER_READ_WRITE: u32 = 0o600;

pub fn read_certificates(paths: &[PathBuf]) -> anyhow::Result<Vec<Certificate>> {
    let bundles = paths.iter().map(|path| parse_file(path, Certificate::from_file_contents));
    Ok(bundles.collect::<anyhow::Result<Vec<_>>>()?.concat())
}

pub fn read_crl(path: &Path) -> anyhow::Result<Crl> {
    parse_file(path, Crl::from_file_contents)
}

pub fn read_root_key(arguments: &RootKeyArguments) -> anyhow::Result<Arc<SoftwareKey>> {
    let decrypt = |pem: &[u8]| {
        SoftwareKey::from_encrypted_pem(&String::from_utf8_lossy(pem), &arguments.passphrase)
    };
    parse_file(&arguments.path, decrypt).map(Arc::new)
}

/// Writes a new file that only its owner can read, and syncs it to disk. Never overwrites.
pub fn write_root_key(arguments: &RootKeyArguments, key: &SoftwareKey) -> anyhow::Result<()> {
    let RootKeyArguments { path, passphrase } = arguments;
    ensure!(
        passphrase.chars().count() >= MIN_PASSPHRASE_LENGTH,
        "ROOT_PASSPHRASE must have at least {MIN_PASSPHRASE_LENGTH} characters"
    );
    let pem = key.to_encrypted_pem(passphrase)?;
    (OpenOptions::new().write(true).create_new(true).mode(OWNER_READ_WRITE).open(path))
        .and_then(|mut file| file.write_all(pem.as_bytes()).and_then(|()| file.sync_all()))
        .with_context(|| format!("cannot create {}", path.display()))
}

fn parse_file<T>(
    path: &Path,
    parse: impl FnOnce(&[u8]) -> Result<T, PkiError>,
) -> anyhow::Result<T> {
    let format_context = || format!("cannot read {}", path.display());
    parse(&fs::read(path).with_context(format_context)?).with_context(format_context)
}
