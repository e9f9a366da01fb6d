import type { OwnerKind } from '@treejobs/domain/credentials/kinds';

export const packsRequest = (ownerKind: OwnerKind) => ({ query: { ownerKind } });
