//! Handler arguments that the document routes share.

use actix_web::dev::Payload;
use actix_web::web::Bytes;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use utoipa::ToSchema;

use crate::error::{AppError, AppResult, CommonRefusal, FieldContext};
use crate::services::documents::Requester;

/// A JSON body that may be absent. Unlike `Option<Json<T>>`, it refuses one that is malformed.
pub struct OptionalJson<T>(pub T);

impl<T: DeserializeOwned + Default> FromRequest for OptionalJson<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, actix_web::Result<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = Bytes::from_request(request, payload);
        Box::pin(async move {
            let body = body.await?;
            if body.is_empty() {
                return Ok(Self(T::default()));
            }
            let value = serde_json::from_slice(&body);
            Ok(Self(value.map_err(|_| AppError::from(CommonRefusal::InvalidRequest))?))
        })
    }
}

/// The device's position in degrees, for the audit event. Give both values or neither.
#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
pub struct Location {
    #[serde(rename = "lat")]
    #[schema(minimum = -90, maximum = 90)]
    latitude: Option<f64>,
    #[serde(rename = "lng")]
    #[schema(minimum = -180, maximum = 180)]
    longitude: Option<f64>,
}

impl Location {
    /// Returns `requester` with these coordinates as part of its origin.
    pub fn attach_to(self, mut requester: Requester) -> AppResult<Requester> {
        requester.origin.coordinates = match (self.latitude, self.longitude) {
            (None, None) => None,
            (Some(latitude @ -90.0..=90.0), Some(longitude @ -180.0..=180.0)) => {
                Some((latitude, longitude))
            }
            _ => return Err(CommonRefusal::InvalidRequest).for_field("lat"),
        };
        Ok(requester)
    }
}
