const savedStep = () => history.state?.codeStep ?? null;

/** The code step is a history entry at the address that was opened: a reload keeps it, and Back leaves it. */
export const signInHistory = {
  savedStep,
  saveStep: (codeStep) => history[savedStep() ? 'replaceState' : 'pushState']({ codeStep }, ''),
  async leaveStep() {
    if (!savedStep()) return;
    // Blanked first, so that Forward shows the address to nobody.
    history.replaceState(null, '');
    await new Promise((resolve) => {
      window.addEventListener('popstate', resolve, { once: true });
      history.back();
    });
  },
  watch(_step, onChange) {
    const follow = () => onChange(savedStep());
    window.addEventListener('popstate', follow);
    return () => window.removeEventListener('popstate', follow);
  },
};
