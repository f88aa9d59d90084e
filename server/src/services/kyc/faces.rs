//! Face embeddings, which are stored only encrypted and bound to their user.

use absah_kyc::FaceEmbedding;
use uuid::Uuid;

use crate::db::Connection;
use crate::db::kyc::checks::Check;
use crate::db::kyc::enrolled_faces::{find_encrypted_face, replace_enrolled_face};
use crate::error::{AppError, AppResult};
use crate::services::AppState;

fn build_context(user_id: Uuid) -> String {
    format!("face embedding {user_id}")
}

pub(super) fn encrypt_face(
    state: &AppState,
    user_id: Uuid,
    face: &FaceEmbedding,
) -> AppResult<Vec<u8>> {
    let plaintext = serde_json::to_vec(face).map_err(AppError::internal)?;
    Ok(state.keyring.encrypt(&build_context(user_id), &plaintext))
}

fn decrypt_face(state: &AppState, user_id: Uuid, ciphertext: &[u8]) -> AppResult<FaceEmbedding> {
    let plaintext = state.keyring.decrypt(&build_context(user_id), ciphertext)?;
    serde_json::from_slice(&plaintext).map_err(AppError::internal)
}

/// Returns the face in the check's neutral frame, if one was found.
pub(super) fn read_check_face(state: &AppState, check: &Check) -> AppResult<Option<FaceEmbedding>> {
    check.encrypted_face.as_ref().map(|bytes| decrypt_face(state, check.user_id, bytes)).transpose()
}

/// Makes `face` the reference for the user's renewals and PIN resets.
pub async fn enroll_face(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
    face: &FaceEmbedding,
) -> AppResult<()> {
    Ok(replace_enrolled_face(connection, user_id, &encrypt_face(state, user_id, face)?).await?)
}

/// Returns the user's enrolled face, unless there is none or another matcher made it.
pub(super) async fn find_enrolled_face(
    connection: &mut Connection,
    state: &AppState,
    user_id: Uuid,
) -> AppResult<Option<FaceEmbedding>> {
    let Some(ciphertext) = find_encrypted_face(connection, user_id).await? else { return Ok(None) };
    let face = decrypt_face(state, user_id, &ciphertext)?;
    Ok((face.matcher_id == state.dependencies.kyc_checker.matcher_id()).then_some(face))
}
