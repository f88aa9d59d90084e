//! The routes of documents, signing challenges, invitations and the public status page.

mod allowed_actions;
mod document;
mod downloads;
mod drafts;
mod invitations;
mod lists;
mod request;
mod signing;
mod status_page;
mod steps;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .configure(lists::configure)
        .configure(drafts::configure)
        .configure(steps::configure)
        .configure(signing::configure)
        .configure(downloads::configure)
        .configure(invitations::configure)
        .configure(status_page::configure);
}
