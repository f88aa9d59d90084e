use std::path::Path;

use image::RgbImage;
use rayon::prelude::*;

use crate::{
    card::{ALPHABET_FILE, CardReader, CardText, LINE_DETECTOR_FILE, LINE_RECOGNIZER_FILE},
    error::{CheckError, InferenceError, ModelError},
    face::{
        DETECTOR_FILE, DlibFaceMatcher, FaceDetector, FaceEmbedding, FaceMatcher, FaceMesh,
        FacePose, MESH_FILE,
    },
    imaging::{Region, decode_image},
    inference::collect_model_hashes,
    report::{CheckReport, ModelHashes, Outcome, Reason, Scores},
    request::{CardClaim, CheckRequest, Frame},
    rules::{
        FaceReference, FrameContent, MeasuredFace, MeasuredFrame, judge_face_match, judge_liveness,
        judge_name, judge_national_id,
    },
    thresholds::Thresholds,
};

/// Line detection dominates a check's time, and grows with the square of its resolution. The low
/// one reads a card that fills the photo; the high one also reads a card photographed from afar.
const LOW_CARD_RESOLUTION: f32 = 640.0;
const HIGH_CARD_RESOLUTION: f32 = 1120.0;

struct MeasuredCard {
    text: CardText,
    portrait: Option<MeasuredFace>,
}

/// The loaded models and the thresholds. Load it once and share it between threads.
pub struct IdentityChecker {
    detector: FaceDetector,
    mesh: FaceMesh,
    matcher: Box<dyn FaceMatcher>,
    card_reader: CardReader,
    thresholds: Thresholds,
}

impl IdentityChecker {
    /// Loads the models from `model_directory`, which is laid out like `node_modules`. Fails if a
    /// file is missing or has another hash.
    pub fn load(model_directory: &Path, thresholds: Thresholds) -> Result<Self, ModelError> {
        let matcher = Box::new(DlibFaceMatcher::load(model_directory)?);
        Self::load_with_matcher(model_directory, matcher, thresholds)
    }

    /// Like [`Self::load`], with `matcher` in place of dlib's.
    pub fn load_with_matcher(
        model_directory: &Path,
        matcher: Box<dyn FaceMatcher>,
        thresholds: Thresholds,
    ) -> Result<Self, ModelError> {
        Ok(Self {
            detector: FaceDetector::load(model_directory)?,
            mesh: FaceMesh::load(model_directory)?,
            matcher,
            card_reader: CardReader::load(model_directory)?,
            thresholds,
        })
    }

    /// The `matcher_id` of the embeddings that this checker makes and can compare.
    pub fn matcher_id(&self) -> &str {
        self.matcher.id()
    }

    /// Runs one check. It blocks, and uses every available core.
    ///
    /// Fails if an image cannot be decoded, or if `request` has no card and no enrolled face.
    pub fn check_identity(&self, request: &CheckRequest) -> Result<CheckReport, CheckError> {
        if request.card.is_none() && request.enrolled_face.is_none() {
            return Err(CheckError::MissingReference);
        }
        // The networks are small, so whole images parallelize better than single operators do.
        // Sharing rten's pool keeps the two levels from competing for cores.
        let (card, frames): (_, Result<Vec<_>, _>) = rten::thread_pool().run(|| {
            rayon::join(
                || request.card.as_ref().map(|claim| self.measure_card(claim)).transpose(),
                || request.frames.par_iter().map(|frame| self.measure_frame(frame)).collect(),
            )
        });
        Ok(self.judge_measurements(request, &frames?, card?.flatten().as_ref()))
    }

    fn measure_frame(&self, frame: &Frame) -> Result<MeasuredFrame, CheckError> {
        let image = decode_image(&frame.image)?;
        let content = match self.detector.detect_selfie_faces(&image)?[..] {
            [] => FrameContent::NoFace,
            [face] => {
                self.measure_face(&image, face)?.map_or(FrameContent::NoFace, FrameContent::OneFace)
            }
            _ => FrameContent::MultipleFaces,
        };
        Ok(MeasuredFrame { prompt: frame.prompt, content })
    }

