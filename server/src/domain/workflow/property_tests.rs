//! Drives seeded random actions of five users through the rules, and checks the invariants after
//! each one.

use std::collections::HashSet;

use absah_pades::{PageSize, Placement, SignatureImage};
use chrono::{DateTime, TimeDelta, Utc};
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::{Config, RngSeed, TestRunner};
use uuid::Uuid;

use super::*;

const USER_COUNT: usize = 5;
const ORGANISATION_ID: Uuid = Uuid::from_u128(1000);
/// User 0 creates the document in the organisation, which user 1 owns and user 2 belongs to.
const OWNER_INDEX: usize = 1;
const MEMBER_COUNT: usize = 3;

#[derive(Clone, Debug)]
enum Command {
    /// Sets the recipients, by contact index and role, gives each signer a field, and sends.
    Send(Sequence, Vec<(usize, RecipientRole)>),
    Act(usize, Action),
    Return(usize),
    CorrectContact {
        step_index: usize,
        contact_index: usize,
    },
    Block(usize),
    TransferToOwner,
    AdvanceDays(i64),
}

fn generate_command() -> impl Strategy<Value = Command> {
    use RecipientRole::{Reviewer, Signer};
    let recipient = (0..2 * USER_COUNT, select(&[Signer, Signer, Reviewer][..]));
    let sequence = select(&[Sequence::Serial, Sequence::Parallel][..]);
    let progress_action = select(&[Action::Sign, Action::Review][..]);
    let other_action = select(vec![
        Action::Read,
        Action::Decline,
        Action::Cancel,
        Action::Remind,
        Action::Move,
        Action::Delete,
        Action::SetDeadline,
    ]);
    prop_oneof![
        6 => (sequence, prop::collection::vec(recipient, 1..5))
            .prop_map(|(sequence, recipients)| Command::Send(sequence, recipients)),
        16 => (0..USER_COUNT, progress_action).prop_map(|(user, action)| Command::Act(user, action)),
        8 => (0..USER_COUNT, other_action).prop_map(|(user, action)| Command::Act(user, action)),
        8 => (0..USER_COUNT).prop_map(Command::Return),
        2 => (0..4_usize, 0..2 * USER_COUNT).prop_map(|(step_index, contact_index)| {
            Command::CorrectContact { step_index, contact_index }
        }),
        1 => (0..USER_COUNT).prop_map(Command::Block),
        1 => Just(Command::TransferToOwner),
        3 => (1..6_i64).prop_map(Command::AdvanceDays),
    ]
}

fn create_actor(user_index: usize, is_in_organisation: bool) -> Actor {
    let id = user_index as u128;
    Actor {
        user_id: Uuid::from_u128(id),
        name: format!("User {user_index}"),
        identity_status: IdentityStatus::CertificateActive,
        account_id: if is_in_organisation { ORGANISATION_ID } else { Uuid::from_u128(100 + id) },
        organisation_name: is_in_organisation.then(|| "PT Contoh".to_owned()),
        is_account_owner: !is_in_organisation || user_index == OWNER_INDEX,
        has_other_accounts: user_index < MEMBER_COUNT,
    }
}

/// Every user has two contacts.
fn get_contact(contact_index: usize) -> String {
    format!("contact{contact_index}@example.com")
}

fn create_holders() -> ContactHolders {
    let create_holder = |contact_index: usize| {
        let user_index = contact_index % USER_COUNT;
        let actor = create_actor(user_index, user_index < MEMBER_COUNT);
        ContactHolder { user_id: actor.user_id, account_id: actor.account_id }
    };
    (0..2 * USER_COUNT).map(|index| (get_contact(index), create_holder(index))).collect()
}

/// Returns the user in the account that holds a step for them, or else in their default account.
fn find_actor(workflow: &Workflow, user_index: usize) -> Actor {
    let personal_actor = create_actor(user_index, false);
    let is_personal = View::resolve(workflow, &personal_actor).is_ok();
    create_actor(user_index, !is_personal && user_index < MEMBER_COUNT)
}

