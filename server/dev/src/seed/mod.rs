//! Test logins and their sample data, created once in an empty database.

mod articles;
mod contract;
mod documents;
mod samples;

use std::collections::HashMap;

use absah_server::db::users::find_user_by_contact;
use absah_server::domain::account::AccountRole;
use absah_server::error::AppResult;
use absah_server::localization::Locale;
use absah_server::services::{AppState, accounts};
use uuid::Uuid;

use self::documents::DocumentSeeder;
pub use self::documents::compute_seeding_duration;
use crate::fakes::Fakes;
use crate::users::{NewTestUser, TestSession, create_test_user};

#[derive(Clone, Copy)]
pub struct TestLogin {
    pub name: &'static str,
    pub email: &'static str,
    pub is_verified: bool,
    pub is_staff: bool,
}

impl TestLogin {
    const fn new(name: &'static str, email: &'static str) -> Self {
        Self { name, email, is_verified: true, is_staff: false }
    }
}

const SITI: TestLogin = TestLogin::new("Siti Rahmawati", "siti@example.com");
const BUDI: TestLogin = TestLogin::new("Budi Santoso", "budi@example.com");
const WAYAN: TestLogin = TestLogin::new("Wayan Sudiarta", "wayan@example.com");
const DEWI: TestLogin = TestLogin::new("Dewi Lestari", "dewi@example.com");
const SUKARNI: TestLogin =
    TestLogin { is_verified: false, ..TestLogin::new("Sukarni", "sukarni@example.com") };
const RINA: TestLogin =
    TestLogin { is_staff: true, ..TestLogin::new("Rina Kusuma", "staff@example.com") };

pub const TEST_LOGINS: [TestLogin; 6] = [SITI, BUDI, WAYAN, DEWI, SUKARNI, RINA];

/// Creates the logins, an organisation and the sample documents. Their history starts
/// [`compute_seeding_duration`] ago, so the CA must be at least that old.
pub async fn seed_database(state: &AppState, fakes: &Fakes) -> AppResult<()> {
    if find_user_by_contact(&mut *state.database.get().await?, SITI.email).await?.is_some() {
        return Ok(());
    }
    fakes.clock.advance(-compute_seeding_duration());
    let mut sessions = HashMap::new();
    for login in &TEST_LOGINS {
        let user = NewTestUser {
            name: login.name.to_owned(),
            email: login.email.to_owned(),
            is_verified: login.is_verified,
            is_staff: login.is_staff,
            locale: Locale::Id,
            ..NewTestUser::default()
        };
        sessions.insert(login.email, create_test_user(state, &user).await?);
    }
    let organisation_id =
        create_organisation(state, &sessions[SITI.email], &sessions[BUDI.email]).await?;
    let member_emails = &[SITI.email, BUDI.email];
    DocumentSeeder { state, fakes, sessions: &sessions, organisation_id, member_emails }
        .create_samples()
        .await?;
    fakes.messages.clear_messages();
    Ok(())
}

async fn create_organisation(
    state: &AppState,
    owner: &TestSession,
    member: &TestSession,
) -> AppResult<Uuid> {
    let (owner, member) = (owner.load_caller(state).await?, member.load_caller(state).await?);
    let account = accounts::create_organisation(state, &owner, "PT Kopi Nusantara").await?;
    let contact = &member.session.contact;
    accounts::invite_member(state, &owner, account.id, contact, AccountRole::Member).await?;
    for invitation in accounts::list_invitations(state, &member).await? {
        accounts::accept_invitation(state, &member, invitation.id).await?;
    }
    Ok(account.id)
}
