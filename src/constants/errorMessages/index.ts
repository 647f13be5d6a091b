import { COMMON_ERROR_MESSAGES } from './common';
import { FEED_ERROR_MESSAGES } from './feed';
import { FIRM_ERROR_MESSAGES } from './firms';
import { JOB_ERROR_MESSAGES } from './jobs';
import { LIBRARY_ERROR_MESSAGES } from './library';
import { MESSAGING_ERROR_MESSAGES } from './messages';
import { MODERATION_ERROR_MESSAGES } from './moderation';
import { PEOPLE_ERROR_MESSAGES } from './people';
import { QUESTION_ERROR_MESSAGES } from './questions';
import { STORAGE_ERROR_MESSAGES } from './storage';

/** The text that members see for each error code. */
export const ERROR_MESSAGES: Record<string, string> = {
  ...COMMON_ERROR_MESSAGES,
  ...FEED_ERROR_MESSAGES,
  ...FIRM_ERROR_MESSAGES,
  ...JOB_ERROR_MESSAGES,
  ...LIBRARY_ERROR_MESSAGES,
  ...MESSAGING_ERROR_MESSAGES,
  ...MODERATION_ERROR_MESSAGES,
  ...PEOPLE_ERROR_MESSAGES,
  ...QUESTION_ERROR_MESSAGES,
  ...STORAGE_ERROR_MESSAGES,
};
