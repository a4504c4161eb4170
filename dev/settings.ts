/** The settings that development, tests and benchmarks share. Production has no defaults. */
export const localEnvironment = (given: Record<string, string | undefined>) => ({
  MAIL_FROM: 'Pabal <pabal@pabal.example>',
  TOKEN_SECRET: 'development-only-secret-0123456789abcdef',
  HOST: '127.0.0.1',
  ...given,
});
