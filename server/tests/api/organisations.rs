use serde_json::json;

use crate::support::{TestApp, TestUser, create_organisation, invite_member};

struct Fixture {
    app: TestApp,
    owner: TestUser,
    member: TestUser,
    account_id: String,
}

impl Fixture {
    async fn create() -> Self {
        let app = TestApp::start().await;
        let owner = app.create_user("Siti").await;
        let member = app.create_user("Budi").await;
        let account_id = create_organisation(&owner, &[&member]).await;
        Self { app, owner, member, account_id }
    }

    fn get_member_path(&self, user: &TestUser) -> String {
        format!("/accounts/{}/members/{}", self.account_id, user.id)
    }
}

#[tokio::test]
async fn lists_personal_first_and_then_the_organisation() {
    let fixture = Fixture::create().await;

    let accounts = &fixture.member.get("/accounts").await.expect_ok()["accounts"];

    assert_eq!(
        json!([
            accounts[0]["type"],
            accounts[1]["name"],
            accounts[1]["role"],
            accounts[1]["memberCount"]
        ]),
        json!(["personal", "PT Kopi Nusantara", "member", 2])
    );
}

#[tokio::test]
async fn an_owner_renames_the_organisation() {
    let Fixture { app: _app, owner, member, account_id } = Fixture::create().await;

    owner.patch(&format!("/accounts/{account_id}"), json!({"name": " PT Teh "})).await.expect_ok();

    assert_eq!(member.get("/accounts").await.expect_ok()["accounts"][1]["name"], "PT Teh");
}

#[tokio::test]
async fn lets_only_an_owner_rename() {
    let fixture = Fixture::create().await;
    let path = format!("/accounts/{}", fixture.account_id);

    let response = fixture.member.patch(&path, json!({"name": "PT Teh"})).await;

    response.expect_refusal(403, "owner_required");
}

#[tokio::test]
async fn grants_no_access_before_the_invitation_is_accepted() {
    let Fixture { app, owner, account_id, .. } = Fixture::create().await;
    let dewi = app.create_user("Dewi").await;

    invite_member(&owner, &account_id, &dewi.email).await;

    dewi.in_account(&account_id).get("/me").await.expect_refusal(403, "account_access_denied");
}

#[tokio::test]
async fn shows_an_invitation_to_someone_who_registers_later() {
    let Fixture { app, owner, account_id, .. } = Fixture::create().await;
    invite_member(&owner, &account_id, " Dewi@Example.com").await;

    let dewi = app.create_user("Dewi").await;

    assert_eq!(dewi.get("/accounts").await.expect_ok()["invitations"][0]["inviterName"], "Siti");
}

#[tokio::test]
async fn an_invitation_links_to_a_path_that_opens_the_phone_app() {
    let Fixture { app, member, .. } = Fixture::create().await;

    let messages = app.list_messages(&member.email).await;

    assert!(messages[0].body.contains(&format!("{}/app/", app.base_url)), "{messages:?}");
}

