export default {
  attaching: {
    open: '名簿の人と結び付ける',
    suggested: '名簿の「{{name}}」さんかもしれません',
    chosen: '名簿の「{{name}}」さんとして承認します',
    title: '{{name}}さんは名簿のどの人ですか？',
    hint: '結び付けると、その人の世帯・グループ・回答を引き継ぎます。名前は誰でも名乗れるため、本人であることを確かめてください。',
    nobody: '選ばない',
    likely: '候補',
    by: { contact: '宛先が同じ', name: '名前が同じ' },
    noMatch: 'まだ参加していない人の中には見つかりません。',
  },
};
