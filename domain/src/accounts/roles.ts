export const ACCOUNT_TYPES = { worker: 'Worker', business: 'Business' } as const;
export type AccountType = keyof typeof ACCOUNT_TYPES;

export const TRADE_ROLES = {
  climber: 'Climber',
  groundie: 'Groundie',
  surveyor: 'Surveyor',
  plantOperator: 'Plant operator',
} as const;
export type TradeRole = keyof typeof TRADE_ROLES;
