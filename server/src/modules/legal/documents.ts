import { z } from 'zod';

export const legalDocumentNameSchema = z.enum(['terms', 'privacy']);

export const legalDocumentSchema = z
  .object({
    title: z.string(),
    contactEmail: z.string(),
    sections: z.array(z.object({ heading: z.string(), text: z.string() })),
  })
  .meta({ id: 'LegalDocument' });

export type LegalDocumentName = z.output<typeof legalDocumentNameSchema>;
export type LegalDocument = z.output<typeof legalDocumentSchema>;

const TERMS = {
  'Who may join':
    'Pilcrow is for advocates, partners, in-house counsel, law students and others who work in law. Use your own name, keep your details accurate and keep your password to yourself.',
  'Professional conduct':
    'The rules of your bar apply here. Do not advertise or solicit work, disclose what a client told you in confidence, identify a person whom the law protects, or harass anyone.',
  'What you share':
    'What you post, send and store stays yours. You allow the operator of this service to keep it and to show it to the people you choose. Share only what you have the right to share.',
  'Judgments and summaries':
    'Summaries are sentences chosen automatically from a judgment, and they may be wrong or incomplete. Pilcrow does not tell you whether a judgment is still good law. Check the court’s own copy before you cite it. Nothing on Pilcrow is legal advice.',
  Plans:
    'Joining is free, within the limits shown in Settings. Pro is arranged with the operator, outside the app. If Pro ends, nothing you stored is deleted.',
  Moderation:
    'Members can report content. Staff may remove content, revoke a verified badge or suspend an account that breaks these terms, and they record their reason.',
  Leaving: 'You can download your data or delete your account at any time. Deletion cannot be undone.',
};

const PRIVACY = {
  'Your account':
    'We store your email address, a hash of your password, your time zone, your plan and usage, your sign-ins, and the profile you write: name, photo, role, jurisdiction, practice areas, qualifications and experience.',
  'What you do here':
    'We store your posts, comments, likes, the stories you have seen, questions, answers, votes, connections, follows, blocks, firm pages, jobs, applications, bookmarks and notes, reports, notifications, messages and files.',
  'Who can see it':
    'Nothing you write can be read without signing in. You choose who sees your profile and each post. Your files and bookmarks are private until you share them. Only you and staff can see your enrolment number and certificate. Staff see a private message only if it is reported. A report keeps a copy of the reported text.',
  Security:
    'Everything is encrypted in transit. Messages and files are not end-to-end encrypted: whoever operates the server can reach its database. Location data is removed from the photos and videos you publish. Documents are kept exactly as you uploaded them.',
  'On your phone':
    'The app keeps your sign-in, recent pages, drafts, unsent messages and downloaded judgments on your phone. Signing out erases them.',
  'Other companies':
    'Pilcrow has no advertising and no analytics. Password reset codes pass through the operator’s mail server. The account web page sets only the cookies that signing in needs.',
  'Deleting your account':
    'Your content is hidden at once and erased within 24 hours, with any firm page that has no other admin. A question that others answered stays, without your name. People you wrote to keep their own messages. The operator’s backups may hold a copy until they expire.',
};

const DOCUMENTS = {
  terms: { title: 'Terms of use', texts: TERMS },
  privacy: { title: 'Privacy notice', texts: PRIVACY },
};

export function getLegalDocument(documentName: LegalDocumentName, contactEmail: string): LegalDocument {
  const { title, texts } = DOCUMENTS[documentName];
  const sections = Object.entries({ ...texts, Contact: `Write to ${contactEmail} with any question or complaint.` });
  return { title, contactEmail, sections: sections.map(([heading, text]) => ({ heading, text })) };
}
