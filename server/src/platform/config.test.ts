import { expect, test } from 'vitest';
import { isProduction, readConfig } from './config';

test('with no settings, or blank ones, the server is local and on loopback', () => {
  const config = readConfig({ PORT: '', TREEJOBS_PUBLIC_URL: ' ', DATABASE_URL: '' });
  expect(config).toEqual(readConfig({}));
  expect(config).toMatchObject({ host: '127.0.0.1', port: 3000, isWorkSeekingFree: false });
  expect(isProduction(config)).toBe(false);
  expect(config.plans).toHaveLength(4);
});

test('settings are read as people write them', () => {
  const config = readConfig({
    PORT: ' 8080 ',
    TREEJOBS_PUBLIC_URL: 'HTTPS://Jobs.Example.com/',
    TREEJOBS_FREE_FOR_WORKERS: 'Yes',
    TREEJOBS_TRUSTED_PROXY: '10.0.0.5, 172.16.0.0/12',
    TREEJOBS_PRICE_BUSINESS_YEARLY: '£1,250.50',
    TREEJOBS_PRICE_BUSINESS_MONTHLY: 'off',
  });
  expect(config).toMatchObject({
    port: 8080,
    publicUrl: 'https://jobs.example.com',
    mailFrom: 'Tree Jobs <no-reply@jobs.example.com>',
    isWorkSeekingFree: true,
    trustedProxies: ['10.0.0.5', '172.16.0.0/12'],
  });
  expect(config.plans.filter(({ tier }) => tier === 'business')).toEqual([
    { tier: 'business', period: 'yearly', pricePence: 125_050 },
  ]);
});

test('every bad setting is named at once, and no value is repeated', () => {
  const env = {
    PORT: '70000',
    TREEJOBS_PUBLIC_URL: 'https://example.com/hunter2',
    DATABASE_URL: 'mysql://root:hunter2@db/jobs',
    SMTP_URL: 'mail.example.com:587',
    TREEJOBS_MAIL_FROM: 'hunter2',
    TREEJOBS_SIGNING_KEY: 'hunter2',
    TREEJOBS_TRUSTED_PROXY: '1',
    TREEJOBS_FREE_FOR_WORKERS: 'maybe',
    TREEJOBS_PRICE_SUBSCRIBER_MONTHLY: '0',
  };
  for (const name of Object.keys(env)) expect(() => readConfig(env)).toThrow(`${name} must be`);
  expect(() => readConfig(env)).not.toThrow('hunter2');
});
