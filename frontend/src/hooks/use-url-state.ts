import { router, useLocalSearchParams } from 'expo-router';

/** A filter or tab that lives in the URL, so that reloading and copied links keep it. */
export function useUrlState(name: string) {
  const value = useLocalSearchParams()[name];
  const setValue = (next: string | null | undefined) => router.setParams({ [name]: next || undefined });
  return [typeof value === 'string' ? value : '', setValue] as const;
}

/** The same, for one of a few choices. The first is the default. */
export function useUrlChoice<const Choice extends string>(
  name: string,
  choices: readonly [Choice, ...Choice[]],
) {
  const [value, setValue] = useUrlState(name);
  const [fallback] = choices;
  return [
    choices.find((choice) => choice === value) ?? fallback,
    (next: Choice) => setValue(next === fallback ? undefined : next),
  ] as const;
}
