import { randomUUID } from 'node:crypto';
import { createPdfFile, uploadFile } from './files';
import type { Member } from './members';

export async function createFirm(admin: Member, name: string): Promise<string> {
  const firm = { name, location: 'Pune', about: '', practiceAreas: ['Tax'], logoUploadId: null };
  return (await admin.api.post('/firms', { ...firm, clientId: randomUUID() })).data.id;
}

export async function createJob(poster: Member, overrides = {}): Promise<string> {
  const job = {
    title: 'Associate, disputes',
    level: 'associate',
    location: 'Pune',
    isRemote: false,
    practiceAreas: ['Civil'],
    description: 'Drafting pleadings and appearing in the district courts.',
    pay: null,
    closesOn: null,
  };
  return (await poster.api.post('/jobs', { ...job, clientId: randomUUID(), ...overrides })).data.id;
}

export async function sendApplication(applicant: Member, jobId: string) {
  const { uploadId: cvUploadId } = await uploadFile(applicant, createPdfFile('CV.pdf'));
  await applicant.api.post(`/jobs/${jobId}/applications`, { clientId: randomUUID(), note: 'My note', cvUploadId });
}
