use clap::Args;

use crate::config::DatabaseConfig;
use crate::db::connect;
use crate::db::data_keys::rotate_master_key;
use crate::keyring::MasterKey;

#[derive(Args)]
pub struct RotateArguments {
    #[command(flatten)]
    database: DatabaseConfig,
    /// The next master key: 32 bytes in hexadecimal
    #[arg(long, env, hide_env_values = true)]
    new_master_key: MasterKey,
}

pub async fn run_rotate_master_key_command(arguments: RotateArguments) -> anyhow::Result<()> {
    let mut connection = connect(&arguments.database.database_url).await?;
    rotate_master_key(&mut connection, &arguments.database.master_key, &arguments.new_master_key)
        .await?;
    println!("Rotated. Set MASTER_KEY to the new key and start the servers.");
    Ok(())
}