    /// Returns `None` if the photo shows no readable card.
    fn measure_card(&self, claim: &CardClaim) -> Result<Option<MeasuredCard>, CheckError> {
        let image = decode_image(&claim.image)?;
        let Some(text) = self.read_card_text(&image, claim)? else { return Ok(None) };
        let portrait = match self.detector.detect_portrait(&image, text.portrait_area)? {
            Some(face) => self.measure_face(&image, face)?,
            None => None,
        };
        Ok(Some(MeasuredCard { text, portrait }))
    }

    /// Reads the card again at the high resolution unless the low one confirms `claim`.
    fn read_card_text(
        &self,
        image: &RgbImage,
        claim: &CardClaim,
    ) -> Result<Option<CardText>, InferenceError> {
        let is_confirmed = |text: &CardText| {
            self.judge_card_text(text, claim, &mut Scores::new()) == [Outcome::Passed; 2]
        };
        match self.card_reader.read_card(image, LOW_CARD_RESOLUTION)? {
            Some(text) if is_confirmed(&text) => Ok(Some(text)),
            text => Ok(self.card_reader.read_card(image, HIGH_CARD_RESOLUTION)?.or(text)),
        }
    }

    /// Returns the outcomes of the number and of the name.
    fn judge_card_text(
        &self,
        text: &CardText,
        claim: &CardClaim,
        scores: &mut Scores,
    ) -> [Outcome; 2] {
        let matcher = &claim.matches_national_id;
        [
            judge_national_id(&text.number_readings, matcher, &self.thresholds, scores),
            judge_name(&text.name_readings, &claim.name, &self.thresholds, scores),
        ]
    }

    fn measure_face(
        &self,
        image: &RgbImage,
        face: Region,
    ) -> Result<Option<MeasuredFace>, InferenceError> {
        let Some(landmarks) = self.mesh.locate_landmarks(image, face)? else { return Ok(None) };
        let embedding = FaceEmbedding {
            matcher_id: self.matcher_id().to_owned(),
            values: self.matcher.compute_embedding(image, &landmarks)?,
        };
        Ok(Some(MeasuredFace { pose: FacePose::measure(&landmarks), embedding }))
    }

    /// Applies every rule, also after a failure, so that staff see all scores.
    fn judge_measurements(
        &self,
        request: &CheckRequest,
        frames: &[MeasuredFrame],
        card: Option<&MeasuredCard>,
    ) -> CheckReport {
        let thresholds = &self.thresholds;
        let mut scores = Scores::new();
        let (mut outcome, live_face) = judge_liveness(frames, thresholds, &mut scores);
        let live_face = live_face.map(|face| &face.embedding);

        let portrait = card.and_then(|card| card.portrait.as_ref()).map(|face| &face.embedding);
        let references = [
            (FaceReference::EnrolledFace, request.enrolled_face.as_ref()),
            (FaceReference::CardPortrait, portrait),
        ];
        for (reference, reference_face) in references {
            if let Some((live, expected)) = live_face.zip(reference_face) {
                let result = judge_face_match(live, expected, reference, thresholds, &mut scores);
                outcome = outcome.combine(result);
            }
        }

        let mut is_national_id_confirmed = false;
        match (&request.card, card) {
            (None, _) => {}
            (Some(_), None) => outcome = outcome.combine(Outcome::Rejected(Reason::CardUnreadable)),
            (Some(claim), Some(MeasuredCard { text, portrait })) => {
                if portrait.is_none() {
                    outcome = outcome.combine(Outcome::Rejected(Reason::CardPortraitMissing));
                }
                let [number, name] = self.judge_card_text(text, claim, &mut scores);
                is_national_id_confirmed = number == Outcome::Passed;
                outcome = outcome.combine(number).combine(name);
            }
        }

        scores.retain(|_, value| value.is_finite());
        let model_hashes = self.get_model_hashes();
        CheckReport {
            outcome,
            scores,
            face: live_face.cloned(),
            is_national_id_confirmed,
            model_hashes,
        }
    }

    fn get_model_hashes(&self) -> ModelHashes {
        let mut hashes = collect_model_hashes(&[
            DETECTOR_FILE,
            MESH_FILE,
            LINE_DETECTOR_FILE,
            LINE_RECOGNIZER_FILE,
            ALPHABET_FILE,
        ]);
        hashes.extend(self.matcher.get_model_hashes());
        hashes
    }
}
