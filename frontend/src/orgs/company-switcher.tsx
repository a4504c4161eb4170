export const CompanySwitcher = () => null;
