//! Identity checks, their review by staff, and Forgot PIN.

mod cases;
mod checks;
mod pin_reset;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config.configure(checks::configure).configure(cases::configure).configure(pin_reset::configure);
}
