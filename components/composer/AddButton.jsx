import { Button } from '../ui/Button';

/** Brings out a part of the composer that most posts do without. */
export const AddButton = (props) => (
  <Button small variant="tinted" tone="neutral" icon="add" className="self-start" {...props} />
);
