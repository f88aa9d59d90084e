use crate::imaging::Point;

/// The 468 points of MediaPipe's face mesh, in image pixels.
pub struct FaceLandmarks {
    pub points: Vec<Point>,
    /// Each point's distance behind the center of the head, in pixels.
    pub depths: Vec<f32>,
}

/// Indices into the mesh. Left and right are the person's own.
impl FaceLandmarks {
    pub const NOSE_TIP: usize = 1;
    pub const NOSE_BASE: usize = 2;
    pub const RIGHT_EYE_OUTER_CORNER: usize = 33;
    pub const RIGHT_EYE_INNER_CORNER: usize = 133;
    pub const LEFT_EYE_OUTER_CORNER: usize = 263;
    pub const LEFT_EYE_INNER_CORNER: usize = 362;
    pub const RIGHT_MOUTH_CORNER: usize = 61;
    pub const LEFT_MOUTH_CORNER: usize = 291;

    /// Returns the displacement from the point at `start_index` to the one at `end_index`.
    pub(crate) fn compute_vector(&self, start_index: usize, end_index: usize) -> Point {
        self.points[end_index] - self.points[start_index]
    }

    /// Returns the displacement between the outer eye corners, which points right when upright.
    pub(crate) fn compute_eye_axis(&self) -> Point {
        self.compute_vector(Self::RIGHT_EYE_OUTER_CORNER, Self::LEFT_EYE_OUTER_CORNER)
    }
}
