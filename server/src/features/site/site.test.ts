import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/fixtures';
import { serverForFile } from '../../testing/test-server';

const server = serverForFile();

test('the site names demo accounts and a Maps key only where it has them', async () => {
  expect(await server.client()('GET /site')).toEqual({ demoAccounts: [], googleMapsWebKey: null });

  const demoAccounts = [
    { label: 'Climber', description: 'Demo', email: 'a@example.com', password: 'public' },
  ];
  const settings = { demoAccounts, googleMapsWebKey: 'a-key' };
  expect(await (await serverForTest(settings)).client()('GET /site')).toEqual(settings);
});

test('the catalogue gives each pick list as ids and labels', async () => {
  const catalogue = await server.client()('GET /catalogue');
  expect(catalogue.sectors).toContainEqual({ id: 'localAuthority', label: 'Local authority' });
  expect(catalogue.jobTypes).toContainEqual({ id: 'stumpGrinding', label: 'Stump grinding' });
  expect(catalogue.tipMaterials).toContainEqual({ id: 'brash', label: 'Brash' });
  expect(catalogue.credentialTypes.map(({ label }) => label)).toContainEqual(expect.stringMatching(/^CS38 /));
});
