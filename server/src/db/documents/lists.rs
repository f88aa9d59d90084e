//! The precomputed document lists.

use chrono::{DateTime, Utc};
use diesel::dsl::{Desc, count_star, not, sql};
use diesel::pg::Pg;
use diesel::prelude::*;
use diesel::sql_types::{Bool, Integer, Nullable, Text};
use diesel_async::RunQueryDsl;
use futures_util::try_join;
use uuid::Uuid;

use crate::db::Connection;
use crate::domain::workflow::{DocumentFilter, ListCategory, ListEntryRow, ListScope};
use crate::schema::list_entries;

/// The predicate of `list_entries_short_search_index`. The planner uses a partial index only when
/// the query repeats its predicate as a literal.
const SHORT_SEARCH_TEXT_CONDITION: &str = "octet_length(search_text) <= 1500";

/// The sort key of the last row of the previous page.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ListCursor {
    pub updated_at: DateTime<Utc>,
    pub document_id: Uuid,
}

pub struct ListQuery {
    pub filter: Option<DocumentFilter>,
    /// Normalized words, all of which a row's `search_text` must contain.
    pub search_terms: Vec<String>,
    /// When `false`, only the first line of `search_text` counts: the title and the sender.
    pub can_search_recipients: bool,
    pub cursor: Option<ListCursor>,
    pub row_limit: u16,
}

type Predicate = Box<dyn BoxableExpression<list_entries::table, Pg, SqlType = Nullable<Bool>>>;

diesel::define_sql_function!(fn strpos(text: Text, term: Text) -> Integer);
diesel::define_sql_function!(fn split_part(text: Text, delimiter: Text, number: Integer) -> Text);

/// The condition of [`ListScope::contains`], in SQL.
fn build_scope_predicate(scope: ListScope) -> Predicate {
    let is_in_account = list_entries::account_id.eq(scope.account_id);
    let is_own_row = list_entries::user_id.eq(scope.user_id);
    if scope.is_account_owner {
        let is_excluded = list_entries::excluded_owner_ids.contains(vec![scope.user_id]);
        let is_visible = is_own_row.or(list_entries::user_id.is_null()).and(not(is_excluded));
        Box::new(is_in_account.and(is_visible))
    } else {
        Box::new(is_in_account.and(is_own_row))
    }
}

/// Returns one page, most recently updated first. Call it in a repeatable-read transaction.
///
/// The ids are selected first, from an index alone. The planner takes `account_id` and `user_id`
/// as independent, so it underestimates a large account, and would read every row to sort it.
pub async fn list_entry_page(
    mut connection: &Connection,
    scope: ListScope,
    query: &ListQuery,
) -> QueryResult<Vec<ListEntryRow>> {
    let select_ids = || select_page_ids(scope, query);
    let ids: Vec<Uuid> = if query.search_terms.is_empty() && query.filter.is_some() {
        select_ids().load(&mut connection).await?
    } else {
        let is_short = || sql::<Bool>(SHORT_SEARCH_TEXT_CONDITION);
        let (short_text_ids, long_text_ids): (Vec<Uuid>, Vec<Uuid>) = try_join!(
            select_ids().filter(is_short()).load(&mut connection),
            select_ids().filter(not(is_short())).load(&mut connection),
        )?;
        [short_text_ids, long_text_ids].concat()
    };
    let all_viewers = list_entries::table.filter(list_entries::document_id.eq_any(ids));
    let entries: Vec<ListEntryRow> = all_viewers.order(get_order()).load(&mut connection).await?;
    let entries = entries.into_iter().filter(|entry| scope.contains(entry));
    Ok(entries.take(query.row_limit.into()).collect())
}

fn select_page_ids(
    scope: ListScope,
    query: &ListQuery,
) -> list_entries::BoxedQuery<'_, Pg, diesel::sql_types::Uuid> {
    let rows = list_entries::table.filter(build_scope_predicate(scope));
    let mut ids = rows.select(list_entries::document_id).into_boxed();
    if let Some(filter) = query.filter {
        ids = ids.filter(list_entries::category.eq_any(filter.list_categories()));
    }
    for term in &query.search_terms {
        ids = if query.can_search_recipients {
            ids.filter(strpos(list_entries::search_text, term).gt(0))
        } else {
            ids.filter(strpos(split_part(list_entries::search_text, "\n", 1), term).gt(0))
        };
    }
    if let Some(ListCursor { updated_at, document_id }) = query.cursor {
        let is_after_cursor =
            list_entries::updated_at.lt(updated_at).or(list_entries::document_id.lt(document_id));
        ids = ids.filter(list_entries::updated_at.le(updated_at).and(is_after_cursor));
    }
    ids.order(get_order()).limit(query.row_limit.into())
}

fn get_order() -> (Desc<list_entries::updated_at>, Desc<list_entries::document_id>) {
    (list_entries::updated_at.desc(), list_entries::document_id.desc())
}

/// Returns the number of rows in each category that has any.
pub async fn count_entries_by_category(
    mut connection: &Connection,
    scope: ListScope,
) -> QueryResult<Vec<(ListCategory, i64)>> {
    list_entries::table
        .filter(build_scope_predicate(scope))
        .group_by(list_entries::category)
        .select((list_entries::category, count_star()))
        .load(&mut connection)
        .await
}

/// Returns, for each of `account_ids` that has any, the number of documents that await the user.
pub async fn count_entries_needing_action(
    connection: &mut Connection,
    user_id: Uuid,
    account_ids: &[Uuid],
) -> QueryResult<Vec<(Uuid, i64)>> {
    list_entries::table
        .filter(list_entries::account_id.eq_any(account_ids))
        .filter(list_entries::category.eq_any(DocumentFilter::NeedAction.list_categories()))
        .filter(list_entries::user_id.eq(user_id))
        .group_by(list_entries::account_id)
        .select((list_entries::account_id, count_star()))
        .load(connection)
        .await
}

pub async fn replace_list_entries(
    mut connection: &Connection,
    document_id: Uuid,
    entries: &[ListEntryRow],
) -> QueryResult<()> {
    let previous_entries = list_entries::table.filter(list_entries::document_id.eq(document_id));
    diesel::delete(previous_entries).execute(&mut connection).await?;
    diesel::insert_into(list_entries::table)
        .values(entries)
        .execute(&mut connection)
        .await
        .map(drop)
}
