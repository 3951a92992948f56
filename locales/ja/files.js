export default {
  transfers: {
    uploading: 'アップロード中…',
    downloading: 'ダウンロード中…',
    stop: '中止',
    download: '{{name}}をダウンロード',
    photo: '写真：{{name}}',
  },
  errors: {
    bad_file_name: 'ファイル名は1〜{{max}}文字にしてください。',
    device_full: 'この端末に保存できませんでした。空き容量を確認して、もう一度お試しください。',
    file_missing: 'ファイルを選んでください。',
    file_too_large: 'ファイルは1つにつき{{max}} MBまでです。',
    file_unavailable: '現在このファイルを読み込めません。続く場合はサーバーの運営者にご連絡ください。',
    permission_denied: 'カメラまたは写真へのアクセスが許可されていません。端末の設定から許可できます。',
    photo_unreadable: 'この写真を読み込めませんでした。JPEGまたはPNGの写真でお試しください。',
    storage_full: '保存容量が足りません（残り {{remaining}}）。',
    storage_unavailable:
      'サーバーに書き込めないため、ファイルは保存されませんでした。続く場合はサーバーの運営者にご連絡ください。',
    transfer_cancelled: '中止しました。',
    upload_broken: 'ファイルを正しく受け取れませんでした。1つずつ、もう一度送信してください。',
  },
};
