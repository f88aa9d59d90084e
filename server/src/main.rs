//! The production entry point.

use absah_server::cli::{parse_command, run_command};

fn main() -> anyhow::Result<()> {
    run_command(parse_command())
}
