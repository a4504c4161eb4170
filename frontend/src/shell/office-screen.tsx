import * as screens from './office-screens';

/** A phone has all its code at hand. */
export const officeScreen = (name: keyof typeof screens) => screens[name];
