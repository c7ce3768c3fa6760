export * from './errors.ts';
export * from './referral-code.ts';
export * from './referral-rule.ts';
export * from './referral.ts';
export * from './topics.ts';