fn apply(transition: &mut Transition, command: &Command) -> Result<(), DocumentRefusal> {
    let sender = create_actor(transition.workflow.document.sender_id.as_u128() as usize, true);
    let holders = create_holders();
    match *command {
        Command::Send(sequence, ref recipients) => {
            let create_input = |&(index, role)| RecipientInput {
                contact: get_contact(index),
                role,
                previous_contact: None,
            };
            let inputs: Vec<_> = recipients.iter().map(create_input).collect();
            transition.set_recipients(&sender, sequence, &inputs, &holders)?;
            let steps = transition.workflow.list_steps(transition.get_run().id);
            let signers = steps.filter(|step| step.role == RecipientRole::Signer);
            let fields: Vec<_> = signers.map(|step| create_field(step.id)).collect();
            transition.set_fields(&sender, &fields)?;
            // The edits stand even when sending is refused.
            let _ = transition.send(&sender, &holders);
        }
        Command::Act(user_index, action) => {
            let actor = find_actor(&transition.workflow, user_index);
            apply_action(transition, &actor, user_index, action)?;
        }
        Command::Return(user_index) => {
            let actor = find_actor(&transition.workflow, user_index);
            transition.return_to_sender(&actor, "Wrong date on page 2")?;
        }
        Command::CorrectContact { step_index, contact_index } => {
            let step = transition.workflow.list_steps(transition.get_run().id).nth(step_index);
            let step_id = step.map_or(Uuid::nil(), |step| step.id);
            let contact = get_contact(contact_index);
            transition.correct_contact(&sender, step_id, &contact, Some(holders[&contact]))?;
        }
        Command::Block(user_index) => {
            transition.block_steps(create_actor(user_index, true).user_id, ORGANISATION_ID);
        }
        Command::TransferToOwner => {
            transition.transfer_to_owner(create_actor(OWNER_INDEX, true).user_id, "Owner");
        }
        Command::AdvanceDays(_) => transition.send_automatic_reminders(),
    }
    Ok(())
}

fn apply_action(
    transition: &mut Transition,
    actor: &Actor,
    user_index: usize,
    action: Action,
) -> Result<(), DocumentRefusal> {
    let now = transition.now;
    let availability =
        View::resolve(&transition.workflow, actor)?.get_availability(actor, action, now);
    let workflow_before = transition.workflow.clone();
    let result = match action {
        Action::Sign => transition.sign(actor, &create_stamp(), "01"),
        Action::Review => transition.approve(actor, None),
        Action::Decline => transition.decline(actor, "No"),
        Action::Cancel => transition.cancel(actor, None),
        Action::Remind => transition.remind(actor),
        Action::Move => {
            transition.move_to_account(actor, create_actor(user_index, false).account_id)
        }
        Action::Delete => transition.delete_draft(actor),
        Action::SetDeadline => transition.set_deadline(actor, Some(now + TimeDelta::days(3))),
        _ => transition.record_opening(actor),
    };
    if availability == Some(Ok(())) {
        assert_eq!(result, Ok(()), "an allowed action succeeds");
    } else {
        assert_eq!(transition.workflow, workflow_before, "no other action changes anything");
    }
    result
}

fn create_field(recipient_id: Uuid) -> FieldInput {
    let placement = Placement { page_number: 1, x: 0.1, y: 0.1, width: 0.3, height: 0.1 };
    FieldInput { recipient_id, field_type: FieldType::Signature, placement }
}

fn create_stamp() -> Stamp {
    Stamp {
        image: SignatureImage::from_strokes(&[vec![[0.0, 0.0], [90.0, 40.0], [200.0, 5.0]]])
            .unwrap(),
        label_text: String::new(),
        time_text: String::new(),
        date_text: String::new(),
    }
}

fn check_run(workflow: &Workflow, run: &RunRow) {
    let steps: Vec<_> = workflow.list_steps(run.id).collect();
    let count = |state| steps.iter().filter(|step| step.state == state).count();
    let open_count = count(RecipientState::Waiting) + count(RecipientState::Pending);
    let expected_pending_count = match (run.state, run.sequence) {
        (RunState::InProgress, Sequence::Serial) => 1,
        (RunState::InProgress, Sequence::Parallel) => open_count.max(1),
        _ => 0,
    };
    assert_eq!(count(RecipientState::Pending), expected_pending_count);
    let is_done = !steps.is_empty() && steps.iter().all(|step| step.state.is_completed());
    assert_eq!(run.state == RunState::Completed, is_done);
    assert_eq!(count(RecipientState::Declined), usize::from(run.state == RunState::Declined));
    assert_eq!(count(RecipientState::Returned), usize::from(run.state == RunState::Returned));
    if run.sequence == Sequence::Serial {
        let later_steps = steps.iter().skip_while(|step| step.state.is_completed()).skip(1);
        assert!(later_steps.into_iter().all(|step| step.pending_since.is_none()));
    }
    for step in steps {
        assert_eq!(step.stamp.is_some(), step.state == RecipientState::Signed);
        assert_eq!(step.acted_at.is_none(), step.state.is_open());
        assert!(step.next_reminder_at.is_none() || step.can_act());
        assert!(
            step.role == RecipientRole::Signer || workflow.list_step_fields(step.id).count() == 0
        );
    }
}

