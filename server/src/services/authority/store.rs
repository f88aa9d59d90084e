//! What the CA needs besides a database connection, in the server and in operator commands alike.

use std::sync::{Arc, Mutex, PoisonError};

use absah_pki::{KeySize, Pkcs11Token, SoftwareKey};
use anyhow::Context;
use chrono::{DateTime, SubsecRound, Utc};
use uuid::Uuid;
use zeroize::Zeroizing;

use super::Hierarchy;
use crate::clock::Clock;
use crate::config::AuthorityConfig;
use crate::cpu_pool::CpuPool;
use crate::db::{Connection, issuers};
use crate::error::AppResult;
use crate::keyring::Keyring;

pub struct AuthorityStore {
    pub(super) cpu_pool: CpuPool,
    pub(super) repository_url: String,
    /// When present, new issuing keys are generated in it.
    pub(super) token: Option<Pkcs11Token>,
    keyring: Arc<Keyring>,
    clock: Arc<dyn Clock>,
    /// The hierarchy, with the revision at which it was loaded.
    cache: Mutex<Option<(Uuid, Arc<Hierarchy>)>>,
}

impl AuthorityStore {
    /// Logs in to the PKCS#11 token, if `config` names one.
    pub fn open(
        config: &AuthorityConfig,
        public_url: &url::Url,
        keyring: Arc<Keyring>,
        clock: Arc<dyn Clock>,
        cpu_pool: CpuPool,
    ) -> anyhow::Result<Self> {
        let token = match (&config.pkcs11_module, &config.pkcs11_token_label, &config.pkcs11_pin) {
            (Some(module), Some(label), Some(pin)) => Some(
                Pkcs11Token::open(module, label, pin).context("cannot open the PKCS#11 token")?,
            ),
            _ => None,
        };
        let base_url = config.pki_url.as_ref().unwrap_or(public_url);
        let repository_url = format!("{}/pki", base_url.as_str().trim_end_matches('/'));
        Ok(Self { cpu_pool, repository_url, token, keyring, clock, cache: Mutex::default() })
    }

    /// Returns the current hierarchy. It costs one small query unless some process has changed
    /// the CA since the last call.
    pub async fn load_hierarchy(&self, connection: &mut Connection) -> AppResult<Arc<Hierarchy>> {
        let lock_cache = || self.cache.lock().unwrap_or_else(PoisonError::into_inner);
        loop {
            let revision = issuers::get_revision(connection).await?;
            let cached =
                lock_cache().clone().filter(|(cached_revision, _)| *cached_revision == revision);
            if let Some((_, hierarchy)) = cached {
                return Ok(hierarchy);
            }
            let result = Hierarchy::load(connection, self).await;
            // Loading takes several queries, so a rotation between them gives a mixture or an error.
            if issuers::get_revision(connection).await? == revision {
                let hierarchy = Arc::new(result?);
                *lock_cache() = Some((revision, hierarchy.clone()));
                return Ok(hierarchy);
            }
        }
    }

    pub async fn generate_key(&self, size: KeySize) -> AppResult<SoftwareKey> {
        Ok(self.cpu_pool.run(move || SoftwareKey::generate(size)).await??)
    }

    /// Encrypts `key` so that it decrypts only under the same `key_reference`.
    pub fn encrypt_key(&self, key_reference: &str, key: &SoftwareKey) -> AppResult<Vec<u8>> {
        Ok(self.keyring.encrypt(&format_key_context(key_reference), &key.to_pkcs8()?))
    }

    pub async fn decrypt_key(
        &self,
        key_reference: &str,
        encrypted_key: &[u8],
    ) -> AppResult<Arc<SoftwareKey>> {
        let pkcs8 = Zeroizing::new(
            self.keyring.decrypt(&format_key_context(key_reference), encrypted_key)?,
        );
        // Importing checks the key's consistency, which takes modular arithmetic.
        Ok(Arc::new(self.cpu_pool.run(move || SoftwareKey::from_pkcs8(&pkcs8)).await??))
    }

    pub(super) fn now(&self) -> DateTime<Utc> {
        self.clock.now().trunc_subsecs(6)
    }
}

fn format_key_context(key_reference: &str) -> String {
    format!("private key {key_reference}")
}
