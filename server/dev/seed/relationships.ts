import { subDays } from 'date-fns';
import type { Context } from '../../src/context.js';
import { connections, follows } from '../../src/db/schema/relationships.js';
import { blockMember } from '../../src/modules/relationships/blocks.js';
import { sendConnectionRequest } from '../../src/modules/relationships/connections.js';
import { followMember } from '../../src/modules/relationships/follows.js';
import { createPastContext, type GetMemberId } from './member-records.js';

const CONNECTIONS = {
  anika: ['rohan', 'meera', 'sana', 'dev', 'leela', 'arjun', 'farah', 'kabir', 'nisha', 'vikram', 'tara'],
  rohan: ['meera', 'sana', 'dev', 'leela', 'arjun', 'farah', 'kabir', 'nisha', 'vikram', 'tara', 'zoya', 'bhavna'],
  sana: ['omar', 'gautam', 'siddharth', 'farah', 'kabir'],
  leela: ['ishaan', 'eleanor', 'priyamvada', 'wen'],
  kabir: ['priyamvada', 'yash', 'charu'],
  nisha: ['uma', 'arjun', 'tenzin'],
  farah: ['omar', 'manoj', 'aditi'],
  tara: ['jose', 'gautam'],
};

const FOLLOWS = {
  anika: ['rohan', 'sana', 'leela', 'kabir', 'priyamvada'],
  rohan: ['anika', 'leela', 'kabir', 'uma'],
  dev: ['anika', 'rohan', 'sana', 'farah', 'omar'],
  riya: ['rohan', 'leela', 'eleanor'],
  yash: ['kabir', 'priyamvada'],
  sana: ['anika', 'leela'],
  harpreet: ['anika', 'leela'],
};

/** Newest first. These go through the services, so they also create notifications. */
const RECENT_ACTIONS = [
  ['ishaan', sendConnectionRequest, 'anika'],
  ['riya', followMember, 'anika'],
  ['yash', followMember, 'rohan'],
  ['charu', sendConnectionRequest, 'rohan'],
  ['eleanor', sendConnectionRequest, 'anika'],
  ['anika', sendConnectionRequest, 'omar'],
  ['rohan', sendConnectionRequest, 'priyamvada'],
  ['anika', blockMember, 'manoj'],
  ['rohan', blockMember, 'manoj'],
] as const;

export async function insertSeedRelationships(context: Context, getMemberId: GetMemberId): Promise<void> {
  const listEdges = (graph: Record<string, string[]>): { fromId: string; toId: string; createdAt: Date }[] =>
    Object.entries(graph).flatMap(([from, targets]) =>
      targets.map((to, index) => ({
        fromId: getMemberId(from),
        toId: getMemberId(to),
        createdAt: subDays(context.clock.getNow(), 60 + index),
      })),
    );
  await context.db.insert(connections).values(
    listEdges(CONNECTIONS).flatMap(({ fromId, toId, createdAt }) => [
      { userId: fromId, peerId: toId, createdAt },
      { userId: toId, peerId: fromId, createdAt },
    ]),
  );
  await context.db
    .insert(follows)
    .values(
      listEdges(FOLLOWS).map(({ fromId, toId, createdAt }) => ({ followerId: fromId, followeeId: toId, createdAt })),
    );
  for (const [index, [actor, performAction, target]] of RECENT_ACTIONS.entries()) {
    await performAction(createPastContext(context, 2 + index * 5), getMemberId(actor), getMemberId(target));
  }
}
