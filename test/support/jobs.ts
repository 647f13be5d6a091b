import type { Firm, Job } from '../../src/services/api';

export function buildFirm(overrides: Partial<Firm> = {}): Firm {
  return {
    id: 'firm-1',
    name: 'Iyer & Sethi',
    slug: 'iyer-sethi',
    logoUploadId: null,
    location: 'Mumbai',
    about: '',
    practiceAreas: ['Arbitration'],
    followerCount: 4,
    memberCount: 1,
    openJobCount: 0,
    joinRequestCount: 0,
    isFollowing: false,
    membership: null,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    id: 'job-1',
    title: 'Associate',
    level: 'associate',
    location: 'Mumbai',
    isRemote: false,
    practiceAreas: ['Arbitration'],
    description: 'Drafting pleadings and appearing before tribunals.',
    pay: null,
    status: 'open',
    isOpen: true,
    closesOn: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    firm: buildFirm(),
    owner: null,
    ownApplication: null,
    applicants: null,
    ...overrides,
  };
}
