import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ABERYSTWYTH, addMember } from '../../testing/members';
import { register } from '../../testing/registration';
import { refusalOf, serverForFile } from '../../testing/test-server';

const server = serverForFile();
const edit = (member, body) => member.api('PATCH /me', { body });

async function upload(member, purpose) {
  const picture = sharp({ create: { width: 40, height: 40, channels: 3, background: 'green' } });
  const body = new FormData();
  body.set('purpose', purpose);
  body.set('file', new Blob([await picture.png().toBuffer()]), 'me.png');
  return (await member.api('POST /media', { body })).url;
}

test('profile setup tidies what was typed and looks the postcode up', async () => {
  const member = await register(server);
  const me = await edit(member, {
    accountType: 'Worker',
    displayName: '  Rhian   Price ',
    tradeRoles: ['Climber', 'plant operator', 'climber'],
    postcode: 'sy231aa',
  });
  const profile = {
    accountType: 'worker',
    displayName: 'Rhian Price',
    tradeRoles: ['climber', 'plantOperator'],
  };
  expect(me).toMatchObject({ ...profile, ...ABERYSTWYTH });
  expect(me).not.toHaveProperty('passwordHash');
  expect(await member.api('GET /me')).toEqual(me);
});

test('an edit changes only the profile fields that it names', async () => {
  const member = await addMember(server);
  const before = await member.api('GET /me');
  expect(await edit(member, {})).toEqual(before);
  const overreach = { email: 'other@example.com', tier: 'business', lat: 0, id: 'x' };
  expect(await edit(member, { displayName: 'Dai', ...overreach })).toEqual({ ...before, displayName: 'Dai' });
});

test.each(['ZZ9 9ZZ', 'Y01 7FR', 'SY2£ 1AA', ' '])('the postcode "%s" saves nothing', async (postcode) => {
  const member = await addMember(server, 'Before');
  const problem = await refusalOf(edit(member, { displayName: 'After', postcode }));
  expect(problem.errors).toMatchObject([{ field: 'postcode' }]);
  expect(await member.api('GET /me')).toMatchObject({ displayName: 'Before', ...ABERYSTWYTH });
});

test('a photo can be set, sent again and removed, but must be my own photo', async () => {
  const [member, other] = [await addMember(server), await addMember(server)];
  const photoUrl = await upload(member, 'photo');
  expect(await edit(member, { photoUrl })).toMatchObject({ photoUrl });
  expect(await edit(member, { photoUrl })).toMatchObject({ photoUrl });

  for (const url of [await upload(other, 'photo'), 'https://example.com/me.png', '']) {
    expect((await refusalOf(edit(member, { photoUrl: url }))).errors).toMatchObject([{ field: 'photoUrl' }]);
  }
  expect(await edit(member, { photoUrl: null })).toMatchObject({ photoUrl: null });
});
