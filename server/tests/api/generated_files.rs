//! Files that restate the code or the migrations must be current.

use std::collections::BTreeSet;

use absah_server::http::render_openapi;

use crate::support::TestApp;

#[test]
fn openapi_file_is_current() {
    let committed =
        std::fs::read_to_string(concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json")).unwrap();

    let is_current = committed.trim_end() == render_openapi().unwrap();

    assert!(is_current, "openapi.json is stale: run `npm run generate:api`");
}

/// Returns `table.column Type` for each column of each `table!` in `source`.
fn list_declared_columns(source: &str) -> Vec<String> {
    let mut columns = Vec::new();
    for block in source.split("diesel::table! {").skip(1) {
        let mut lines = block.lines().take_while(|line| *line != "}").map(str::trim);
        let table = lines.find_map(|line| line.strip_suffix(") {")?.split(' ').next()).unwrap();
        let declarations = lines.filter_map(|line| line.trim_end_matches(',').split_once(" -> "));
        columns
            .extend(declarations.map(|(column, sql_type)| format!("{table}.{column} {sql_type}")));
    }
    columns
}

#[tokio::test]
async fn diesel_schema_matches_the_migrated_database() {
    let app = TestApp::start().await;
    let declared: BTreeSet<String> =
        std::fs::read_dir(concat!(env!("CARGO_MANIFEST_DIR"), "/src/schema"))
            .unwrap()
            .flat_map(|entry| {
                list_declared_columns(&std::fs::read_to_string(entry.unwrap().path()).unwrap())
            })
            .collect();

    let migrated = app
        .query_text(
            "SELECT string_agg(format('%s.%s ' || CASE is_nullable WHEN 'YES' THEN 'Nullable<%s>' ELSE '%s' END,
                 table_name, column_name,
                 format(CASE data_type WHEN 'ARRAY' THEN 'Array<%s>' ELSE '%s' END, initcap(ltrim(udt_name, '_')))), ';')
             FROM information_schema.columns
             WHERE table_schema = 'public' AND table_name NOT LIKE '\\_%'",
        )
        .await
        .unwrap();

    let migrated: BTreeSet<String> = migrated.split(';').map(str::to_owned).collect();
    assert_eq!(declared.symmetric_difference(&migrated).collect::<Vec<_>>(), Vec::<&String>::new());
}