#[tokio::test]
async fn lets_only_the_invitee_accept() {
    let Fixture { app, owner, account_id, .. } = Fixture::create().await;
    let wayan = app.create_user("Wayan").await;
    let invitation_id = invite_member(&owner, &account_id, "dewi@example.com").await;

    let response =
        wayan.post(&format!("/membership-invitations/{invitation_id}/accept"), json!({})).await;

    response.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn does_not_reveal_that_an_invited_contact_is_a_members() {
    let Fixture { app: _app, owner, member, account_id } = Fixture::create().await;
    let body = json!({"contact": member.email, "role": "member"});

    let list = owner.post(&format!("/accounts/{account_id}/invitations"), body).await.expect_ok();

    assert_eq!(list["invitations"][0]["contact"], member.email);
}

#[tokio::test]
async fn keeps_the_role_of_a_member_who_accepts_another_invitation() {
    let Fixture { app: _app, owner, member, account_id } = Fixture::create().await;
    let body = json!({"contact": member.email, "role": "owner"});
    let list = owner.post(&format!("/accounts/{account_id}/invitations"), body).await.expect_ok();
    let invitation_id = list["invitations"][0]["id"].as_str().unwrap();

    let path = format!("/membership-invitations/{invitation_id}/accept");
    let account = member.post(&path, json!({})).await.expect_ok();

    assert_eq!(account["role"], "member");
}

#[tokio::test]
async fn refuses_to_invite_the_owners_own_contact() {
    let Fixture { app: _app, owner, account_id, .. } = Fixture::create().await;
    let body = json!({"contact": owner.email, "role": "member"});

    let response = owner.post(&format!("/accounts/{account_id}/invitations"), body).await;

    response.expect_refusal(409, "already_member");
}

#[tokio::test]
async fn closes_a_refused_invitation() {
    let Fixture { app, owner, account_id, .. } = Fixture::create().await;
    let dewi = app.create_user("Dewi").await;
    let path = format!(
        "/membership-invitations/{}",
        invite_member(&owner, &account_id, &dewi.email).await
    );

    dewi.post(&format!("{path}/refuse"), json!({})).await.expect_ok();

    dewi.post(&format!("{path}/accept"), json!({})).await.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn closes_a_withdrawn_invitation() {
    let Fixture { app, owner, account_id, .. } = Fixture::create().await;
    let dewi = app.create_user("Dewi").await;
    let invitation_id = invite_member(&owner, &account_id, &dewi.email).await;

    owner.delete(&format!("/accounts/{account_id}/invitations/{invitation_id}")).await.expect_ok();

    assert_eq!(dewi.get("/accounts").await.expect_ok()["invitations"], json!([]));
}

#[tokio::test]
async fn lets_only_an_owner_invite() {
    let fixture = Fixture::create().await;
    let body = json!({"contact": "dewi@example.com", "role": "member"});

    let response =
        fixture.member.post(&format!("/accounts/{}/invitations", fixture.account_id), body).await;

    response.expect_refusal(403, "owner_required");
}

#[tokio::test]
async fn refuses_members_for_a_personal_account() {
    let fixture = Fixture::create().await;
    let path = format!("/accounts/{}/invitations", fixture.owner.personal_account_id);

    let response =
        fixture.owner.post(&path, json!({"contact": "dewi@example.com", "role": "member"})).await;

    response.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn does_not_let_a_member_promote_themself() {
    let fixture = Fixture::create().await;

    let response = fixture
        .member
        .patch(&fixture.get_member_path(&fixture.member), json!({"role": "owner"}))
        .await;

    response.expect_refusal(403, "owner_required");
}

#[tokio::test]
async fn hides_the_members_from_a_stranger() {
    let fixture = Fixture::create().await;
    let dewi = fixture.app.create_user("Dewi").await;

    dewi.get(&format!("/accounts/{}/members", fixture.account_id))
        .await
        .expect_refusal(404, "not_found");
}

#[tokio::test]
async fn ends_the_access_of_a_removed_member_at_once() {
    let fixture = Fixture::create().await;

    fixture.owner.delete(&fixture.get_member_path(&fixture.member)).await.expect_ok();

    fixture
        .member
        .in_account(&fixture.account_id)
        .get("/me")
        .await
        .expect_refusal(403, "account_access_denied");
}

#[tokio::test]
async fn does_not_let_the_last_owner_leave() {
    let fixture = Fixture::create().await;

    fixture
        .owner
        .delete(&fixture.get_member_path(&fixture.owner))
        .await
        .expect_refusal(409, "last_owner");
}

#[tokio::test]
async fn keeps_one_of_two_owners_who_leave_together() {
    let fixture = Fixture::create().await;
    let (owner_path, member_path) =
        (fixture.get_member_path(&fixture.owner), fixture.get_member_path(&fixture.member));
    fixture.owner.patch(&member_path, json!({"role": "owner"})).await.expect_ok();

    let (first, second) =
        tokio::join!(fixture.owner.delete(&owner_path), fixture.member.delete(&member_path));

    assert_eq!([first.status.min(second.status), first.status.max(second.status)], [204, 409]);
}

#[tokio::test]
async fn closes_the_invitations_of_an_owner_who_becomes_a_member() {
    let fixture = Fixture::create().await;
    let Fixture { owner, member, account_id, .. } = &fixture;
    owner.patch(&fixture.get_member_path(member), json!({"role": "owner"})).await.expect_ok();
    invite_member(member, account_id, "dewi@example.com").await;

    let response = owner.patch(&fixture.get_member_path(member), json!({"role": "member"})).await;

    assert_eq!(response.expect_ok()["invitations"], json!([]));
}
