//! What every service receives.

use std::sync::Arc;

use absah_pki::Certificate;
use chrono::{DateTime, SubsecRound, Utc};
use object_store::ObjectStore;
use tokio_util::sync::CancellationToken;

use super::authority::AuthorityStore;
use super::download::DownloadLimiter;
use super::kyc::KycChecker;
use super::live_hub::LiveHub;
use super::verification::read_trust_anchors;
use crate::clock::Clock;
use crate::config::Config;
use crate::cpu_pool::CpuPool;
use crate::db::data_keys::load_keyring;
use crate::db::{Database, connect, run_migrations};
use crate::keyring::Keyring;
use crate::messaging::{MailSender, SmsSender};
use crate::pdf_process::{PdfProcessor, PdfProgram};
use crate::storage::{FileStore, SpoolBudget};

/// The parts that an entry point chooses.
#[derive(Clone)]
pub struct Dependencies {
    pub clock: Arc<dyn Clock>,
    pub kyc_checker: Arc<dyn KycChecker>,
    pub mail_sender: Arc<dyn MailSender>,
    /// `None` turns phone sign-in off.
    pub sms_sender: Option<Arc<dyn SmsSender>>,
    pub object_store: Arc<dyn ObjectStore>,
    pub pdf_program: PdfProgram,
}

pub struct AppState {
    pub config: Config,
    pub dependencies: Dependencies,
    pub database: Database,
    pub keyring: Arc<Keyring>,
    pub authority: AuthorityStore,
    pub files: FileStore,
    pub upload_budget: SpoolBudget,
    /// Separate, so that anonymous verification cannot delay uploads.
    pub verification_budget: SpoolBudget,
    /// For downloads that are generated and not stored.
    pub download_budget: SpoolBudget,
    pub download_limiter: DownloadLimiter,
    pub cpu_pool: CpuPool,
    pub pdf_processor: PdfProcessor,
    /// Other providers' roots, from the operator's directory.
    pub trust_anchors: Vec<Certificate>,
    pub live_hub: LiveHub,
    /// Cancelled when the process starts to shut down.
    pub shutdown: CancellationToken,
}

impl AppState {
    /// Migrates the database and loads its keys.
    pub async fn open(config: Config, dependencies: Dependencies) -> anyhow::Result<Arc<Self>> {
        let anchor_directory = config.trust_anchor_directory.as_deref();
        let trust_anchors =
            anchor_directory.map(read_trust_anchors).transpose()?.unwrap_or_default();
        let database_url = &config.database.database_url;
        run_migrations(database_url).await?;
        let mut connection = connect(database_url).await?;
        let keyring = Arc::new(load_keyring(&mut connection, &config.database.master_key).await?);
        let cpu_pool = CpuPool::default();
        Ok(Arc::new(Self {
            database: Database::new(database_url, config.database_pool_size.get())?,
            authority: AuthorityStore::open(
                &config.authority,
                &config.public_url,
                keyring.clone(),
                dependencies.clock.clone(),
                cpu_pool.clone(),
            )?,
            files: FileStore::new(
                dependencies.object_store.clone(),
                keyring.clone(),
                cpu_pool.clone(),
            ),
            pdf_processor: PdfProcessor::new(dependencies.pdf_program.clone()),
            upload_budget: SpoolBudget::default(),
            verification_budget: SpoolBudget::default(),
            download_budget: SpoolBudget::default(),
            download_limiter: DownloadLimiter::default(),
            live_hub: LiveHub::default(),
            shutdown: CancellationToken::new(),
            trust_anchors,
            keyring,
            cpu_pool,
            dependencies,
            config,
        }))
    }

    /// Returns the current time at PostgreSQL's precision, so that a stored time reads back equal.
    pub fn now(&self) -> DateTime<Utc> {
        self.dependencies.clock.now().trunc_subsecs(6)
    }
}
