//! Background jobs: the apalis worker, what each job does, and the periodic ones.

mod handlers;
mod schedule;
mod worker;

pub use schedule::{enqueue_due_jobs, run_scheduler};
pub use worker::run_worker;
