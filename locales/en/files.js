export default {
  transfers: {
    uploading: 'Uploading…',
    downloading: 'Downloading…',
    stop: 'Stop',
    download: 'Download {{name}}',
    photo: 'Photo: {{name}}',
  },
  errors: {
    bad_file_name: 'Please give the file a name of 1 to {{max}} characters.',
    device_full: 'The file could not be saved on this device. Please free some space and try again.',
    file_missing: 'Please choose a file.',
    file_too_large: 'A file may be up to {{max}} MB.',
    file_unavailable:
      'The server cannot read this file just now. If this goes on, please tell whoever runs it.',
    permission_denied:
      'This app may not use the camera or photos. You can allow it in your device’s settings.',
    photo_unreadable: 'This photo could not be read. Please try a JPEG or PNG.',
    storage_full: 'There is not enough storage for this file: {{remaining}} remaining.',
    storage_unavailable:
      'The server cannot store files just now, so this one was not saved. If this goes on, please tell whoever runs it.',
    transfer_cancelled: 'Stopped.',
    upload_broken: 'The upload did not arrive whole. Please send one file again.',
  },
};
