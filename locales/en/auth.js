export default {
  fields: { destination: 'E-mail address or mobile number', code: 'Code', language: 'Language' },
  errors: {
    no_destination: 'An e-mail address or mobile number is needed.',
    not_an_address: 'This is not an e-mail address.',
    not_a_number: 'This is not a mobile number. Please check its digits.',
    landline: 'A landline cannot receive text messages. Please use a mobile number.',
    rounded_number: 'The spreadsheet has rounded this number. Format the column as text and enter it again.',
    country_not_served: 'Text messages cannot be sent to this country. Please use an e-mail address.',
    phones_not_offered: 'This server does not send text messages. Please use an e-mail address.',
  },
};
