//! Face, liveness and ID card analysis.
//!
//! [`IdentityChecker`] measures the images of a [`CheckRequest`] with neural networks, then judges
//! the measurements with pure rules. It knows nothing of HTTP, storage or users.

mod card;
mod checker;
mod error;
mod face;
mod imaging;
mod inference;
mod report;
mod request;
mod rules;
mod thresholds;

pub use checker::IdentityChecker;
pub use error::{CheckError, ImageError, InferenceError, ModelError};
pub use face::{DlibFaceMatcher, FaceEmbedding, FaceLandmarks, FaceMatcher};
pub use imaging::{MAX_PIXEL_COUNT, Point, inspect_image};
pub use report::{CheckReport, ModelHashes, Outcome, Reason, Scores};
pub use request::{CardClaim, CheckRequest, Frame, NationalIdMatcher, Prompt};
pub use thresholds::Thresholds;
