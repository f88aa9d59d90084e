export const identity = {
  title: 'Verify your identity',
  consent: {
    enrollment: {
      title: 'Verify your identity',
      description: 'It takes about a minute. You then get your own certificate to sign with.',
    },
    renewal: {
      title: 'Renew your certificate',
      description: 'A new selfie shows that it is still you. It takes under a minute.',
    },
    pin_reset: {
      title: 'Show that it is you',
      description: 'We compare a new selfie with the face that you verified when you registered.',
    },
    items: {
      card: {
        title: 'Photograph your ID card',
        description: 'Your original KTP, not a copy or a screen.',
      },
      selfie: {
        title: 'Take a selfie',
        description: 'Close your eyes and turn your head when we ask.',
      },
      certificate: {
        title: 'Get a new certificate',
        description: 'What you have already signed stays as it is.',
      },
      privacy: {
        title: 'Your photos are deleted',
        description:
          'On approval, or 7 days after a rejection. We keep an encrypted face template to recognize you later.',
      },
    },
    agreement:
      'I agree that Absah processes my ID card and facial biometric data to verify my identity.',
    start: 'Start',
  },
  cameraDenied: {
    title: 'Absah needs the camera',
    reason: 'A certificate can only be issued to someone whose ID card and face we have seen.',
    phoneHint: 'Allow the camera in Settings, then try again.',
    browserHint: 'Connect a camera and allow it in your browser’s site settings, then try again.',
    openSettings: 'Open Settings',
  },
  cameraFailed: 'The camera is not responding. Close other apps that use it, then try again.',
  card: {
    step: 'Step 1 of 2 · ID card',
    title: 'Fit your KTP in the frame',
    hint: 'Lay it flat in good light, without glare.',
    capture: 'Take photo',
    photo: 'The photo of your ID card',
    reviewTitle: 'Can you read every digit?',
    reviewHint: 'The number, name and portrait must be sharp.',
    use: 'Use this photo',
    retake: 'Retake',
  },
  liveness: {
    step: 'Step 2 of 2 · Selfie',
    onlyStep: 'Selfie',
    start: 'I am ready',
    next: 'Next',
    retention: 'Your selfie frames are deleted after the check.',
    prompts: {
      ready: {
        title: 'Fit your face in the oval',
        hint: 'Face the light, and take off glasses and any mask. We then ask for three movements.',
      },
      neutral: { title: 'Look straight ahead', hint: 'Keep your eyes open and hold still' },
      blink: {
        title: 'Blink slowly',
        hint: 'Keep your eyes closed while you count to three',
        short: 'Blink',
      },
      turn_left: {
        title: 'Turn your head left',
        hint: 'Just a little, and hold it there',
        short: 'Turn left',
      },
      turn_right: {
        title: 'Turn your head right',
        hint: 'Just a little, and hold it there',
        short: 'Turn right',
      },
    },
  },
  upload: {
    title: 'Sending your photos',
    hint: 'Keep Absah open for a moment.',
    progress: 'Uploading',
    failedTitle: 'Your photos were not sent',
    interrupted:
      'They are still here, and no attempt was used. Check your connection and try again.',
    restart: 'Take a new selfie',
  },
  result: {
    pending: {
      status: 'Pending',
      title: 'We are checking your photos',
      message: 'This usually takes a few seconds. You can leave: we will message you the result.',
    },
    staff_review: {
      status: 'Pending',
      title: 'A person is taking a look',
      message: 'Our team decides your check. We will message you the result.',
    },
    verified: {
      status: 'Verified',
      title: 'Your certificate is ready',
      message: 'You can sign and send documents. It is valid until {{date}}.',
    },
    rejected: {
      status: 'Rejected',
      title: 'We could not verify you',
      message: 'Try again in good light, with your original ID card.',
    },
    attemptsLeft_one: '{{count}} attempt left in these 24 hours',
    attemptsLeft_other: '{{count}} attempts left in these 24 hours',
    nextAttempt: 'No attempts left. Next attempt: {{time}}',
    editRegistration: 'Correct my name or ID number',
    requestReview: 'Ask a person to look',
    setPin: 'Next: set your PIN',
  },
}
