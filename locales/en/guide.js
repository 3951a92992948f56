export default {
  guide: {
    section: 'Help',
    open: 'Administrator’s guide',
    openDetail: 'A year’s jobs, in Japanese',
    print: 'Print a handout for members',
    printDetail: 'One A4 page',
  },
  handout: {
    title: 'How to use the contact network',
    intro: 'Messages come by e-mail or SMS. You need no password and no app.',
    join: {
      title: 'Join, once',
      body: 'Open the link in your invitation and press “$t(invitation.join)”. If you were given a QR code for joining, scan it and ask to join.',
    },
    read: {
      title: 'Read',
      body: 'Open the link in a message and press “$t(posts.markRead)”, so that the administrators know that you have seen it.',
    },
    answer: {
      title: 'Answer',
      body: 'Answer surveys and safety checks through the same link, and change your answer until the deadline. Only a vote needs you to sign in.',
    },
    signIn: {
      title: 'Report an absence, or see earlier posts',
      body: 'Scan this code, and sign in with the address or number that you joined with and the six digits sent to it. For an absence, choose “$t(tabs.Contact)”, then “$t(notices.write)”.',
    },
    requests: 'Please note',
    keepLink: 'Each link is yours alone. Do not forward it.',
    noMail: 'If nothing comes, check your spam folder, and allow mail with links.',
    newAddress: 'To change your address, sign in and open “$t(tabs.More)”, then “$t(account.title)”.',
    onPaper: 'If you use neither a smartphone nor e-mail, tell an administrator.',
    contact: 'Whom to ask',
  },
};
