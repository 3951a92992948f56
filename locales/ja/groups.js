export default {
  groups: {
    search: 'グループを検索',
    tickAll_other: '{{count}}件すべて選ぶ',
    untickAll_other: '{{count}}件すべて外す',
    anyoneCanJoin: '誰でも参加可',
    noMatch: '該当するグループはありません。',
    noneToChoose: '選べるグループはありません。',
    chosen: '選択中：{{names}}',
    separator: '、',
  },
  errors: {
    unknown_group: '選んだグループは見つからないか、アーカイブされています。選び直してください。',
    too_many_groups: 'グループは{{max}}件までです。使っていないグループをアーカイブしてください。',
    group_name_taken: '「{{name}}」という名前のグループはすでにあります。',
    group_is_assigned: '「{{name}}」は管理者が割り当てるグループです。管理者にご相談ください。',
  },
};
