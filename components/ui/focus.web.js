import { useEffect, useRef } from 'react';

const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Focuses `control`, or the open screen's title when the control is gone. */
export function returnFocusTo(control) {
  control?.focus({ preventScroll: true });
  if (document.activeElement !== control)
    document.querySelector('main:not([inert]) h1')?.focus({ preventScroll: true });
}

/** Gives a ref for a screen. Focus starts at its title, and on coming back resumes where it was. */
export function useScreenFocus(isShown) {
  const screen = useRef(null);
  const lastFocused = useRef(null);
  useEffect(() => {
    if (!isShown) return;
    const page = screen.current;
    function follow({ target }) {
      lastFocused.current = target;
      // Browsers leave a control half hidden at the end of a row that scrolls sideways.
      if (target.matches('[role]:focus-visible'))
        target.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    }
    if (!page.contains(document.activeElement)) returnFocusTo(lastFocused.current);
    page.addEventListener('focusin', follow);
    return () => page.removeEventListener('focusin', follow);
  }, [isShown]);
  return screen;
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
