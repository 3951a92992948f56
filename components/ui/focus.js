// A phone moves its screen reader's and keyboard's focus unaided.
export function useScreenFocus() {}

export function followArrowKey() {}
