/**
 * Each `*.cases.ts` exports `[endpoint, arrange]` pairs. `arrange({pabal, host, partner})` makes real records
 * and returns:
 *   as       the rightful caller
 *   input    what they send, and `init` for anything else that `fetch` needs
 *   openTo   strangers who may call it too, because it acts on their own data or is open to the company
 *   secrets  ids and words that no stranger's answer may contain (a colleague's may, with `companyWide`)
 */
export const cases = Object.values(import.meta.glob('./*.cases.ts', { eager: true })).flatMap(
  (file) => file.cases,
);

export const titleOf = (endpoint) => `${endpoint.method} ${endpoint.path}`;

export const titledCases = cases.map(([endpoint, arrange]) => [titleOf(endpoint), endpoint, arrange]);
