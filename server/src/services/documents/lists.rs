//! Lists of documents and of recent recipients.

use std::collections::HashMap;

use futures_util::try_join;
use uuid::Uuid;

use crate::db::Connection;
use crate::db::accounts::{find_role, list_memberships};
use crate::db::documents::{self as rows, ListCursor, ListQuery, RecentRecipientRow};
use crate::db::users::User;
use crate::domain::account::AccountRole;
use crate::domain::input::clean_line;
use crate::domain::user::KycStatus;
use crate::domain::workflow::{
    DocumentFilter, ListCategory, ListEntryRow, ListScope, normalize_search_text,
};
use crate::error::AppResult;
use crate::services::AppState;
use crate::services::auth::AuthRefusal;

const PAGE_SIZE: u16 = 30;
const MAX_SEARCH_TERM_COUNT: usize = 10;
const MAX_RECENT_RECIPIENT_COUNT: i64 = 20;

pub struct DocumentPage {
    pub entries: Vec<ListEntryRow>,
    pub next_cursor: Option<ListCursor>,
    category_counts: HashMap<ListCategory, i64>,
}

impl DocumentPage {
    /// Counts the documents under `filter` in the whole account, whatever the search text.
    pub fn count_documents(&self, filter: DocumentFilter) -> i64 {
        let categories = filter.list_categories().iter();
        categories.filter_map(|category| self.category_counts.get(category)).sum()
    }
}

/// Returns the page after `cursor`. A document matches when its title, sender or recipients
/// contain every word of `search_text`. An unverified `user` may not see the other recipients, so
/// these do not count.
pub async fn list_documents(
    state: &AppState,
    user: &User,
    account_id: Uuid,
    filter: Option<DocumentFilter>,
    search_text: &str,
    cursor: Option<ListCursor>,
) -> AppResult<DocumentPage> {
    let search_text = normalize_search_text(&clean_line(search_text));
    let words = search_text.split_whitespace().take(MAX_SEARCH_TERM_COUNT);
    let search_terms = words.map(str::to_owned).collect();
    let can_search_recipients = user.kyc_status == KycStatus::Verified;
    // One extra row tells whether another page follows.
    let query =
        ListQuery { filter, search_terms, can_search_recipients, cursor, row_limit: PAGE_SIZE + 1 };
    let mut connection = state.database.get().await?;
    let role = find_role(&mut connection, account_id, user.id).await?;
    let is_account_owner = role.ok_or(AuthRefusal::AccountAccessDenied)? == AccountRole::Owner;
    let scope = ListScope { user_id: user.id, account_id, is_account_owner };
    // One snapshot, so that a concurrent change neither shortens the page nor contradicts the counts.
    let mut snapshot = connection.build_transaction().read_only().repeatable_read();
    let (mut entries, counts) = snapshot
        .run(async |connection| {
            try_join!(
                rows::list_entry_page(connection, scope, &query),
                rows::count_entries_by_category(connection, scope),
            )
        })
        .await?;
    let has_next_page = entries.len() > usize::from(PAGE_SIZE);
    entries.truncate(PAGE_SIZE.into());
    let next_cursor = entries
        .last()
        .filter(|_| has_next_page)
        .map(|entry| ListCursor { updated_at: entry.updated_at, document_id: entry.document_id });
    Ok(DocumentPage { entries, next_cursor, category_counts: counts.into_iter().collect() })
}

pub async fn list_recent_recipients(
    state: &AppState,
    user_id: Uuid,
    account_id: Uuid,
) -> AppResult<Vec<RecentRecipientRow>> {
    let connection = state.database.get().await?;
    let row_limit = MAX_RECENT_RECIPIENT_COUNT;
    Ok(rows::list_recent_recipients(&connection, user_id, account_id, None, row_limit).await?)
}

/// Returns the number of documents that await the user, for each account that has any.
pub async fn count_waiting_documents(
    connection: &mut Connection,
    user_id: Uuid,
) -> AppResult<HashMap<Uuid, i64>> {
    let memberships = list_memberships(connection, user_id).await?;
    let account_ids: Vec<Uuid> = memberships.iter().map(|(account, _)| account.id).collect();
    let counts = rows::count_entries_needing_action(connection, user_id, &account_ids).await?;
    Ok(counts.into_iter().collect())
}
