export const OutboxRunner = () => null;
