// Hermes has no Intl.PluralRules. Without it i18next looks for a singular in Japanese too, and shows the bare key.
Intl.PluralRules ??= class {
  constructor(language) {
    this.pluralCategories = language.startsWith('ja') ? ['other'] : ['one', 'other'];
  }

  select = (count) => (count === 1 ? this.pluralCategories[0] : 'other');

  resolvedOptions = () => ({ pluralCategories: this.pluralCategories });
};
