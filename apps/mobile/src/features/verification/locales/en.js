/** English texts. */
export const en = {
  title: 'Identity check',
  privacy:
    'Only you and a moderator see the photos. We delete them 30 days after the decision. The check is free.',
  photo: {
    passport: {
      title: 'Photo of your ID',
      hint: 'A passport or an identity card',
      guide: 'Lay the ID flat with your photo facing up and fit it in the frame. Avoid glare.',
      check: 'Check that every corner is visible and the name and number are easy to read.',
      required: 'Take a photo of your ID',
    },
    selfie: {
      title: 'Selfie',
      hint: 'To compare with the ID',
      guide: 'Face the light, take off dark glasses and fit your face in the oval.',
      check: 'Check that your whole face is visible and in focus.',
      required: 'Take a selfie',
    },
    selfieWithId: {
      title: 'Selfie with your ID',
      hint: 'A passport or an identity card',
      guide:
        'Fit your face in the oval and the open ID in the frame. Keep your fingers off the name.',
      check: 'Check that your whole face is visible and the name on the ID is readable.',
      required: 'Take a selfie with your ID',
    },
  },
  camera: {
    takePicture: 'Take photo',
    retake: 'Retake',
    accept: 'Use photo',
    picture: 'Your photo',
    deniedTitle: 'No access to the camera',
    deniedMessage: 'Allow camera access in your phone’s settings, then come back here.',
    failedTitle: 'The camera is not responding',
    failedMessage: 'Close other apps that use the camera and try again.',
  },
  form: {
    intro: {
      worker_passport: 'Your profile gets a verified badge. Families filter candidates by it.',
      employer_id:
        'Your vacancies and chats get a verified badge, so helpers feel safer responding.',
    },
    name: 'Name as on your ID',
    nameHint: 'It becomes your account name. The surname is optional.',
    addPhoto: 'Open camera',
    factsTitle: 'To be compared with your ID',
    facts: '{{displayName}}, born {{birthYear}}',
    factsHint: 'If this is wrong, edit your profile',
    submit: 'Submit for review',
    retry: 'Try sending again',
    uploading: 'Uploading photo {{number}} of {{total}}',
    submitting: 'Sending to a moderator',
  },
  documentNumber: {
    RU: {
      label: 'Series and number',
      example: 'For example, 45 12 345678',
      hint: 'We keep only the last 4 digits',
    },
    KZ: {
      label: 'Document number',
      example: 'For example, 012345678',
      hint: 'Not your IIN. We keep only the last 4 digits',
    },
  },
  leave: {
    title: 'Leave without sending?',
    message: 'The photos and details will be erased from this phone.',
    confirm: 'Leave',
    cancel: 'Stay',
  },
  profileRequired: {
    title: 'Add your birth year first',
    message: 'A moderator compares the name and birth year in your profile with your ID.',
    action: 'Open profile',
  },
  status: {
    none: { title: 'Get the verified badge' },
    pending: {
      title: 'Documents under review',
      message: 'We will notify you when a moderator decides.',
    },
    verified: {
      title: 'Documents verified',
      message: 'Others can see your badge. It disappears if you change the verified details.',
    },
    rejected: {
      title: 'Not verified',
      message: 'Fix the problem below and submit your documents again.',
    },
    outdated: {
      title: 'A new check is needed',
      message: 'Your name or birth year changed after you submitted, so the badge is not shown.',
    },
    resubmit: 'Submit again',
  },
  field: {
    name: 'Name',
    birthYear: 'Birth year',
    number: 'Number',
    submittedAt: 'Submitted',
  },
  document: {
    zoom: 'Zoom in: {{title}}',
    loading: 'Loading the photo',
    loadFailed: 'The photo did not load',
  },
  rejection: {
    unreadable: {
      title: 'The photo is blurred or cropped',
      advice: 'Use good light, avoid glare and keep the whole document in the frame.',
    },
    face_mismatch: {
      title: 'The face does not match the document',
      advice: 'Face the camera without dark glasses, and use your own document.',
    },
    details_mismatch: {
      title: 'The details do not match the document',
      advice: 'Check that your name and other details are the same as in the document.',
    },
    wrong_document: {
      title: 'The document is not accepted',
      advice: 'Use the photo page of a valid passport or identity card.',
    },
    not_original: {
      title: 'The photo shows a copy or a screen',
      advice: 'Photograph the document itself, not a copy or a picture on a screen.',
    },
    underage: {
      title: 'Under 18 by the document',
      advice: 'You can be verified from the age of 18.',
    },
  },
};
