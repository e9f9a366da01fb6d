import { expect, test } from 'vitest';
import { readConfig } from '../../platform/config';
import { serverForFile } from '../../testing/test-server';

const FINGERPRINT = Array(32).fill('1F').join(':');
const { phoneApps } = readConfig({
  TREEJOBS_IOS_APP_ID: 'ABCDE12345.uk.example.trees',
  TREEJOBS_ANDROID_PACKAGE: 'uk.example.trees',
  TREEJOBS_ANDROID_FINGERPRINTS: ` ${FINGERPRINT.toLowerCase()}, `,
});
const server = serverForFile({ phoneApps });

async function wellKnown(name: string) {
  const response = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });
  expect(response.headers.get('content-type')).toMatch(/^application\/json/);
  return response.json();
}

test('iOS is told which app opens invitations and cards', async () => {
  const [{ appIDs, components }] = (await wellKnown('apple-app-site-association')).applinks.details;
  expect(appIDs).toEqual(['ABCDE12345.uk.example.trees']);
  expect(components).toEqual(
    expect.arrayContaining([{ '/': '/connect/*' }, { '/': '/join/*' }, { '/': '/c/*' }]),
  );
});

test('Android is told the package and its certificates', async () => {
  expect(await wellKnown('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'uk.example.trees',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test('a SHA-1 fingerprint, or an app id with no team, is refused by name', () => {
  const env = {
    TREEJOBS_ANDROID_FINGERPRINTS: FINGERPRINT.slice(0, 59),
    TREEJOBS_IOS_APP_ID: 'uk.example.trees',
  };
  expect(() => readConfig(env)).toThrow(
    /TREEJOBS_IOS_APP_ID must be.*\nTREEJOBS_ANDROID_FINGERPRINTS must be/,
  );
});
