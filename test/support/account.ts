import type { Account, MemberSummary } from '../../src/services/api';

export function buildMember(overrides: Partial<MemberSummary> = {}): MemberSummary {
  return {
    id: 'member-2',
    name: 'Rohan Kapadia',
    role: 'advocate',
    headline: '',
    jurisdiction: 'Kerala, India',
    photoUploadId: null,
    isVerified: false,
    isPro: false,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...buildMember({ id: 'member-1', name: 'Anika Menon' }),
    email: 'anika@pilcrow.example',
    jurisdiction: 'Kerala, India',
    practiceAreas: ['Civil'],
    timeZone: 'UTC',
    isStaff: false,
    isOnboarded: true,
    ...overrides,
  };
}
