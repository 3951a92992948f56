export default {
  linkPage: {
    whose: 'This page is for {{hint}}.',
    whose_named: 'This page is for {{name}}.',
    keepToYourself: 'Whoever has this link can read and answer as you, so please do not forward it.',
    read: 'Marked as read.',
    readForNow: 'Mark as read and answer later',
    readOnly: 'Marked as read. What you filled in has not been sent yet.',
    unsentToCopy: 'What you typed was not sent. You can copy it from here.',
    sent: 'Your answer has been sent.',
    sent_recruitment: 'Your application has been sent.',
    withdrawn: 'Your answer has been withdrawn.',
    withdrawn_recruitment: 'Your application has been withdrawn.',
    unsent: 'What you filled in was not sent:',
    answeredElsewhere: 'An answer is shown only in the browser that gave it, or after signing in.',
    countsInApp: 'The results are out. You can see them in the app.',
    signIn: 'Sign in',
    signInToVote: 'Sign in and vote',
    signInToChange: 'Sign in to see or change it',
    codeGoesTo: 'The code for signing in goes to {{hint}}.',
    openInApp: 'Open in the app',
    openApp: 'Open the app',
    backToPost: 'Back to the post',
    mail: {
      open: 'Turn messages off or on',
      on: {
        title: 'Messages are on',
        body: 'You can stop e-mail and SMS about ordinary posts. Urgent posts and safety checks will still come.',
        button: 'Turn ordinary messages off',
      },
      off: {
        title: 'Ordinary messages are off',
        body: 'Urgent posts and safety checks will still come. You can read the rest in the app.',
        button: 'Turn them on again',
      },
    },
    invited: 'You are invited to {{community}}',
    joinExplained: 'Press Join, and its messages will come to {{hint}}. You need no password and no app.',
    yourName: 'Your name',
    joinInApp: 'Sign in and join in the app',
    joined: {
      title: 'You have joined',
      body: 'Messages will come to {{hint}}. You can read and answer each one from its link.',
      app: 'The app also has earlier posts, chat, and your name and groups.',
    },
    declineExplained: 'Nothing more about this invitation will be sent to {{hint}}.',
    declined: {
      title: 'This invitation has ended',
      body: 'It can no longer be used, and nothing more about it will be sent.',
    },
  },
  signIn: {
    byLink: { explained: 'We will send a six-digit code to:', other: 'Use another address or number' },
  },
  waitingNote: {
    ordinary: {
      subject: '[{{community}}] A message is waiting for you',
      email:
        '{{community}} has a message for you. It is not in this e-mail, as you have not yet confirmed this address.\n\nTo get its messages, open this link and join (valid until {{expiry}}):\n{{url}}\n\nIf this is not meant for you, or you do not wish to join, decline here and these e-mails will stop:\n{{declineUrl}}',
      sms: '{{community}} has a message waiting for you. Join or decline:\n{{url}}',
    },
    urgent: {
      subject: '[Urgent] [{{community}}] A message is waiting for you',
      email:
        '{{community}} has an urgent message for you. It is not in this e-mail, as you have not yet confirmed this address.\n\nPlease open this link and join now (valid until {{expiry}}):\n{{url}}\n\nIf this is not meant for you, or you do not wish to join, decline here and these e-mails will stop:\n{{declineUrl}}',
      sms: '{{community}} has an urgent message waiting for you. Join or decline:\n{{url}}',
    },
  },
  errors: {
    link_dead:
      'This link has expired, or its post is no longer there for you. Please use a newer message, or sign in to the app.',
    answered_elsewhere:
      'There is already an answer, so yours was not sent. Please sign in to see or change it.',
    choose_who: 'Please choose who is applying.',
  },
};
