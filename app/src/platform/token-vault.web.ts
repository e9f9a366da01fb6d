import type { TokenVault } from './token-vault';

const KEY = 'treejobs-session';

export const tokenVault: TokenVault = {
  read: () => localStorage.getItem(KEY),
  write: (token) => (token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY)),
  watch: (onChange) => addEventListener('storage', ({ key }) => key === KEY && onChange()),
};
