import { createPortal } from 'react-dom';

/** Lifts content above modals, which the web draws outside the app's root. */
export const TopLayer = ({ children }) =>
  createPortal(<div className="fixed inset-x-0 top-0 z-[10000]">{children}</div>, document.body);
