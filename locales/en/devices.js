export default {
  errors: {
    cannot_print_here:
      'Pages cannot be printed inside LINE or a similar app. Choose "Open in browser" from its menu.',
    download_expired: 'This download link has expired. Go back and press the button again.',
  },
};
