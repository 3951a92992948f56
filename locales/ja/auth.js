export default {
  fields: { destination: 'メールアドレスまたは携帯電話番号', code: '確認コード', language: '言語' },
  errors: {
    no_destination: 'メールアドレスか携帯電話番号が必要です。',
    not_an_address: 'メールアドレスの形式が正しくありません。',
    not_a_number: '携帯電話番号が正しくありません。桁数をお確かめください。',
    landline: '固定電話などにはSMSを送れません。携帯電話番号をお使いください。',
    rounded_number: '表計算ソフトが電話番号を丸めています。列の書式を「文字列」にして入力し直してください。',
    country_not_served: 'この国の電話番号にはSMSを送れません。メールアドレスをお使いください。',
    phones_not_offered: 'このサーバーはSMSに対応していません。メールアドレスをお使いください。',
  },
};
