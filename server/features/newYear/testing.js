export const preview = (admin, plan) => admin.ok.post('C/new-year/preview', plan);

export const confirmed = async (admin, plan) => ({
  ...plan,
  previewKey: (await preview(admin, plan)).previewKey,
});

export const start = async (admin, plan) => admin.ok.post('C/new-year', await confirmed(admin, plan));

export const reasonsIn = ({ spared }) =>
  Object.fromEntries(spared.map((each) => [each.displayName, each.reason]));
