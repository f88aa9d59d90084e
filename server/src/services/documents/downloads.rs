//! A document's files, under names that are safe on every file system.

use uuid::Uuid;

use super::revisions::describe_base_file;
use super::{DocumentDetail, Requester, open_document};
use crate::db::documents::list_revision_files;
use crate::domain::workflow::{Action, DocumentRefusal, RunRow, View};
use crate::error::AppResult;
use crate::localization::{Locale, Text};
use crate::services::AppState;
use crate::services::download::Download;

/// Leaves room for a suffix and the extension within the usual limit of 255 bytes.
const MAX_FILE_STEM_BYTES: usize = 180;

/// Returns the PDF that recipients read, whose hash is the document's `sha256`.
pub async fn download_base_file(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
) -> AppResult<Download> {
    let detail = open_document(state, requester, document_id).await?;
    let run = get_readable_view(&detail)?.run;
    let permit = state.download_limiter.acquire_permit(requester.actor.user_id)?;
    let content = state.files.stream_concatenated(vec![describe_base_file(run)?]).await?;
    Ok(Download { file_name: build_file_name(&run.title, None, requester.locale), content, permit })
}

/// Returns the newest revision of the run that the caller sees.
pub async fn download_signed_file(
    state: &AppState,
    requester: &Requester,
    document_id: Uuid,
) -> AppResult<Download> {
    let detail = open_document(state, requester, document_id).await?;
    let run = get_sent_run(&detail)?;
    let permit = state.download_limiter.acquire_permit(requester.actor.user_id)?;
    let mut files = vec![describe_base_file(run)?];
    files.extend(list_revision_files(&mut *state.database.get().await?, run.id).await?);
    let content = state.files.stream_concatenated(files).await?;
    let file_name = build_file_name(&run.title, Some("file-name-signed"), requester.locale);
    Ok(Download { file_name, content, permit })
}

/// Returns the newest sent run that the viewer of `detail` may read.
pub(super) fn get_sent_run(detail: &DocumentDetail) -> Result<&RunRow, DocumentRefusal> {
    get_readable_view(detail)?.find_sent_run().ok_or(DocumentRefusal::DocumentNotSent)
}

fn get_readable_view(detail: &DocumentDetail) -> Result<View<'_>, DocumentRefusal> {
    let view = View::resolve(&detail.workflow, &detail.actor)?;
    view.check_action(&detail.actor, Action::Read, detail.now)?;
    Ok(view)
}

/// Returns `title` as a PDF's name, followed by the Fluent message `suffix_id` in parentheses.
pub(super) fn build_file_name(title: &str, suffix_id: Option<&str>, locale: Locale) -> String {
    let title = title.strip_suffix(".pdf").or(title.strip_suffix(".PDF")).unwrap_or(title);
    let words = title.split(|character: char| {
        character.is_whitespace() || character.is_control() || r#"/\:*?"<>|"#.contains(character)
    });
    let stem = words.filter(|word| !word.is_empty()).collect::<Vec<_>>().join(" ");
    let stem = match stem[..stem.floor_char_boundary(MAX_FILE_STEM_BYTES)].trim_matches(['.', ' '])
    {
        "" => Text::new("file-name-untitled").localize(locale),
        stem => stem.to_owned(),
    };
    match suffix_id {
        Some(id) => format!("{stem} ({}).pdf", Text::new(id).localize(locale)),
        None => format!("{stem}.pdf"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn replaces_path_separators_and_reserved_characters() {
        let name = build_file_name(r"../Sewa 014/PSM\2027: <b>", None, Locale::Id);

        assert_eq!(name, "Sewa 014 PSM 2027 b.pdf");
    }

    #[test]
    fn does_not_repeat_the_extension() {
        let name = build_file_name("Kontrak.pdf", Some("file-name-signed"), Locale::En);

        assert_eq!(name, "Kontrak (signed).pdf");
    }

    #[test]
    fn names_a_title_without_usable_characters() {
        assert_eq!(build_file_name("???", None, Locale::Id), "Dokumen.pdf");
    }

    #[test]
    fn shortens_a_long_title_at_a_character_boundary() {
        let name = build_file_name(&format!("a{}", "🏠".repeat(199)), None, Locale::Id);

        assert_eq!(name, format!("a{}.pdf", "🏠".repeat(44)));
    }
}
