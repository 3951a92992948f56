export default {
  undeliverable: {
    address_refused: '宛先が受け付けられませんでした。アドレスの誤りか、使われていない可能性があります。',
    message_refused: 'メールが受け付けられませんでした。容量超過や受信拒否の可能性があります。',
    number_refused: 'この電話番号へのSMSは受け付けられませんでした。',
    sms_cap: '1日に送れるSMSの上限に達しました。',
    sms_country: 'この国の電話番号にはSMSを送れません。',
    sms_not_offered: 'このサーバーではSMSを送れません。',
    gateway_down: '再送を繰り返しましたが、送信サーバーに受け付けられませんでした。',
  },
};
