mod access;
mod concurrency;
mod downloads;
mod drafts;
mod evidence;
mod invitations;
mod lists;
mod organisations;
mod review;
mod schedule;
mod signing;
mod status_page;
mod uploads;

use crate::support::{TestApp, TestUser};

/// A server with three verified users. By convention, Siti is the sender.
struct Parties {
    app: TestApp,
    siti: TestUser,
    budi: TestUser,
    wayan: TestUser,
}

async fn create_parties() -> Parties {
    let app = TestApp::start().await;
    let (siti, budi, wayan) = tokio::join!(
        app.create_user("Siti Rahmawati"),
        app.create_user("Budi Santoso"),
        app.create_user("Wayan Sudiarta"),
    );
    Parties { app, siti, budi, wayan }
}
