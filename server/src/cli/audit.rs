//! Checks the evidence that the database holds.

use crate::db::connect;
use crate::services::documents::verify_audit_chains;

#[derive(clap::Args)]
pub struct VerifyArguments {
    /// PostgreSQL address; a read-only role or a replica is enough
    #[arg(long, env, hide_env_values = true)]
    database_url: url::Url,
}

/// Prints each broken chain, and fails if there is one.
pub async fn run_verify_audit_command(arguments: VerifyArguments) -> anyhow::Result<()> {
    let report = verify_audit_chains(&mut connect(&arguments.database_url).await?).await?;
    for (document_id, error) in &report.broken_chains {
        println!("Document {document_id}: {error}");
    }
    let (broken_count, document_count) = (report.broken_chains.len(), report.document_count);
    anyhow::ensure!(
        broken_count == 0,
        "{broken_count} of {document_count} audit chains are broken"
    );
    println!("All {document_count} audit chains are intact.");
    Ok(())
}
