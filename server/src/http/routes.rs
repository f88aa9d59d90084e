//! The table of API routes, from which both the router and the OpenAPI file are built.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_api(config: &mut ServiceConfig) {
    config.configure(super::accounts::configure);
    config.configure(super::auth::configure);
    config.configure(super::certificates::configure);
    config.configure(super::documents::configure);
    config.configure(super::health::configure);
    config.configure(super::kyc::configure);
    config.configure(super::live::configure);
    config.configure(super::pki::configure);
    config.configure(super::verification::configure);
    config.configure(super::profile::configure);
    config.configure(super::support::configure);
}
