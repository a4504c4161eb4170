import { expect, test } from 'vitest';
import { readSettings } from './settings';

const complete = {
  DATABASE_URL: 'postgres://db.internal/pabal',
  SMTP_URL: 'smtps://mail.internal',
  MAIL_FROM: 'pabal@company.example',
  PUBLIC_URL: 'https://pabal.company.example/',
  TOKEN_SECRET: 'kq83Jd0aPz71LmXv55RtYb29WcEh64Ns',
  STORAGE_DIR: '/srv/pabal',
};

test('every missing setting is named at once', () => {
  expect(() => readSettings({})).toThrow(
    new RegExp(
      Object.keys(complete)
        .map((name) => `${name} is missing`)
        .join('.*'),
      's',
    ),
  );
});

test.for([
  ['TOKEN_SECRET', 'short'],
  ['TOKEN_SECRET', 'ab'.repeat(20)],
  ['PUBLIC_URL', 'https://company.example/pabal'],
  ['SMTP_URL', 'mail.internal'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', ([name, value]) => {
  expect(() => readSettings({ ...complete, [name]: value })).toThrow(name);
});

test('half of the S3 settings never falls back to the disk', () => {
  expect(() => readSettings({ ...complete, S3_BUCKET: 'pabal' })).toThrow('S3_ENDPOINT is missing');
});

test('by default the server binds to loopback and trusts no proxy', () => {
  expect(readSettings(complete)).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: 0,
    PUBLIC_URL: 'https://pabal.company.example',
  });
});
