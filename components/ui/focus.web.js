import { useEffect, useRef } from 'react';

const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Focuses `control`, or the open screen's title when the control is gone. */
export function returnFocusTo(control) {
  control?.focus({ preventScroll: true });
  if (document.activeElement !== control)
    document.querySelector('main:not([inert]) h1')?.focus({ preventScroll: true });
}

/** Keeps the keyboard's place on `page` in sight, until the function that it gives is called. */
function watchFocus(page, onMove) {
  let trail = [];
  function follow(event) {
    onMove(event.target);
    trail = event.target.matches('[role]:focus-visible') ? event.composedPath() : [];
    // Browsers leave a control half hidden at the end of a row that scrolls sideways.
    trail[0]?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }
  // A button that vanishes once pressed leaves the focus to what held it.
  const removals = new MutationObserver(() => {
    const holder = trail.find((element) => element.isConnected);
    if (holder === trail[0] || document.activeElement !== document.body) return;
    if (!holder.hasAttribute('tabindex')) holder.tabIndex = -1;
    returnFocusTo(holder);
  });
  page.addEventListener('focusin', follow);
  removals.observe(page, { childList: true, subtree: true });
  return () => {
    page.removeEventListener('focusin', follow);
    removals.disconnect();
  };
}

/** Gives a ref for a screen. Focus starts at its title, and on coming back resumes where it was. */
export function useScreenFocus(isShown) {
  const page = useRef(null);
  const lastFocused = useRef(null);
  useEffect(() => {
    if (!isShown) return;
    if (!page.current.contains(document.activeElement)) returnFocusTo(lastFocused.current);
    return watchFocus(page.current, (control) => (lastFocused.current = control));
  }, [isShown]);
  return page;
}

/** Arrow keys go round a row of tabs or a group of radios, and choose the radio that they reach. */
export function followArrowKey(event) {
  const { key, target, altKey, metaKey } = event;
  const group = target.closest('[role=radiogroup], [role=tablist]');
  if (!group || !STEPS[key] || altKey || metaKey) return;
  event.preventDefault();
  const members = [...group.querySelectorAll('[tabindex="0"]')];
  const next = members.at((members.indexOf(target) + STEPS[key]) % members.length);
  next?.focus();
  if (next?.matches('[role=radio]')) next.click();
}
