import type { paragraphs } from '../../../db/schema/judgments.js';

export type ParsedParagraph = Omit<typeof paragraphs.$inferSelect, 'id' | 'judgmentId' | 'position'>;

export type ParagraphKind = ParsedParagraph['kind'];
