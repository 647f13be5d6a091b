import { z } from 'zod';
import { createPageSchema } from '../../utils/pagination.js';
import { memberSummarySchema } from '../members/summary.js';

const connectionStatusSchema = z
  .enum(['self', 'connected', 'sent', 'received', 'available', 'unavailable'])
  .describe('`available` and `unavailable` state whether the viewer may send a request')
  .meta({ id: 'ConnectionStatus' });

export const relationshipSchema = z
  .object({ connectionStatus: connectionStatusSchema, isFollowing: z.boolean() })
  .meta({ id: 'Relationship' });

export const relatedMemberSchema = memberSummarySchema
  .extend({ relationship: relationshipSchema })
  .meta({ id: 'RelatedMember' });

export const relatedMemberPageSchema = createPageSchema(relatedMemberSchema).meta({ id: 'RelatedMemberPage' });

export type Relationship = z.output<typeof relationshipSchema>;
export type RelatedMember = z.output<typeof relatedMemberSchema>;
