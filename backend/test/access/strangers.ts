/** Values for a case's `openTo`. */
export const anyStaff = ['otherAdmin', 'colleague'];
export const anyMember = [...anyStaff, 'external'];
export const anyone = [...anyMember, 'nobody'];
