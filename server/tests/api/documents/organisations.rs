use absah_dev::users::TEST_PIN;
use serde_json::json;

use super::{Parties, create_parties};
use crate::support::documents::*;
use crate::support::{self, TestUser};

/// Siti owns the organisation and Budi is a member. Wayan is outside it.
struct Organisation {
    parties: Parties,
    id: String,
    owner: TestUser,
    member: TestUser,
}

async fn create_organisation() -> Organisation {
    let parties = create_parties().await;
    let id = support::create_organisation(&parties.siti, &[&parties.budi]).await;
    let (owner, member) = (parties.siti.in_account(&id), parties.budi.in_account(&id));
    Organisation { parties, id, owner, member }
}

impl Organisation {
    fn build_member_path(&self) -> String {
        format!("/accounts/{}/members/{}", self.id, self.member.id)
    }

    async fn remove_member(&self) {
        self.owner.delete(&self.build_member_path()).await.expect_ok();
    }
}

#[tokio::test]
async fn each_account_holds_only_its_own_documents() {
    let Organisation { parties, id, owner, .. } = create_organisation().await;

    let (personal_draft, company_draft) =
        (parties.siti.create_draft().await, owner.create_draft().await);

    let list_ids =
        async |query: &str| pluck(&parties.siti.list_documents(query).await["items"], "id");
    assert_eq!(list_ids("").await, json!([personal_draft.get_id()]));
    assert_eq!(list_ids(&format!("accountId={id}")).await, json!([company_draft.get_id()]));
    owner.get(&personal_draft.build_path("")).await.expect_refusal(404, "not_found");
    parties.siti.get(&company_draft.build_path("")).await.expect_refusal(404, "not_found");
}

#[tokio::test]
async fn a_draft_is_sent_under_the_current_name_of_its_organisation() {
    let Organisation { parties, id, owner, .. } = create_organisation().await;
    let draft = owner.create_draft().await;
    owner.patch(&format!("/accounts/{id}"), json!({"name": "PT Teh"})).await.expect_ok();

    owner.send_draft(&draft, "serial", &[as_signer(&parties.wayan)]).await;

    let mail = &parties.app.list_messages(&parties.wayan.email).await[0];
    assert!(mail.body.contains("(PT Teh)"), "{}", mail.body);
}

#[tokio::test]
async fn refuses_to_list_the_account_of_others() {
    let Organisation { parties, id, .. } = create_organisation().await;

    let response = parties.wayan.get(&format!("/documents?accountId={id}")).await;

    response.expect_refusal(403, "account_access_denied");
}

#[tokio::test]
async fn a_member_receives_in_the_organisation_and_others_in_personal() {
    let Organisation { parties, owner, member, .. } = create_organisation().await;

    owner.send_document("parallel", &[as_signer(&member), as_signer(&parties.wayan)]).await;

    let count_waiting = async |user: &TestUser| {
        pluck(&user.get("/accounts").await.expect_ok()["accounts"], "waitingDocumentCount")
    };
    assert_eq!(count_waiting(&parties.budi).await, json!([0, 1]));
    assert_eq!(count_waiting(&parties.wayan).await, json!([1]));
}

#[tokio::test]
async fn an_owner_reads_what_a_member_sent_but_not_their_drafts() {
    let Organisation { parties, owner, member, .. } = create_organisation().await;
    let draft = member.create_draft().await;

    let document = member.send_document("serial", &[as_signer(&parties.wayan)]).await;

    assert_eq!(pluck(&owner.list_documents("").await["items"], "id"), json!([document.get_id()]));
    assert_eq!(owner.download(&document, "file").await, create_blank_pdf(2));
    owner.get(&draft.build_path("")).await.expect_refusal(404, "not_found");
    owner
        .post_action(&document, "cancel", json!({}))
        .await
        .expect_refusal(403, "action_not_allowed");
}

#[tokio::test]
async fn an_owner_who_is_a_recipient_has_one_entry() {
    let Organisation { parties: _parties, owner, member, .. } = create_organisation().await;

    member.send_document("serial", &[as_signer(&owner)]).await;

    let list = owner.list_documents("").await;
    assert_eq!(pluck(&list["items"], "displayStatus"), json!(["your_turn_to_sign"]));
    assert_eq!(list["filterCounts"]["waiting"], 0);
}

