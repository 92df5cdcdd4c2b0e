export const en = {
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  pickerFailed: 'Could not get the photo. Try again or choose another one.',
  cameraDenied: {
    title: 'No access to the camera',
    message: 'Allow access in your phone’s settings, or choose a photo from your library.',
  },
  libraryDenied: {
    title: 'No access to photos',
    message: 'Allow access in your phone’s settings, or take a new photo with the camera.',
  },
};
