//! Passes `NOTIFY` messages on to this process's open sockets.

use std::collections::HashMap;
use std::pin::pin;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use anyhow::Context;
use diesel_async::SimpleAsyncConnection;
use futures_util::TryStreamExt;
use tokio::sync::broadcast;
use uuid::Uuid;

use super::AppState;
use crate::db::connect;
use crate::db::live_events::{LIVE_CHANNEL, LiveEvent, LiveNotification};

/// Events that a socket may fall behind before it is told to resync instead.
const EVENT_BUFFER_SIZE: usize = 32;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// After this long without an event, the connection is probed, since a cut can be silent.
const PROBE_INTERVAL: Duration = Duration::from_secs(30);

#[derive(Default)]
pub struct LiveHub {
    senders: Mutex<HashMap<Uuid, broadcast::Sender<LiveEvent>>>,
}

impl LiveHub {
    pub fn subscribe(&self, user_id: Uuid) -> broadcast::Receiver<LiveEvent> {
        self.lock_senders()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(EVENT_BUFFER_SIZE))
            .subscribe()
    }

    /// Forgets the user once their last receiver is dropped.
    pub fn unsubscribe(&self, user_id: Uuid, receiver: broadcast::Receiver<LiveEvent>) {
        drop(receiver);
        let mut senders = self.lock_senders();
        if senders.get(&user_id).is_some_and(|sender| sender.receiver_count() == 0) {
            senders.remove(&user_id);
        }
    }

    fn dispatch(&self, notification: &LiveNotification) {
        let senders = self.lock_senders();
        for sender in notification.user_ids.iter().filter_map(|user_id| senders.get(user_id)) {
            // An error means only that the socket has just closed.
            let _ = sender.send(notification.event.clone());
        }
    }

    fn request_resync(&self) {
        let user_ids = self.lock_senders().keys().copied().collect();
        self.dispatch(&LiveNotification { user_ids, event: LiveEvent::Resync });
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, broadcast::Sender<LiveEvent>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Listens until the task is aborted, and reconnects after any failure.
pub async fn run_live_listener(state: Arc<AppState>) {
    loop {
        if let Err(error) = forward_notifications(&state).await {
            tracing::warn!("live updates are interrupted: {error:#}");
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

async fn forward_notifications(state: &AppState) -> anyhow::Result<()> {
    let mut connection = connect(&state.config.database.database_url).await?;
    let listen_statement = format!("LISTEN {LIVE_CHANNEL}");
    connection.batch_execute(&listen_statement).await?;
    // Whatever was published before `LISTEN` took effect is lost.
    state.live_hub.request_resync();
    loop {
        let next = {
            let mut notifications = pin!(connection.notifications_stream());
            tokio::time::timeout(PROBE_INTERVAL, notifications.try_next()).await
        };
        match next {
            Ok(notification) => {
                let notification = notification?.context("PostgreSQL closed the connection")?;
                state.live_hub.dispatch(&serde_json::from_str(&notification.payload)?);
            }
            Err(_) => {
                tokio::time::timeout(PROBE_INTERVAL, connection.batch_execute(&listen_statement))
                    .await??
            }
        }
    }
}
