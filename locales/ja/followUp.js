export default {
  remind: {
    unreachable_other:
      'メールやSMSが届かない連絡先が{{count, number}}件あります。紙や電話でお知らせください。',
  },
  fields: { hasAccount: 'アカウントの有無', list: '一覧' },
  errors: {
    sealed: '匿名投票のため、票数は受付が終了するまで表示できません。',
    counts_not_shown: 'この投稿の集計結果は公開されていません。',
    not_a_safety_check: 'この投稿は安否確認ではありません。',
  },
};
