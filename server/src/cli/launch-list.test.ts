import { expect, test } from 'vitest';
import { addAdministrator } from '../testing/moderation';
import { serverForFile } from '../testing/test-server';
import { stillToDo } from './launch-list';

const server = serverForFile();

test('a new server is told what it lacks, until it has it', async () => {
  expect((await stillToDo(server.services)).join()).toMatch(
    /treejobs admin.*TREEJOBS_OPERATOR_EMAIL.*payments/,
  );
  await addAdministrator(server);
  Object.assign(server.services.config.operator, { name: 'Example Ltd', email: 'help@example.com' });
  expect(await stillToDo(server.services)).toEqual([expect.stringContaining('Nothing can be bought')]);
});
