//! Who the caller is, and the two factors: OTPs and the PIN.

mod caller;
mod lockout;
mod otp;
mod pin;
mod refusal;
mod registration;
mod session;
mod sign_in;
mod signing_challenge;

pub use caller::{Caller, Client, resolve_caller};
pub use lockout::find_lockout_seconds;
pub use otp::{OtpDelivery, OtpRequest, consume_otp, send_otp};
pub use pin::{
    change_pin, check_pin, disable_biometrics, enroll_biometrics, hash_new_pin, set_first_pin,
    unlock_session,
};
pub use refusal::AuthRefusal;
pub use registration::{
    IdentityInput, NATIONAL_ID_KEY_PURPOSE, RegistrationInput, hash_national_id,
    normalize_identity, register_user,
};
pub use session::{
    AuthenticatedSession, SESSION_IDLE_TIMEOUT, authenticate_token, create_session, end_session,
    require_unlocked_session,
};
pub use sign_in::{SignIn, request_sign_in_otp, verify_sign_in_otp};
pub use signing_challenge::{
    MAX_DOCUMENTS_PER_CHALLENGE, SignableRun, SigningProof, check_signing_otp,
    consume_signing_grant, create_signing_challenge, resend_signing_otp,
};
