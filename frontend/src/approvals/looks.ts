export const stateTones = {
  draft: 'grey',
  pending: 'amber',
  approved: 'green',
  rejected: 'red',
  withdrawn: 'grey',
} as const;

export const formIcons = {
  expense: 'card-outline',
  leave: 'sunny-outline',
  general: 'document-text-outline',
} as const;
