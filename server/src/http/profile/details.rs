use actix_web::web::Json;
use actix_web::{get, patch, post, put};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::wire::{Me, respond_with_profile};
use crate::error::AppResult;
use crate::http::State;
use crate::localization::Locale;
use crate::services::auth::{
    self, AuthenticatedSession, Caller, Client, IdentityInput, RegistrationInput,
};
use crate::services::profile::{self, SignatureInput};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(register_user)
        .service(get_profile)
        .service(change_locale)
        .service(correct_registration)
        .service(save_signature);
}

#[derive(Deserialize, ToSchema)]
struct LocaleBody {
    locale: Locale,
}

/// Creates the user. `email` or `phone` must be the contact that the session signed in with.
#[utoipa::path(tag = "auth", responses((status = 200, description = "Registered", body = Me)))]
#[post("/auth/register")]
async fn register_user(
    state: State,
    authenticated: AuthenticatedSession,
    client: Client,
    body: Json<RegistrationInput>,
) -> AppResult<Json<Me>> {
    auth::register_user(&state, &authenticated.session, client.locale, &body).await?;
    respond_with_profile(&state, authenticated.session.id).await
}

#[utoipa::path(tag = "profile", responses((status = 200, description = "OK", body = Me)))]
#[get("/me")]
async fn get_profile(state: State, caller: Caller) -> AppResult<Json<Me>> {
    respond_with_profile(&state, caller.session.id).await
}

/// Sets the language of the user's notifications.
#[utoipa::path(tag = "profile", responses((status = 200, description = "Saved", body = Me)))]
#[patch("/me")]
async fn change_locale(
    state: State,
    caller: Caller,
    body: Json<LocaleBody>,
) -> AppResult<Json<Me>> {
    profile::change_locale(&state, &caller, body.locale).await?;
    respond_with_profile(&state, caller.session.id).await
}

/// Corrects the stated identity, before a check or after a rejection.
#[utoipa::path(tag = "profile", responses((status = 200, description = "Saved", body = Me)))]
#[put("/me/registration")]
async fn correct_registration(
    state: State,
    caller: Caller,
    body: Json<IdentityInput>,
) -> AppResult<Json<Me>> {
    profile::correct_registration(&state, &caller, &body).await?;
    respond_with_profile(&state, caller.session.id).await
}

#[utoipa::path(tag = "profile", responses((status = 200, description = "Saved", body = Me)))]
#[put("/me/signature")]
async fn save_signature(
    state: State,
    caller: Caller,
    body: Json<SignatureInput>,
) -> AppResult<Json<Me>> {
    profile::save_signature(&state, &caller, body.into_inner()).await?;
    respond_with_profile(&state, caller.session.id).await
}
