import type { Settings } from '../src/config.js';

export const developmentSettings: Settings = {
  contactEmail: 'support@pilcrow.example',
  leaderboardTimeZone: 'Asia/Kolkata',
  requiresHttps: false,
  memberRequestsPerMinute: 100_000,
  addressRequestsPerMinute: 100_000,
};
