interface Counts {
  /** How many things wait for the member, by route. */
  waiting: Partial<Record<string, number>>;
  /** Routes where nothing has been addressed to someone without a company. */
  unused: string[];
}

export const useCounts = (): Counts => ({ waiting: {}, unused: [] });
