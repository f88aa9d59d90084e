use std::time::Duration;

use futures_util::StreamExt;
use serde_json::Value;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::client::IntoClientRequest;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{TestApp, TestClient, wait_until};

const EVENT_TIMEOUT: Duration = Duration::from_secs(60);

pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    /// Connects once the server listens to PostgreSQL, so that no later event is missed.
    pub async fn connect(app: &TestApp, client: &TestClient) -> Result<Self, Error> {
        let listeners = "pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN absah_live' AND state = 'idle'";
        wait_until("the server listens", async || app.count_rows(listeners).await > 0).await;
        Self::open(&app.base_url, client).await
    }

    pub async fn open(base_url: &str, client: &TestClient) -> Result<Self, Error> {
        let mut request =
            format!("{}/live", base_url.replace("http", "ws")).into_client_request()?;
        let protocols = format!("absah, {}", client.token.as_deref().unwrap_or_default());
        request.headers_mut().insert("sec-websocket-protocol", protocols.parse().unwrap());
        Ok(Self(connect_async(request).await?.0))
    }

    /// Skips events of other types, and fails the test after a timeout.
    pub async fn wait_for_event(&mut self, event_type: &str) -> Value {
        let receive = async {
            loop {
                if let Message::Text(text) = self.0.next().await.unwrap().unwrap() {
                    let event: Value = serde_json::from_str(&text).unwrap();
                    if event["type"] == event_type {
                        return event;
                    }
                }
            }
        };
        tokio::time::timeout(EVENT_TIMEOUT, receive).await.expect("the event arrives")
    }
}
