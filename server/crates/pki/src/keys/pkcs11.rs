//! Keys held in a hardware security module.

use std::path::Path;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use cryptoki::context::{CInitializeArgs, CInitializeFlags, Pkcs11};
use cryptoki::mechanism::Mechanism;
use cryptoki::object::{Attribute, AttributeType, ObjectClass, ObjectHandle};
use cryptoki::session::{Session, UserType};
use cryptoki::types::AuthPin;

use super::{KeySize, SigningKey, encode_public_key_info};
use crate::PkiError;
use crate::asn1::{encode_sequence, encode_unsigned};

const PUBLIC_EXPONENT: [u8; 3] = [0x01, 0x00, 0x01];

/// A logged-in token. A module can be initialized once per process, and closing its last session
/// logs out, so a process opens one token and shares clones of it.
#[derive(Clone)]
pub struct Pkcs11Token {
    session: Arc<Mutex<Session>>,
}

impl Pkcs11Token {
    /// Loads the shared library at `module_path` and logs in to the token named `token_label`.
    pub fn open(module_path: &Path, token_label: &str, pin: &str) -> Result<Self, PkiError> {
        let context = Pkcs11::new(module_path)?;
        context.initialize(CInitializeArgs::new(CInitializeFlags::OS_LOCKING_OK))?;
        for slot in context.get_slots_with_initialized_token()? {
            if context.get_token_info(slot)?.label() == token_label {
                let session = context.open_rw_session(slot)?;
                session.login(UserType::User, Some(&AuthPin::new(pin.into())))?;
                return Ok(Self { session: Arc::new(Mutex::new(session)) });
            }
        }
        Err(PkiError::InvalidArgument(format!("no PKCS#11 token has the label `{token_label}`")))
    }

    /// Generates a persistent key that cannot leave the token.
    pub fn generate_key(&self, label: &str, size: KeySize) -> Result<Pkcs11Key, PkiError> {
        let public_template = [
            Attribute::Token(true),
            Attribute::Label(label.into()),
            Attribute::Verify(true),
            Attribute::ModulusBits((size as u64).into()),
            Attribute::PublicExponent(PUBLIC_EXPONENT.into()),
        ];
        let private_template = [
            Attribute::Token(true),
            Attribute::Label(label.into()),
            Attribute::Private(true),
            Attribute::Sensitive(true),
            Attribute::Extractable(false),
            Attribute::Sign(true),
            Attribute::Decrypt(false),
            Attribute::Unwrap(false),
        ];
        let (_, handle) = self.lock_session().generate_key_pair(
            &Mechanism::RsaPkcsKeyPairGen,
            &public_template,
            &private_template,
        )?;
        self.load_key(handle)
    }

    /// Finds the private key named `label`, which must be unique in the token.
    pub fn find_key(&self, label: &str) -> Result<Pkcs11Key, PkiError> {
        let template = [Attribute::Class(ObjectClass::PRIVATE_KEY), Attribute::Label(label.into())];
        let handles = self.lock_session().find_objects(&template)?;
        match handles[..] {
            [handle] => self.load_key(handle),
            _ => Err(PkiError::InvalidArgument(format!(
                "expected 1 PKCS#11 private key with the label `{label}`, found {}",
                handles.len()
            ))),
        }
    }

    fn load_key(&self, handle: ObjectHandle) -> Result<Pkcs11Key, PkiError> {
        let attribute_types = [AttributeType::Modulus, AttributeType::PublicExponent];
        let attributes = self.lock_session().get_attributes(handle, &attribute_types)?;
        let [Attribute::Modulus(modulus), Attribute::PublicExponent(exponent)] = &attributes[..]
        else {
            return Err(PkiError::InvalidArgument("the PKCS#11 key is not an RSA key".into()));
        };
        let public_key = encode_sequence(&[&encode_unsigned(modulus), &encode_unsigned(exponent)]);
        let public_key_info = encode_public_key_info(&public_key);
        Ok(Pkcs11Key { token: self.clone(), handle, public_key_info })
    }

    fn lock_session(&self) -> MutexGuard<'_, Session> {
        self.session.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Pkcs11Key {
    token: Pkcs11Token,
    handle: ObjectHandle,
    public_key_info: Vec<u8>,
}

impl SigningKey for Pkcs11Key {
    fn public_key_info(&self) -> &[u8] {
        &self.public_key_info
    }

    fn sign_message(&self, message: &[u8]) -> Result<Vec<u8>, PkiError> {
        Ok(self.token.lock_session().sign(&Mechanism::Sha256RsaPkcs, self.handle, message)?)
    }
}
