import { COMMON_ERROR_MESSAGES } from './common';

/** The text that members see for each error code. */
export const ERROR_MESSAGES: Record<string, string> = { ...COMMON_ERROR_MESSAGES };
