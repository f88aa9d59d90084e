export const registration = {
  title: 'About you',
  description:
    'Enter your details as they are on your ID card (KTP). Your certificate carries this name.',
  name: 'Full name',
  nationalId: 'National ID number (NIK)',
  nationalIdHint: 'The 16 digits at the top of your card.',
  dob: 'Date of birth',
  dobPlaceholder: 'DD/MM/YYYY',
  email: 'E-mail address',
  phone: 'Phone number',
  confirmed: 'Confirmed by the code you entered.',
  errors: {
    name: 'Enter your name as it is on your ID card.',
    nationalIdMissing: 'Enter the 16 digits of your national ID number.',
    nationalId: 'A national ID number has 16 digits. You entered {{digitCount}}.',
    dob: 'Enter day, month and year, such as 05/08/1990.',
    email: 'Enter an e-mail address such as nama@example.com.',
    phone: 'Enter a mobile number such as 0812\u00A03456\u00A07890.',
  },
  edit: {
    title: 'Correct your details',
    nationalIdHint: 'You entered {{maskedId}}. Type all 16 digits again.',
    saved: 'Your details were saved',
  },
}
