//! The link that invites someone who is not registered.

use actix_web::get;
use actix_web::web::{Json, Path};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::domain::contact::{Channel, get_channel, mask_contact};
use crate::error::AppResult;
use crate::http::State;
use crate::services::auth::Caller;
use crate::services::documents::{self, InvitationDetail};

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_invitation);
}

/// The ids are `null` unless the caller is signed in and holds the invited contact.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Invitation {
    sender_name: String,
    masked_contact: String,
    channel: Channel,
    #[schema(required)]
    document_id: Option<Uuid>,
    #[schema(required)]
    account_id: Option<Uuid>,
}

/// Says who sent an invitation, and to which contact. The link alone grants no access.
#[utoipa::path(
    tag = "documents",
    security((), ("bearer" = [])),
    responses((status = 200, description = "OK", body = Invitation)),
)]
#[get("/invitations/{token}")]
async fn get_invitation(
    state: State,
    caller: Option<Caller>,
    token: Path<String>,
) -> AppResult<Json<Invitation>> {
    let InvitationDetail { sender_name, step } = documents::get_invitation(&state, &token).await?;
    let is_holder = caller.is_some_and(|caller| step.user_id == Some(caller.user.id));
    Ok(Json(Invitation {
        sender_name,
        masked_contact: mask_contact(&step.contact),
        channel: get_channel(&step.contact),
        document_id: is_holder.then_some(step.document_id),
        account_id: step.account_id.filter(|_| is_holder),
    }))
}
