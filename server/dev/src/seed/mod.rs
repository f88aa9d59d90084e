//! Test logins and their sample data, created once in an empty database.

use absah_server::db::users::find_user_by_contact;
use absah_server::error::AppResult;
use absah_server::localization::Locale;
use absah_server::services::AppState;

use crate::users::{NewTestUser, create_test_user};

pub struct TestLogin {
    pub name: &'static str,
    pub email: &'static str,
    pub is_verified: bool,
    pub is_staff: bool,
}

pub const TEST_LOGINS: [TestLogin; 6] = [
    TestLogin {
        name: "Siti Rahmawati",
        email: "siti@example.com",
        is_verified: true,
        is_staff: false,
    },
    TestLogin {
        name: "Budi Santoso",
        email: "budi@example.com",
        is_verified: true,
        is_staff: false,
    },
    TestLogin {
        name: "Wayan Sudiarta",
        email: "wayan@example.com",
        is_verified: true,
        is_staff: false,
    },
    TestLogin {
        name: "Dewi Lestari",
        email: "dewi@example.com",
        is_verified: true,
        is_staff: false,
    },
    TestLogin {
        name: "Sukarni",
        email: "sukarni@example.com",
        is_verified: false,
        is_staff: false,
    },
    TestLogin {
        name: "Rina Kusuma",
        email: "staff@example.com",
        is_verified: true,
        is_staff: true,
    },
];

pub async fn seed_database(state: &AppState) -> AppResult<()> {
    if find_user_by_contact(&mut *state.database.get().await?, TEST_LOGINS[0].email)
        .await?
        .is_some()
    {
        return Ok(());
    }
    for login in &TEST_LOGINS {
        let user = NewTestUser {
            name: login.name.to_owned(),
            email: login.email.to_owned(),
            is_verified: login.is_verified,
            is_staff: login.is_staff,
            locale: Locale::Id,
            ..NewTestUser::default()
        };
        create_test_user(state, &user).await?;
    }
    Ok(())
}
