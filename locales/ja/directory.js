export default {
  fields: {
    reading: 'ふりがな',
    householdId: '世帯',
    childIds: '子ども',
    leadsGroupIds: 'リーダーを務めるグループ',
    leaderIds: 'リーダー',
    extraValues: '追加の項目',
    leadersSeeContacts: 'リーダーへの連絡先の表示',
  },
  errors: {
    too_many_children: '子どもは{{max, number}}人までです。',
    too_many_adults_in_household: '1世帯の大人は{{max}}人までです。「{{name}}」の世帯が上限を超えます。',
    too_many_children_in_household: '1世帯の子どもは{{max}}人までです。「{{name}}」の世帯が上限を超えます。',
    too_many_extra_columns: '追加の項目は{{max}}件までです。',
    extra_column_name_taken: '「{{name}}」という名前の項目はすでにあります。',
    account_needed: '{{name}}さんはまだ参加していないため、管理者やリーダーにはできません。',
  },
  actions: {
    leader_added: '{{subject}}さんを「{{name}}」のリーダーにしました',
    leader_removed: '{{subject}}さんを「{{name}}」のリーダーから外しました',
  },
};
