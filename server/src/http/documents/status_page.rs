//! The public page that a stamp's QR code opens. It never shows the title, the file, a contact, or
//! the name of anyone who has not signed.

use actix_web::http::{StatusCode, header};
use actix_web::web::{self, Path, Query};
use actix_web::{HttpResponse, get};
use askama::Template;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::domain::workflow::{
    DEFAULT_TIME_ZONE, RecipientRole, RecipientRow, RecipientState, RunState, format_time,
};
use crate::error::{AppError, AppResult};
use crate::http::State;
use crate::localization::{Locale, Text};
use crate::services::auth::Client;
use crate::services::documents::{RunStatus, find_run_status};

const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; frame-ancestors 'none'";
/// The number of `color-N` classes in `status.css`.
const RECIPIENT_COLOR_COUNT: usize = 6;

macro_rules! include_font {
    ($weight:literal) => {
        include_bytes!(concat!(
            env!("CARGO_MANIFEST_DIR"),
            "/../node_modules/@expo-google-fonts/plus-jakarta-sans/",
            $weight,
            "/PlusJakartaSans_",
            $weight,
            ".ttf"
        ))
    };
}

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_status_page)
        .route(
            "/status/fonts/regular.ttf",
            web::get().to(async || serve_font(include_font!("400Regular"))),
        )
        .route(
            "/status/fonts/bold.ttf",
            web::get().to(async || serve_font(include_font!("700Bold"))),
        );
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct StatusParameters {
    /// Overrides `Accept-Language`.
    #[param(nullable = false)]
    lang: Option<Locale>,
}

#[derive(Template)]
#[template(path = "status.html")]
struct StatusPage {
    locale: Locale,
    verdict: Badge,
    summary: String,
    progress: String,
    signers: Vec<Signer>,
    times: Vec<(String, String)>,
    verify_url: String,
}

/// A state as an icon, a color and a word.
struct Badge {
    icon: &'static str,
    tone: &'static str,
    text: String,
}

struct Signer {
    name: String,
    initials: String,
    color_index: usize,
    state: Badge,
    time: Option<String>,
    certificate_serial: Option<String>,
}

/// Shows the signers, times and state of a workflow run.
#[utoipa::path(
    tag = "documents",
    security(()),
    params(StatusParameters),
    responses(
        (status = 200, description = "OK", body = String, content_type = "text/html"),
        (status = 404, description = "Unknown token", body = String, content_type = "text/html"),
    ),
)]
#[get("/status/{token}")]
async fn get_status_page(
    state: State,
    client: Client,
    token: Path<String>,
    parameters: Query<StatusParameters>,
) -> AppResult<HttpResponse> {
    let locale = parameters.lang.unwrap_or(client.locale);
    let verify_url = state.config.build_public_url("/app/verify");
    let (status_code, page) = match find_run_status(&state, &token).await? {
        Some(status) => (StatusCode::OK, StatusPage::describe_run(&status, locale, verify_url)),
        None => (StatusCode::NOT_FOUND, StatusPage::describe_unknown_token(locale, verify_url)),
    };
    Ok(HttpResponse::build(status_code)
        .content_type(header::ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        .insert_header(("x-robots-tag", "noindex, nofollow"))
        .body(page.render().map_err(AppError::internal)?))
}

fn serve_font(font: &'static [u8]) -> HttpResponse {
    HttpResponse::Ok()
        .content_type("font/ttf")
        .insert_header((header::CACHE_CONTROL, "public, max-age=2592000"))
        .body(font)
}

impl StatusPage {
    fn describe_run(
        RunStatus { run, steps }: &RunStatus,
        locale: Locale,
        verify_url: String,
    ) -> Self {
        let (icon, tone) = match run.state {
            RunState::Completed => ("seal", "success"),
            RunState::Draft | RunState::InProgress => ("clock", "accent"),
            RunState::Returned | RunState::Expired => ("alert", "warning"),
            RunState::Declined | RunState::Cancelled => ("cross", "danger"),
        };
        let localize_state = |id| Text::new(id).with("state", run.state.as_str()).localize(locale);
        let signers: Vec<Signer> = (steps.iter().filter(|step| step.role == RecipientRole::Signer))
            .zip(1..)
            .map(|(step, number)| describe_signer(step, number, locale))
            .collect();
        let progress = Text::new("status-progress")
            .with("signedCount", signers.iter().filter(|signer| signer.time.is_some()).count())
            .with("signerCount", signers.len());
        let times = [("audit-label-sent-at", run.sent_at), ("audit-label-ended-at", run.ended_at)]
            .into_iter()
            .filter_map(|(id, time)| {
                Some((
                    Text::new(id).localize(locale),
                    format_time(time?, DEFAULT_TIME_ZONE, locale),
                ))
            });
        Self {
            locale,
            verdict: Badge { icon, tone, text: localize_state("run-state") },
            summary: localize_state("status-summary"),
            progress: progress.localize(locale),
            signers,
            times: times.collect(),
            verify_url,
        }
    }

    fn describe_unknown_token(locale: Locale, verify_url: String) -> Self {
        let text = Text::new("status-not-found-heading").localize(locale);
        Self {
            locale,
            verdict: Badge { icon: "alert", tone: "warning", text },
            summary: Text::new("status-not-found-body").localize(locale),
            progress: String::new(),
            signers: Vec::new(),
            times: Vec::new(),
            verify_url,
        }
    }

    fn localize(&self, id: &str) -> String {
        Text::new(id).localize(self.locale)
    }
}

/// `number` counts the signers from 1, and stands in for the name of one who has not signed.
fn describe_signer(step: &RecipientRow, number: usize, locale: Locale) -> Signer {
    let (icon, tone) = match step.state {
        RecipientState::Signed => ("check", "success"),
        RecipientState::Declined => ("cross", "danger"),
        _ => ("clock", "neutral"),
    };
    let text = Text::new("recipient-state").with("state", step.state.as_str()).localize(locale);
    let (name, initials) = match step.name.as_ref().filter(|_| step.stamp.is_some()) {
        Some(name) => (name.clone(), extract_initials(name)),
        None => {
            let name = Text::new("status-unnamed-signer").with("number", number);
            (name.localize(locale), number.to_string())
        }
    };
    Signer {
        name,
        initials,
        color_index: (step.step_number as usize - 1) % RECIPIENT_COLOR_COUNT,
        state: Badge { icon, tone, text },
        // The stamp's own text, so that a reader can compare the page with the paper.
        time: step.stamp.as_ref().map(|stamp| stamp.time_text.clone()),
        certificate_serial: step.certificate_serial.clone(),
    }
}

/// Returns the first letters of the first two words that are not titles such as "Dr." or "S.T.,".
fn extract_initials(name: &str) -> String {
    let words = name.split_whitespace().filter(|word| !word.contains('.'));
    words.filter_map(|word| word.chars().next()).take(2).flat_map(char::to_uppercase).collect()
}
