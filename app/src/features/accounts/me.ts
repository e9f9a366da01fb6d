import type { Me } from '@treejobs/domain/accounts/contract';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | undefined>(undefined);

/** The signed-in person. No signed-in screen is drawn before this is known. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe is for screens inside the signed-in layout');
  return me;
}
