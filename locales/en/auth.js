export default {
  signIn: {
    tagline: 'Reach the right people,\nand only them.',
    branches: { news: 'News', surveys: 'Surveys', safety: 'Safety', chat: 'Chat' },
    title: 'Sign in or join',
    kinds: {
      destination: 'E-mail address or mobile number',
      email: 'E-mail address',
      phone: 'Mobile number',
    },
    hint: 'We will send a six-digit code. There is no password.',
    shared: 'This is a shared computer',
    sharedDetail: 'Stay signed in for this tab only',
    send: 'Send me a code',
    haveCode: 'Enter a code I already have',
    codeTitle: 'Enter your code',
    submit: 'Sign in',
    noMail: 'Nothing yet? Check your junk folder and mail filters.',
    noSms: 'Nothing yet? Check that your phone is not blocking text messages.',
    resend: 'Send again',
    changeDestination: 'Change address',
  },
  codeMessage: {
    subject: 'Your Community Contact Network code',
    signIn:
      'Your code is {{code}}\nIt signs you in to Community Contact Network and lasts {{minutes}} minutes. Tell nobody. If you did not ask for it, ignore this.',
    add: 'Your code is {{code}}\nIt adds this contact to a Community Contact Network account and lasts {{minutes}} minutes. Tell nobody. If you did not ask for it, ignore this.',
  },
  account: {
    title: 'My account',
    destinations: 'Sign-in and contact details',
    destinationsHint: 'Posts reach you by e-mail, or by SMS if you have only a number.',
    set: { email: 'Set your e-mail address', phone: 'Set your mobile number' },
    remove: {
      email: {
        label: 'Remove my current address',
        title: 'Remove your e-mail address?',
        body: 'You will sign in with your number, and posts will reach you by SMS.',
      },
      phone: {
        label: 'Remove my current number',
        title: 'Remove your mobile number?',
        body: 'It will no longer sign you in.',
      },
    },
    language: 'Language (言語)',
    languageHint: 'Used in the app and its e-mails.',
    leaving: 'Signing out and deleting',
    exits: {
      signOut: {
        label: 'Sign out',
        title: 'Sign out?',
        body: 'Drafts and unsent messages on this device will be erased.',
        confirmLabel: 'Sign out',
      },
      everywhere: {
        label: 'Sign out everywhere',
        title: 'Sign out on every device?',
        body: 'Use this if you have lost a device. It signs this one out too.',
        confirmLabel: 'Sign out',
      },
      delete: {
        label: 'Delete my account',
        title: 'Delete your account?',
        body: 'You leave every community, and your name and contact details are erased. Past answers still count, without your name. This cannot be undone.',
        confirmLabel: 'Delete',
      },
    },
  },
  crash: {
    title: 'Something went wrong',
    body: 'Sorry, this screen could not be shown. What you have already sent or saved is safe.',
    leave: 'Back to the start',
  },
  validation: { code: 'Please enter the six digits.' },
  fields: { destination: 'E-mail address or mobile number', code: 'Code', language: 'Language' },
  errors: {
    wrong_code: 'This code is wrong or has expired. Please try again, or ask for a new one.',
    too_many_codes:
      'You can ask for {{max, number}} codes an hour for one address. Please try again in {{minutes}} min.',
    too_many_codes_in_all:
      'This address has had its limit of {{max, number}} codes an hour. Please try again in {{minutes}} min.',
    too_many_codes_from_network:
      'This network has reached its limit of {{max, number}} codes an hour. Please try again in {{minutes}} min, or on another network.',
    too_many_wrong_codes:
      'This network has reached its limit of {{max, number}} wrong codes an hour. Please try again in {{minutes}} min, or on another network.',
    destination_taken:
      'Another account uses this. Sign in to that account and change its details or delete it, then try again.',
    last_admin_of:
      'You are the only administrator of “{{name}}”. First make someone else an administrator, or delete the community.',
    last_destination: 'You need an e-mail address or a mobile number to sign in.',
    no_destination: 'An e-mail address or mobile number is needed.',
    not_an_address: 'This is not an e-mail address.',
    not_a_number: 'This is not a mobile number. Please check its digits.',
    landline: 'A landline cannot receive text messages. Please use a mobile number.',
    rounded_number: 'The spreadsheet has rounded this number. Format the column as text and enter it again.',
    country_not_served: 'Text messages cannot be sent to this country. Please use an e-mail address.',
    phones_not_offered: 'This server does not send text messages. Please use an e-mail address.',
  },
};
