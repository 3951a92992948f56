export default {
  posts: {
    chosenPeople: '個別に選ばれた方',
    countsShown: '集計結果が公開されています',
    readMarkedBy: '{{name}}さんが代わりに確認済みにしました',
    hours: '{{from}}〜{{to}}',
    addToCalendar: 'カレンダーに追加',
    copyText: '全文をコピー',
    copied: 'コピーしました。翻訳アプリなどに貼り付けられます。',
    unreadAgain: '内容が更新されました。もう一度ご確認ください。',
    awaiting: {
      title: '回答待ちの投稿',
      mark: '回答待ち',
      more_other: '回答待ちがほかに{{count}}件あります',
    },
  },
  tabs: { withNew: '{{label}} {{number}} 件の新着' },
  errors: { not_copied: 'コピーできませんでした。本文を長押しするか、選択してコピーしてください。' },
};
