//! The commands of the production binary.

mod audit;
mod ca;
mod master_key;
mod serve;
mod staff;
mod startup_checks;

use clap::error::{ContextKind, ContextValue, ErrorKind};
use clap::{Parser, Subcommand};

use crate::http::render_openapi;
use crate::pdf_process::{CHILD_SUBCOMMAND, run_child};

#[derive(Parser)]
#[command(name = "absah-server", version, about)]
struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
pub enum Command {
    /// Migrate the database, then serve the API and run background jobs
    Serve(Box<serve::ServeArguments>),
    /// Create, inspect and maintain the certification authority
    Ca(Box<ca::CaArguments>),
    /// Protect all stored keys and files with a new master key; stop the servers first
    RotateMasterKey(master_key::RotateArguments),
    /// Manage who reviews identity checks and answers support messages
    #[command(subcommand)]
    Staff(staff::StaffCommand),
    /// Check the hash chain of every document's audit events
    VerifyAudit(audit::VerifyArguments),
    /// Print the OpenAPI document
    Openapi,
    #[command(name = CHILD_SUBCOMMAND, hide = true)]
    ProcessPdf,
}

/// Parses the arguments and the environment, or exits. An invalid value is not printed, because a
/// mistyped key or address is still a secret.
pub fn parse_command() -> Command {
    Cli::try_parse().map(|cli| cli.command).unwrap_or_else(|mut error| {
        if error.kind() == ErrorKind::ValueValidation {
            error.insert(ContextKind::InvalidValue, ContextValue::String("(hidden)".to_owned()));
        }
        error.exit()
    })
}

pub fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(arguments) => block_on(serve::serve(*arguments)),
        Command::Ca(arguments) => block_on(ca::run_ca_command(*arguments)),
        Command::RotateMasterKey(arguments) => {
            block_on(master_key::run_rotate_master_key_command(arguments))
        }
        Command::Staff(command) => block_on(staff::run_staff_command(command)),
        Command::ProcessPdf => run_child(),
        Command::VerifyAudit(arguments) => block_on(audit::run_verify_audit_command(arguments)),
        Command::Openapi => {
            println!("{}", render_openapi()?);
            Ok(())
        }
    }
}

fn block_on(command: impl Future<Output = anyhow::Result<()>>) -> anyhow::Result<()> {
    tokio::runtime::Runtime::new()?.block_on(command)
}

#[cfg(test)]
mod tests {
    use clap::CommandFactory;

    use super::*;

    fn list_variables(command: &clap::Command) -> Vec<String> {
        let variables = command.get_arguments().filter_map(|argument| argument.get_env()?.to_str());
        variables
            .map(str::to_owned)
            .chain(command.get_subcommands().flat_map(list_variables))
            .collect()
    }

    #[test]
    fn the_operation_page_lists_every_environment_variable() {
        let page = include_str!("../../../docs/operation.md");

        let variables = list_variables(&Cli::command());

        assert!(!variables.is_empty());
        for name in variables {
            assert!(page.contains(&format!("`{name}`")), "{name} is not in docs/operation.md");
        }
    }
}
