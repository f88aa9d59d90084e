//! Face, liveness and ID card analysis.
