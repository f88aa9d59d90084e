//! One-time codes.

use chrono::TimeDelta;

use super::input::{InputRefusal, extract_digits};
use crate::text_enum::define_text_enum;

pub const OTP_LIFETIME: TimeDelta = TimeDelta::minutes(5);
pub const OTP_RESEND_INTERVAL: TimeDelta = TimeDelta::seconds(60);
pub const MAX_OTP_ATTEMPT_COUNT: i32 = 5;
const OTP_LENGTH: usize = 6;

define_text_enum! {
    pub enum OtpPurpose {
        SignIn,
        AddContact,
        Signing,
        PinReset,
    }
}

pub fn normalize_otp(input: &str) -> Result<String, InputRefusal> {
    extract_digits(input, OTP_LENGTH).ok_or(InputRefusal::InvalidCode)
}
