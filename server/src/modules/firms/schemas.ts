import { z } from 'zod';
import { cappedCountSchema } from '../../db/capped-count.js';
import { membershipStatusEnum } from '../../db/schema/firms.js';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema, practiceAreaSchema, practiceAreasSchema } from '../../utils/schemas.js';
import { memberSummarySchema } from '../members/summary.js';
import { firmSummarySchema } from './summary.js';

const membershipStatusSchema = z.enum(membershipStatusEnum.enumValues).meta({ id: 'MembershipStatus' });

export const membershipSchema = z
  .object({ status: membershipStatusSchema, isAdmin: z.boolean() })
  .meta({ id: 'Membership' });

const firmListItemSchema = firmSummarySchema
  .extend({
    location: z.string(),
    practiceAreas: z.array(practiceAreaSchema),
    followerCount: z.number(),
    isFollowing: z.boolean(),
    membership: membershipSchema.nullable(),
  })
  .meta({ id: 'FirmListItem' });

export const firmSchema = firmListItemSchema
  .extend({
    about: z.string(),
    memberCount: cappedCountSchema,
    openJobCount: cappedCountSchema,
    joinRequestCount: cappedCountSchema,
  })
  .meta({ id: 'Firm' });

const firmFollowerSchema = z
  .object({ id: z.string(), member: memberSummarySchema, createdAt: z.date() })
  .meta({ id: 'FirmFollower' });

const firmMemberSchema = firmFollowerSchema.extend(membershipSchema.shape).meta({ id: 'FirmMember' });

export const firmPageSchema = createPageSchema(firmListItemSchema).meta({ id: 'FirmListPage' });
export const suggestedFirmsSchema = z.object({ items: z.array(firmListItemSchema) }).meta({ id: 'FirmSuggestions' });
export const firmFollowerPageSchema = createPageSchema(firmFollowerSchema).meta({ id: 'FirmFollowerPage' });
export const firmMemberPageSchema = createPageSchema(firmMemberSchema).meta({ id: 'FirmMemberPage' });

export const firmParamsSchema = z.object({ firmId: idSchema });
export const firmMemberParamsSchema = firmParamsSchema.extend({ memberId: idSchema });

export const firmSearchQuerySchema = pageQuerySchema.extend({ query: createTextSchema(0, 100).default('') });
export const ownFirmsQuerySchema = pageQuerySchema.extend({
  role: z.enum(['any', 'admin']).default('any').describe('`any` includes invitations and join requests'),
});
export const firmMembersQuerySchema = pageQuerySchema.extend({
  status: z.enum(membershipStatusEnum.enumValues).default('active').describe('Only admins may list other statuses'),
});

export const firmBodySchema = z.object({
  name: createTextSchema(2, 80),
  location: createTextSchema(0, 80),
  about: createTextSchema(0, 2000),
  practiceAreas: practiceAreasSchema.min(1),
  logoUploadId: idSchema.nullable(),
});

export const createFirmBodySchema = firmBodySchema.extend({
  clientId: idSchema.describe('Repeating a clientId updates the existing firm'),
});

export type Firm = z.output<typeof firmSchema>;
export type FirmListItem = z.output<typeof firmListItemSchema>;
export type FirmFollower = z.output<typeof firmFollowerSchema>;
export type FirmMember = z.output<typeof firmMemberSchema>;
export type Membership = z.output<typeof membershipSchema>;
export type FirmBody = z.output<typeof firmBodySchema>;
export type CreateFirmBody = z.output<typeof createFirmBodySchema>;
export type FirmSearchQuery = z.output<typeof firmSearchQuerySchema>;
export type OwnFirmsQuery = z.output<typeof ownFirmsQuerySchema>;
export type FirmMembersQuery = z.output<typeof firmMembersQuerySchema>;
