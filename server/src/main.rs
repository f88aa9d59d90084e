//! The production entry point.

use absah_server::cli::{Cli, run_command};
use clap::Parser;

fn main() -> anyhow::Result<()> {
    run_command(Cli::parse().command)
}
