use serde_json::json;

use super::TestUser;

/// Creates "PT Kopi Nusantara" with `owner` and `members`, and returns its id.
pub async fn create_organisation(owner: &TestUser, members: &[&TestUser]) -> String {
    let account = owner.post("/accounts", json!({"name": "PT Kopi Nusantara"})).await.expect_ok();
    let account_id = account["id"].as_str().unwrap();
    for member in members {
        let invitation_id = invite_member(owner, account_id, &member.email).await;
        member
            .post(&format!("/membership-invitations/{invitation_id}/accept"), json!({}))
            .await
            .expect_ok();
    }
    account_id.to_owned()
}

/// Returns the invitation's id.
pub async fn invite_member(owner: &TestUser, account_id: &str, contact: &str) -> String {
    let body = json!({"contact": contact, "role": "member"});
    let list = owner.post(&format!("/accounts/{account_id}/invitations"), body).await.expect_ok();
    list["invitations"].as_array().unwrap().last().unwrap()["id"].as_str().unwrap().to_owned()
}
