//! Pure functions from measurements to an outcome.

mod face_match;
mod liveness;
mod name;
mod national_id;

pub use face_match::{FaceReference, judge_face_match};
pub use liveness::{FrameContent, MeasuredFace, MeasuredFrame, judge_liveness};
pub use name::judge_name;
pub use national_id::judge_national_id;
