DROP TABLE pin_resets, enrolled_faces, kyc_images, kyc_checks, kyc_challenges;
