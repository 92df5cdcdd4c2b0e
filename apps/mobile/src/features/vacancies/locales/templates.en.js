/** English texts of `VACANCY_TEMPLATES`. */
export const templates = {
  eveningNanny: {
    title: 'Evening nanny, after nursery',
    description:
      'Pick our child up from nursery, go for a walk, serve dinner and play until we get home. Weekdays from 17:00 to 20:00. Kindness, punctuality and experience with children matter most.',
  },
  fullTimeNanny: {
    title: 'Full-time nanny',
    description:
      'We are looking for a nanny five days a week, from 9:00 to 19:00, to keep the daily routine, cook for our child, go for walks and play learning games. References from other families are welcome.',
  },
  weeklyCleaning: {
    title: 'Weekly flat cleaning',
    description:
      'Regular cleaning: vacuum, mop, dust, and tidy the kitchen and bathroom. It usually takes 3–4 hours. We provide the supplies, and we can choose the day together.',
  },
  deepCleaning: {
    title: 'Deep cleaning',
    description:
      'A one-off deep clean: windows, kitchen and appliances, bathroom, floors, and dust on top of and behind the furniture. About one day of work. We provide the supplies.',
  },
  schoolTutor: {
    title: 'Primary school tutor',
    description:
      'Help with homework and with difficult topics in maths, reading and writing. Two or three one-hour lessons a week at our home. Patience and clear explanations matter most.',
  },
  examTutor: {
    title: 'Maths exam preparation',
    description:
      'Find the gaps, make a plan and prepare a pupil for the final school exam. Two 90-minute lessons a week. Please tell us about your pupils’ results in your response.',
  },
  daytimeCarer: {
    title: 'Carer for an elderly person',
    description:
      'Daytime help: cook, give medication reminders, help with personal care, go for a walk and keep company. Care experience, patience and warmth matter most.',
  },
  liveInCarer: {
    title: 'Live-in carer',
    description:
      'Full-time care for an elderly person: meals, personal care, prescribed medication and light cleaning. Two weeks on, two weeks off. We provide a private room and meals.',
  },
  housekeeper: {
    title: 'Housekeeper',
    description:
      'Help around the house three times a week: cleaning, laundry and ironing, grocery shopping and simple cooking. We value care and independence, and hope for a long-term arrangement.',
  },
  familyCook: {
    title: 'Family cook, twice a week',
    description:
      'Cook home-style meals for several days ahead: soups, mains, salads and baking. We agree the menu in advance and buy the groceries. Please leave the kitchen tidy afterwards.',
  },
  familyDriver: {
    title: 'Family driver',
    description:
      'Drive the children to school and activities, and run small errands on weekdays. Calm driving, punctuality and knowing the city matter most. We provide the car and the child seat.',
  },
  errands: {
    title: 'Help with household errands',
    description:
      'Help with small tasks a couple of times a week: buy groceries, collect a parcel, water the plants or walk the dog. It works best if you live nearby.',
  },
};