#[tokio::test]
async fn a_member_sees_the_documents_of_others_only_once_they_are_an_owner() {
    let organisation = create_organisation().await;
    let Organisation { parties, owner, member, .. } = &organisation;
    owner.send_document("serial", &[as_signer(&parties.wayan)]).await;
    assert_eq!(member.list_statuses("waiting").await, json!([]));

    owner.patch(&organisation.build_member_path(), json!({"role": "owner"})).await.expect_ok();

    assert_eq!(member.list_statuses("waiting").await, json!(["waiting"]));
}

#[tokio::test]
async fn removing_a_member_blocks_their_step_and_tells_the_sender() {
    let organisation = create_organisation().await;
    let Organisation { parties, owner, member, .. } = &organisation;
    let document = owner.send_document("serial", &[as_signer(member)]).await;

    organisation.remove_member().await;

    member.get(&document.build_path("")).await.expect_refusal(403, "account_access_denied");
    parties.budi.get(&document.build_path("")).await.expect_refusal(404, "not_found");
    assert_eq!(owner.get_document(&document).await["recipients"][0]["isBlocked"], true);
    let subjects = parties.app.list_document_subjects(&owner.email).await;
    assert_eq!(subjects, ["“Lease 2027” needs your attention"]);
}

#[tokio::test]
async fn confirming_the_contact_of_a_blocked_step_delivers_it_to_personal() {
    let organisation = create_organisation().await;
    let Organisation { parties, owner, member, .. } = &organisation;
    let document = owner.send_document("serial", &[as_signer(member)]).await;
    organisation.remove_member().await;

    owner
        .patch(&document.build_recipient_path(0), json!({"contact": member.email}))
        .await
        .expect_ok();

    assert_eq!(parties.app.sign(&parties.budi, &document).await["state"], "completed");
}

#[tokio::test]
async fn what_a_removed_member_sent_passes_to_an_owner() {
    let organisation = create_organisation().await;
    let Organisation { parties, owner, member, .. } = &organisation;
    let document = member.send_document("serial", &[as_signer(&parties.wayan)]).await;
    member.create_draft().await;

    organisation.remove_member().await;

    let view = owner.get_document(&document).await;
    assert_eq!(view["senderName"], "Siti Rahmawati");
    assert_eq!(view["auditEvents"][0]["action"], "sender_changed");
    assert_eq!(owner.list_statuses("drafts").await, json!([]));
    owner.post_action(&document, "cancel", json!({})).await.expect_ok();
}

#[tokio::test]
async fn a_recipient_moves_a_document_to_another_account_and_signs_there() {
    let Organisation { parties, id, owner, member } = create_organisation().await;
    let document = parties.wayan.send_document("serial", &[as_signer(&member)]).await;
    let move_document = async || {
        parties.budi.post_action(&document, "move", json!({"accountId": id})).await.expect_ok()
    };

    let moved = move_document().await;

    assert_eq!(moved["accountId"], id);
    assert_eq!(move_document().await, moved);
    assert_eq!(parties.budi.list_documents("").await["items"], json!([]));
    assert_eq!(owner.list_documents("").await["items"], json!([]));
    assert_eq!(parties.app.sign(&member, &document).await["state"], "completed");
}

#[tokio::test]
async fn refuses_to_move_a_document_to_the_account_of_others() {
    let Organisation { parties, id, .. } = create_organisation().await;
    let document = parties.siti.send_document("serial", &[as_signer(&parties.wayan)]).await;

    let response = parties.wayan.post_action(&document, "move", json!({"accountId": id})).await;

    response.expect_refusal(403, "account_access_denied");
}

#[tokio::test]
async fn deleting_a_user_deletes_their_draft_in_an_organisation_that_they_left() {
    let organisation = create_organisation().await;
    let Parties { app, budi, .. } = &organisation.parties;
    organisation.member.create_draft().await;
    organisation.remove_member().await;

    budi.post("/me/delete", json!({"pin": TEST_PIN})).await.expect_ok();

    assert_eq!((app.count_rows("documents").await, app.count_rows("files").await), (0, 0));
}

#[tokio::test]
async fn deleting_a_member_leaves_what_they_sent_in_progress_with_an_owner() {
    let Organisation { parties, owner, member, .. } = create_organisation().await;
    let document = member.send_document("serial", &[as_signer(&parties.wayan)]).await;

    parties.budi.post("/me/delete", json!({"pin": TEST_PIN})).await.expect_ok();

    let view = owner.get_document(&document).await;
    assert_eq!((&view["state"], &view["isSender"]), (&json!("in_progress"), &json!(true)));
}
