import { useChoices } from './use-choices';

/** Reads the editor's choices from sign-in on, so that it has them offline. For staff only. */
export function LogChoicesKeeper() {
  useChoices();
  return null;
}
