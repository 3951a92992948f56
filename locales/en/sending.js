export default {
  undeliverable: { put_off: 'The recipient’s side kept putting it off, for a whole day.' },
  sending: {
    heldUp: {
      email: 'E-mail has been held up since {{since}}. {{reason}}',
      sms: 'SMS has been held up since {{since}}. {{reason}}',
    },
    faults: {
      unreachable: 'The sending service cannot be reached.',
      login: 'The sending service refuses this server’s user name or password.',
      insecure:
        'The sending service offers no safely encrypted connection (TLS), so it was not signed in to.',
      sender: 'The sending service refuses this server’s sender address.',
      relay: 'The sending service does not let this server send through it.',
      quota: 'The sending service says that its limit has been reached.',
      refusing: 'The sending service is turning messages away.',
    },
    nothingLost:
      'Nothing is lost: messages go by themselves once it is mended. Please tell whoever runs this server, and use another way for anything urgent.',
    allowance:
      'Until whoever runs this server approves this community, it sends up to {{mailsADay}} invitations a day by e-mail ({{mailsLeft}} left now), and no SMS. The rest wait and go later. Joining by QR code has no limit.',
    held: 'Waiting for this community to be approved: {{email, number}} by e-mail, {{sms, number}} by SMS.',
    askHost: 'Ask whoever runs this server to run this command:',
    waiting: 'Waiting to be sent',
    inviteWaits: 'The invitation is saved, and will be sent once it can be.',
    invitesMayWait: 'The invitations are queued. Any that cannot be sent yet will go once they can.',
    code: {
      enter: 'Within {{minutes}} minutes, enter the six digits for',
      sending: 'Sending your code…',
      sent: 'Your code has been sent.',
      printed: {
        email:
          'No mail server is set up, so mail is printed in the server’s terminal. Look for your code there.',
        sms: 'No SMS gateway is set up, so SMS is printed in the server’s terminal. Look for your code there.',
      },
      held: 'Your code has not been confirmed as sent: this server’s sending is held up. It keeps trying. If you are in a hurry, tell an administrator.',
      refused: 'Your code could not be sent. {{reason}} Check it, or use another address or number.',
      askedAgain: 'You have asked for a new code.',
    },
  },
};
