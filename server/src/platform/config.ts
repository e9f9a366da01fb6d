import type { Plan } from '@treejobs/domain/entitlements/contract';

export interface Config {
  /** Set in production and only there. */
  publicUrl?: string;
  dataDir: string;
  databaseUrl?: string;
  isWorkSeekingFree: boolean;
  plans: Plan[];
}

export const isProduction = (config: Config) => config.publicUrl !== undefined;
