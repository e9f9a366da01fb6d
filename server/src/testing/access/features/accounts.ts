import { randomUUID } from 'node:crypto';
import type { accountContract } from '@treejobs/domain/accounts/contract';
import { givePasswords } from '../../passwords';
import { PASSWORD as password } from '../../registration';
import type { TestServer } from '../../test-server';
import type { AccessCases } from '../cases';
import { EVERYONE, SIGNED_IN } from '../cast';

const registration = () => ({ email: `${randomUUID()}@example.com`, password, acceptTerms: true });

async function codeSentTo(email: string, server: TestServer) {
  const [mail] = await server.mailTo(email);
  return /\d{6}/.exec(mail?.text ?? '')?.[0] ?? '';
}

export const cases: AccessCases<typeof accountContract> = {
  'POST /auth/register': { request: () => ({ body: registration() }), allowed: EVERYONE },
  'POST /auth/verify': {
    async request(_cast, server) {
      const body = registration();
      const challenge = await server.client()('POST /auth/register', { body });
      return { body: { ...challenge, code: await codeSentTo(body.email, server) } };
    },
    allowed: EVERYONE,
  },
  'POST /auth/resend': {
    request: async ({ free }) => ({
      body: await free.api('POST /auth/forgot-password', { body: { email: free.email } }),
    }),
    allowed: EVERYONE,
  },
  'POST /auth/sign-in': {
    async request(cast, server) {
      await givePasswords(server, ...Object.values(cast));
      return { body: { email: cast.free.email, password } };
    },
    allowed: EVERYONE,
  },
  'POST /auth/sign-out': { allowed: SIGNED_IN },
  'POST /auth/forgot-password': {
    request: ({ free }) => ({ body: { email: free.email } }),
    allowed: EVERYONE,
  },
  'POST /auth/reset-password': {
    async request({ free: { api, email } }, server) {
      const challenge = await api('POST /auth/forgot-password', { body: { email } });
      return { body: { ...challenge, code: await codeSentTo(email, server), password } };
    },
    allowed: EVERYONE,
  },
  'POST /auth/change-password': {
    async request(cast, server) {
      await givePasswords(server, ...Object.values(cast));
      return { body: { currentPassword: password, password: 'four other unrelated words' } };
    },
    allowed: SIGNED_IN,
  },
  'GET /me': { allowed: SIGNED_IN },
  'PATCH /me': { request: () => ({ body: { displayName: 'New Name' } }), allowed: SIGNED_IN },
};
