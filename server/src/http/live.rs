//! The WebSocket that tells the app what to refetch.

use std::time::Duration;

use actix_web::http::header;
use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_ws::{Message, MessageStream, Session};
use futures_util::StreamExt;
use tokio::sync::broadcast::Receiver;
use tokio::time::{Instant, interval_at};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::State;
use super::extractors::get_header;
use crate::db::live_events::LiveEvent;
use crate::error::{AppResult, CommonRefusal};
use crate::services::AppState;
use crate::services::auth::{AuthRefusal, authenticate_token};

const SUBPROTOCOL: &str = "absah";
/// How often the peer is pinged and the session is checked again.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const PEER_TIMEOUT: Duration = Duration::from_secs(75);

pub fn configure(config: &mut ServiceConfig) {
    config.service(open_live_socket);
}

/// Opens a WebSocket whose text frames are `LiveEvent`s.
///
/// A browser cannot set headers on a WebSocket, so offer the subprotocols `absah` and the token.
#[utoipa::path(tag = "live", security(()), responses((status = 101, description = "Connected")))]
#[get("/live")]
async fn open_live_socket(
    state: State,
    request: HttpRequest,
    body: web::Payload,
) -> AppResult<HttpResponse> {
    let token = get_header(&request, header::SEC_WEBSOCKET_PROTOCOL.as_str())
        .and_then(|protocols| protocols.split(',').map(str::trim).find(|&name| name != SUBPROTOCOL))
        .ok_or(AuthRefusal::Unauthenticated)?
        .to_owned();
    let user_id = authenticate_user(&state, &token).await?;
    let (response, mut socket, messages) =
        actix_ws::handle_with_protocols(&request, body, &[SUBPROTOCOL])
            .map_err(|_| CommonRefusal::InvalidRequest)?;
    let mut events = state.live_hub.subscribe(user_id);
    actix_web::rt::spawn(async move {
        let forwarding = forward_events(&state, &token, &mut socket, messages, &mut events);
        // Any outcome ends the socket, and the app reconnects.
        let _ = state.shutdown.run_until_cancelled(forwarding).await;
        state.live_hub.unsubscribe(user_id, events);
        let _ = socket.close(None).await;
    });
    Ok(response)
}

async fn authenticate_user(state: &AppState, token: &str) -> AppResult<Uuid> {
    let session = authenticate_token(state, token).await?.session;
    if session.is_locked {
        return Err(AuthRefusal::SessionLocked.into());
    }
    Ok(session.user_id.ok_or(AuthRefusal::RegistrationRequired)?)
}

/// Returns when the peer leaves or stops answering, or the session ends.
async fn forward_events(
    state: &AppState,
    token: &str,
    socket: &mut Session,
    mut messages: MessageStream,
    events: &mut Receiver<LiveEvent>,
) -> anyhow::Result<()> {
    let mut last_heard_at = Instant::now();
    let mut pings = interval_at(last_heard_at + PING_INTERVAL, PING_INTERVAL);
    while last_heard_at.elapsed() < PEER_TIMEOUT {
        tokio::select! {
            event = events.recv() => {
                // The only error is that this socket fell behind.
                socket.text(serde_json::to_string(&event.unwrap_or(LiveEvent::Resync))?).await?;
            }
            message = messages.next() => {
                last_heard_at = Instant::now();
                match message.transpose()? {
                    None | Some(Message::Close(_)) => break,
                    Some(Message::Ping(payload)) => socket.pong(&payload).await?,
                    Some(_) => {}
                }
            }
            _ = pings.tick() => {
                authenticate_user(state, token).await?;
                socket.ping(b"").await?;
            }
        }
    }
    Ok(())
}
