//! Everything under `/me`, and registration, which creates it.

mod contacts;
mod details;
mod devices;
mod pin;
mod privacy;
mod wire;

use utoipa_actix_web::service_config::ServiceConfig;
pub use wire::SignatureImage;

pub fn configure(config: &mut ServiceConfig) {
    config.configure(contacts::configure);
    config.configure(details::configure);
    config.configure(devices::configure);
    config.configure(pin::configure);
    config.configure(privacy::configure);
}
