export default {
  profile: {
    title: 'プロフィール',
    welcome: 'ようこそ。お名前と所属するグループを確認してください。あとから変更できます。',
    newYear: '新年度になりました。今年度のグループを選び直してください。',
    start: '保存してはじめる',
    nameHint: 'このコミュニティの中で表示されます。',
    groups: '所属するグループ',
    groupsHint: '選んだグループ宛ての連絡が届きます。当てはまるものをすべて選んでください。',
    assigned: '管理者が割り当てたグループ',
    assignedHint: '管理者がメンバー画面から変更できます。',
  },
  fields: { displayName: '表示名' },
  errors: {
    last_admin: '管理者が1人は必要です。先にほかのメンバーを管理者にしてください。',
    too_many_members: 'メンバーは{{max, number}}人までです。',
    unknown_member: '選んだ人の中に、すでにメンバーではない人がいます。選び直してください。',
  },
};
