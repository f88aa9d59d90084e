//! Grants and revokes the staff role, which no API route can change.

use anyhow::Context;
use clap::{Args, Subcommand};
use url::Url;

use crate::db::connect;
use crate::db::users::{find_user_by_contact, update_staff_role};
use crate::domain::contact::normalize_contact;

#[derive(Subcommand)]
pub enum StaffCommand {
    /// Let a user review identity checks and answer support messages
    Grant(StaffArguments),
    /// Take the staff role away, with immediate effect
    Revoke(StaffArguments),
}

#[derive(Args)]
pub struct StaffArguments {
    /// PostgreSQL address
    #[arg(long, env, hide_env_values = true)]
    database_url: Url,
    /// A verified e-mail address or phone number of the user
    contact: String,
}

pub async fn run_staff_command(command: StaffCommand) -> anyhow::Result<()> {
    let (arguments, is_staff) = match command {
        StaffCommand::Grant(arguments) => (arguments, true),
        StaffCommand::Revoke(arguments) => (arguments, false),
    };
    let contact = normalize_contact(&arguments.contact).ok().with_context(|| {
        format!("{:?} is not an e-mail address or a mobile number", arguments.contact)
    })?;
    let connection = &mut connect(&arguments.database_url).await?;
    let user = find_user_by_contact(connection, &contact)
        .await?
        .with_context(|| format!("no user has verified the contact {contact}"))?;
    update_staff_role(connection, user.id, is_staff).await?;
    println!("{} ({contact}) is {} staff.", user.name, if is_staff { "now" } else { "no longer" });
    Ok(())
}
