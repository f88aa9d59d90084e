//! The commands of the production binary.

mod audit;
mod ca;
mod master_key;
mod serve;
mod staff;

use clap::{Parser, Subcommand};

use crate::http::render_openapi;
use crate::pdf_process::{CHILD_SUBCOMMAND, run_child};

#[derive(Parser)]
#[command(name = "absah-server", version, about)]
pub struct Cli {
    #[command(subcommand)]
    pub command: Command,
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

pub fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(arguments) => block_on(serve::serve(*arguments)),
        Command::Ca(arguments) => block_on(ca::run_ca_command(*arguments)),
        Command::RotateMasterKey(arguments) => block_on(master_key::rotate(arguments)),
        Command::Staff(command) => block_on(staff::run_staff_command(command)),
        Command::ProcessPdf => run_child(),
        Command::VerifyAudit(arguments) => block_on(audit::verify(arguments)),
        Command::Openapi => {
            println!("{}", render_openapi()?);
            Ok(())
        }
    }
}

fn block_on(command: impl Future<Output = anyhow::Result<()>>) -> anyhow::Result<()> {
    tokio::runtime::Runtime::new()?.block_on(command)
}
