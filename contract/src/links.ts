/** Things that are sent to an e-mail address, and opened by link and mailed code. */
export const linkKinds = ['share', 'transfer', 'community'] as const;
export type LinkKind = (typeof linkKinds)[number];

/** The app's route that a mail links to. */
export const linkPath = (kind: LinkKind, id: string) => `/open/${kind}/${id}`;

export const linksApi = {};
