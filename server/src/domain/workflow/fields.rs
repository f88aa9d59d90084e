//! The fields of a draft: what users call boxes.

use std::collections::HashSet;

use absah_pades::{MAX_ADDED_SIGNATURE_COUNT, Overlay, Placement, find_overlay};
use uuid::Uuid;

use super::{
    Action, Actor, DocumentRefusal, FieldRow, FieldType, RecipientRole, RecipientRow, RunRow,
    Transition, View,
};

const MAX_FIELD_COUNT: usize = 500;
/// On an upload that is already signed, every field costs a signature of its own.
const MAX_SIGNED_UPLOAD_FIELD_COUNT: usize = MAX_ADDED_SIGNATURE_COUNT;
/// The smallest width and height of a field, as a fraction of the page.
const MIN_FIELD_SIZE: f64 = 0.01;

#[derive(Clone, Debug)]
pub struct FieldInput {
    pub recipient_id: Uuid,
    pub field_type: FieldType,
    pub placement: Placement,
}

impl Transition {
    pub fn set_fields(
        &mut self,
        actor: &Actor,
        inputs: &[FieldInput],
    ) -> Result<(), DocumentRefusal> {
        let view = self.authorize(actor, Action::Edit)?;
        check_field_count(view.run, inputs.len())?;
        inputs.iter().try_for_each(|input| check_field(&view, input))?;
        let document_id = self.workflow.document.id;
        self.remove_fields(|_| true);
        self.workflow.fields.extend(inputs.iter().zip(0..).map(|(input, field_index)| FieldRow {
            id: Uuid::new_v4(),
            document_id,
            recipient_id: input.recipient_id,
            field_index,
            field_type: input.field_type,
            page_number: input.placement.page_number.cast_signed(),
            x: input.placement.x,
            y: input.placement.y,
            width: input.placement.width,
            height: input.placement.height,
        }));
        self.mark_updated();
        Ok(())
    }

    /// Removes the fields of the newest run for which `is_removed` holds.
    pub(super) fn remove_fields(&mut self, is_removed: impl Fn(&FieldRow) -> bool) {
        let steps = self.workflow.list_steps(self.get_run().id);
        let step_ids: HashSet<Uuid> = steps.map(|step| step.id).collect();
        self.workflow
            .fields
            .retain(|field| !(step_ids.contains(&field.recipient_id) && is_removed(field)));
    }
}

pub(super) fn check_field_count(run: &RunRow, field_count: usize) -> Result<(), DocumentRefusal> {
    let limit =
        if run.file_layout.is_signed { MAX_SIGNED_UPLOAD_FIELD_COUNT } else { MAX_FIELD_COUNT };
    if field_count > limit { Err(DocumentRefusal::TooManyFields { limit }) } else { Ok(()) }
}

/// Refuses a field that would make a signed upload verify as modified. A draft may hold one, so
/// that the edits around it can be saved.
pub(super) fn check_overlay(run: &RunRow, field: &FieldRow) -> Result<(), DocumentRefusal> {
    if !run.file_layout.is_signed {
        return Ok(());
    }
    let placement = field.get_placement();
    let page_number = placement.page_number;
    match find_overlay(&placement, &run.file_layout.filled_placements) {
        Some(Overlay::TooLarge) => Err(DocumentRefusal::FieldTooLarge { page_number }),
        Some(Overlay::CoversFilledField) => {
            Err(DocumentRefusal::FieldCoversSignedContent { page_number })
        }
        None => Ok(()),
    }
}

fn check_field(view: &View, input: &FieldInput) -> Result<(), DocumentRefusal> {
    let placement = &input.placement;
    let page_numbers = 1..=view.run.file_layout.pages.len();
    let is_signer =
        |step: &RecipientRow| step.id == input.recipient_id && step.role == RecipientRole::Signer;
    if !view.list_steps().any(is_signer) {
        Err(DocumentRefusal::FieldWithoutSigner)
    } else if !page_numbers.contains(&(placement.page_number as usize))
        || !placement.is_within_page()
    {
        Err(DocumentRefusal::FieldOutsidePage)
    } else if placement.width.min(placement.height) < MIN_FIELD_SIZE {
        Err(DocumentRefusal::FieldTooSmall)
    } else {
        Ok(())
    }
}
