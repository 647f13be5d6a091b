import { getPilcrow } from './generated/api';

export * from './generated/api.schemas';

export const api = getPilcrow();
