//! Settings of glibc's allocator.

/// Larger than anything that an ordinary request allocates.
const THRESHOLD_BYTES: libc::c_int = 2 * 1024 * 1024;

/// Makes freed files and Argon2 buffers go back to the operating system at once.
///
/// By default glibc raises both thresholds to the size of the largest freed buffer, and then keeps
/// tens of megabytes in the arena of every thread that has handled one.
#[expect(unsafe_code, reason = "mallopt has no safe wrapper")]
pub fn release_large_buffers_on_free() {
    for parameter in [libc::M_MMAP_THRESHOLD, libc::M_TRIM_THRESHOLD] {
        // SAFETY: mallopt takes no pointer, and sets the parameter under the allocator's lock.
        unsafe { libc::mallopt(parameter, THRESHOLD_BYTES) };
    }
}
