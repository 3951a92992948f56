export default {
  errors: {
    cannot_print_here:
      'LINEなどのアプリの中では印刷できません。画面のメニューから「ブラウザで開く」を選んでください。',
    download_expired: 'このダウンロード用リンクは期限が切れました。元の画面でもう一度押してください。',
  },
};