fn check_history(before: &Workflow, after: &Workflow) {
    for run in before.runs.iter().filter(|run| run.ended_at.is_some()) {
        assert_eq!(after.find_run(run.id), Some(run), "an ended run never changes");
    }
    for step in before.recipients.iter().filter(|step| !step.state.is_open()) {
        let kept = after.find_step(step.id).unwrap();
        assert_eq!(
            (kept.state, kept.user_id, kept.acted_at),
            (step.state, step.user_id, step.acted_at)
        );
    }
    assert!(after.runs.iter().rev().skip(1).all(|run| run.state == RunState::Returned));
}

fn check_notifications(transition: &Transition) {
    let workflow = &transition.workflow;
    for notification in &transition.notifications {
        let Addressee::User { user_id, .. } = notification.addressee else { continue };
        let mut steps = workflow.list_steps(notification.run_id);
        let has_had_turn =
            steps.any(|step| step.user_id == Some(user_id) && step.pending_since.is_some());
        assert!(has_had_turn || user_id == workflow.document.sender_id);
    }
}

/// The list shows each viewer exactly what the detail shows.
fn check_lists(workflow: &Workflow) {
    let entries = compute_list_entries(workflow);
    let personal_actors = (0..USER_COUNT).map(|index| create_actor(index, false));
    for actor in personal_actors.chain((0..MEMBER_COUNT).map(|index| create_actor(index, true))) {
        let Actor { user_id, account_id, is_account_owner, .. } = actor;
        let scope = ListScope { user_id, account_id, is_account_owner };
        let listed = entries.iter().filter(|entry| scope.contains(entry));
        let actual: Vec<_> = listed.map(|entry| (entry.category, entry.display_status)).collect();
        let view = View::resolve(workflow, &actor).ok();
        let expected = view.map(|view| (view.get_list_category(), view.get_display_status()));
        assert_eq!(actual, Vec::from_iter(expected));
    }
}

/// Runs `commands` on a new draft, and returns the states that its runs reached.
fn run_commands(commands: &[Command]) -> Vec<RunState> {
    let mut now: DateTime<Utc> = "2027-01-10T00:00:00Z".parse().unwrap();
    let layout = FileLayout {
        pages: vec![PageSize { width: 595.0, height: 842.0 }],
        existing_signatures: Vec::new(),
        filled_placements: Vec::new(),
        is_signed: false,
        uploaded_sha256: None,
    };
    let file = BaseFile { id: Uuid::nil(), size: 1, sha256: String::new(), layout };
    let mut workflow =
        Transition::create_draft(&create_actor(0, true), None, "Title".into(), file, now).workflow;
    let mut audit_entries = Vec::new();
    let origin = RequestOrigin { ip_address: "192.0.2.1".parse().ok(), coordinates: None };
    for command in commands {
        if let Command::AdvanceDays(day_count) = command {
            now += TimeDelta::days(*day_count);
        }
        let mut transition = Transition::begin(workflow.clone(), now);
        let workflow_before = transition.workflow.clone();
        if apply(&mut transition, command).is_err() {
            assert_eq!(transition.workflow, workflow_before, "a refusal changes nothing");
        }
        if transition.workflow.runs.is_empty() {
            return Vec::new();
        }
        check_history(&workflow, &transition.workflow);
        check_notifications(&transition);
        workflow = transition.workflow;
        workflow.runs.iter().for_each(|run| check_run(&workflow, run));
        check_lists(&workflow);
        let records = transition.audit_records;
        audit_entries.extend(append_audit_events(&mut workflow.document, records, origin, now));
    }
    assert_eq!(verify_audit_chain(&workflow.document, &audit_entries), Ok(()));
    let completions =
        audit_entries.iter().filter(|entry| entry.event.action == AuditAction::Completed);
    let is_completed = workflow.get_newest_run().state == RunState::Completed;
    assert_eq!(completions.count(), usize::from(is_completed));
    workflow.runs.iter().map(|run| run.state).collect()
}

#[test]
fn random_actions_keep_the_invariants() {
    let config = Config {
        cases: 1000,
        rng_seed: RngSeed::Fixed(20_270_110),
        failure_persistence: None,
        ..Config::default()
    };
    let reached_states = std::cell::RefCell::new(HashSet::new());

    let commands = prop::collection::vec(generate_command(), 1..60);
    let result = TestRunner::new(config).run(&commands, |commands| {
        let states = run_commands(&commands);
        reached_states.borrow_mut().extend(states);
        Ok(())
    });

    result.unwrap();
    assert_eq!(reached_states.into_inner().len(), 7, "the commands reach every run state");
}
