//! Random values from a cryptographically secure generator.

/// Returns 128 random bits as 32 hexadecimal characters.
pub fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 16]>())
}

/// Returns six uniformly random digits.
pub fn generate_otp() -> String {
    format!("{:06}", rand::random_range(0..1_000_000))
}
