export const en = {
  openMap: 'Open the map',
  pinSet: 'Location marked',
  setPin: 'Mark on the map',
  movePin: 'Change location',
  removePin: 'Remove the pin',
  privacy: 'Others see only the distance and an approximate spot, to within 100\u00A0m.',
  currencyChanged: 'This city uses another currency. Enter the pay again.',
  farFromCity: 'The pin is {{distance}} from the centre of {{city}}. Check the pin and the city.',
  mapFailed: 'The map did not load',
  address: {
    label: 'Address',
    placeholder: 'Street and building',
    hint: 'Optional. Only you can see the address.',
    hintWithoutPin:
      'Only you can see the address. Without a pin you appear only in whole-city search.',
  },
  device: {
    myPosition: 'I am here now',
    denied: 'Location access is off. Find the spot on the map or allow access.',
    noFix: 'We could not tell where you are. Turn location on or find the spot on the map.',
  },
  picker: {
    title: 'Location',
    map: 'Map for choosing a location',
    instruction: 'Move the map until the pin is at the right building.',
    confirm: 'Use this location',
    mapFailedHint: 'Tap “I am here now”, or close the map and type the address.',
    positionFound: 'Location found',
    confirmPosition: 'Now tap “Use this location”.',
  },
};
