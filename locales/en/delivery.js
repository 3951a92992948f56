export default {
  undeliverable: {
    address_refused: 'The mail server refused this address. It may be wrong or no longer in use.',
    message_refused: 'The mail server refused the message. The mailbox may be full or filtered.',
    number_refused: 'The SMS gateway refused this number.',
    sms_cap: 'The daily limit on SMS was reached.',
    sms_country: 'This server does not send SMS to that country.',
    sms_not_offered: 'This server is not set up to send SMS.',
    gateway_down: 'The mail server or SMS gateway did not take it after repeated tries.',
  },
};
