export default {
  signIn: {
    tagline: '大切な連絡を、\n届けたい人にだけ。',
    branches: { news: 'お知らせ', surveys: 'アンケート', safety: '安否確認', chat: 'チャット' },
    title: 'ログイン・新規登録',
    kinds: {
      destination: 'メールアドレスまたは携帯電話番号',
      email: 'メールアドレス',
      phone: '携帯電話番号',
    },
    hint: '6桁の確認コードをお送りします。パスワードは不要です。',
    shared: '共用のパソコンです',
    sharedDetail: 'このタブを閉じるまで有効です',
    send: '確認コードを送る',
    haveCode: '届いているコードを入力する',
    codeTitle: '確認コードの入力',
    submit: 'ログイン',
    noMail: '届かないときは、迷惑メールフォルダーと受信設定をご確認ください。',
    noSms: '届かないときは、SMSの受信拒否設定をご確認ください。',
    resend: 'コードを再送',
    changeDestination: '宛先を変更',
  },
  // Each fits the 70 characters of one SMS.
  codeMessage: {
    subject: '【コミュニティ連絡網】確認コード',
    signIn:
      '確認コード：{{code}}\nコミュニティ連絡網のログイン用です。{{minutes}}分間有効。誰にも教えず、心当たりがなければ無視してください。',
    add: '確認コード：{{code}}\nコミュニティ連絡網の連絡先登録用です。{{minutes}}分間有効。誰にも教えず、心当たりがなければ無視してください。',
  },
  account: {
    title: 'アカウント',
    destinations: 'ログインと連絡に使う宛先',
    destinationsHint: '連絡はメールに届きます。メールアドレスがない場合はSMSに届きます。',
    set: { email: 'メールアドレスの登録・変更', phone: '携帯電話番号の登録・変更' },
    remove: {
      email: {
        label: '登録中のメールアドレスを削除',
        title: 'メールアドレスを削除しますか？',
        body: 'ログインには携帯電話番号を使い、連絡はSMSに届くようになります。',
      },
      phone: {
        label: '登録中の電話番号を削除',
        title: '携帯電話番号を削除しますか？',
        body: 'この番号ではログインできなくなります。',
      },
    },
    language: '言語（Language）',
    languageHint: '画面と、届くメールの言語です。',
    leaving: 'ログアウトと削除',
    exits: {
      signOut: {
        label: 'ログアウト',
        title: 'ログアウトしますか？',
        body: 'この端末の下書きと、未送信のメッセージは消去されます。',
        confirmLabel: 'ログアウトする',
      },
      everywhere: {
        label: 'すべての端末でログアウト',
        title: 'すべての端末でログアウトしますか？',
        body: '端末をなくしたときなどにお使いください。この端末もログアウトします。',
        confirmLabel: 'ログアウトする',
      },
      delete: {
        label: 'アカウントを削除',
        title: 'アカウントを削除しますか？',
        body: 'すべてのコミュニティから退会し、名前と連絡先を消去します。これまでの回答は、名前なしで集計に残ります。元に戻せません。',
        confirmLabel: '削除する',
      },
    },
  },
  crash: {
    title: '問題が発生しました',
    body: '申し訳ありません。この画面を表示できませんでした。送信・保存済みの内容は失われていません。',
    leave: '最初の画面に戻る',
  },
  validation: { code: '6桁の数字を入力してください。' },
  fields: { destination: 'メールアドレスまたは携帯電話番号', code: '確認コード', language: '言語' },
  errors: {
    wrong_code: 'コードが違うか、有効期限が切れています。入力し直すか、コードを再送してください。',
    too_many_codes:
      '同じ宛先にコードを送れるのは1時間に{{max, number}}回までです。{{minutes}}分後にお試しください。',
    too_many_codes_in_all:
      'この宛先へのコードが1時間の上限（{{max, number}}回）に達しました。{{minutes}}分後にお試しください。',
    too_many_codes_from_network:
      'このネットワークから送れるコードは1時間に{{max, number}}回までです。{{minutes}}分後か、別の回線でお試しください。',
    too_many_wrong_codes:
      'このネットワークでの入力間違いが1時間の上限（{{max, number}}回）に達しました。{{minutes}}分後か、別の回線でお試しください。',
    destination_taken:
      'この連絡先は別のアカウントで使われています。そちらでログインして連絡先を変更するか、アカウントを削除してからお試しください。',
    last_admin_of:
      '「{{name}}」の管理者はあなただけです。先にほかの方を管理者にするか、コミュニティを削除してください。',
    last_destination: 'ログインのため、メールアドレスか携帯電話番号のどちらかが必要です。',
    no_destination: 'メールアドレスか携帯電話番号が必要です。',
    not_an_address: 'メールアドレスの形式が正しくありません。',
    not_a_number: '携帯電話番号が正しくありません。桁数をお確かめください。',
    landline: '固定電話などにはSMSを送れません。携帯電話番号をお使いください。',
    rounded_number: '表計算ソフトが電話番号を丸めています。列の書式を「文字列」にして入力し直してください。',
    country_not_served: 'この国の電話番号にはSMSを送れません。メールアドレスをお使いください。',
    phones_not_offered: 'このサーバーはSMSに対応していません。メールアドレスをお使いください。',
  },
};
