export const roles = ['employee', 'manager', 'admin', 'external', 'consultant'] as const;
export type Role = (typeof roles)[number];

export const isManager = (role: Role) => role === 'manager' || role === 'admin';
