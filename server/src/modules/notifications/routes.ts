import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { noContentResponse } from '../../utils/schemas.js';
import { getBadgeCounts, getNotification, listNotifications, markNotificationsRead } from './inbox.js';
import { getNotificationPreferences, setNotificationPreference } from './preferences.js';
import {
  badgeCountsSchema,
  notificationPageSchema,
  notificationParamsSchema,
  notificationSchema,
  preferenceBodySchema,
  preferenceParamsSchema,
  preferencesSchema,
} from './schemas.js';

export const notificationRoutes: Routes = async (app, { context }) => {
  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    (request) => listNotifications(context, request.userId, request.query),
  );

  app.get(
    '/notifications/counts',
    { schema: { operationId: 'getBadgeCounts', response: { 200: badgeCountsSchema } } },
    (request) => getBadgeCounts(context, request.userId),
  );

  app.get(
    '/notifications/:notificationId',
    {
      schema: {
        operationId: 'getNotification',
        params: notificationParamsSchema,
        response: { 200: notificationSchema },
      },
    },
    (request) => getNotification(context, request.userId, request.params.notificationId),
  );

  app.put(
    '/notifications/read',
    { schema: { operationId: 'markAllNotificationsRead', response: noContentResponse } },
    (request) => markNotificationsRead(context, request.userId),
  );

  app.put(
    '/notifications/:notificationId/read',
    { schema: { operationId: 'markNotificationRead', params: notificationParamsSchema, response: noContentResponse } },
    (request) => markNotificationsRead(context, request.userId, request.params.notificationId),
  );

  app.get(
    '/notification-preferences',
    { schema: { operationId: 'getNotificationPreferences', response: { 200: preferencesSchema } } },
    (request) => getNotificationPreferences(context, request.userId),
  );

  app.put(
    '/notification-preferences/:kind',
    {
      schema: {
        operationId: 'setNotificationPreference',
        params: preferenceParamsSchema,
        body: preferenceBodySchema,
        response: noContentResponse,
      },
    },
    (request) => setNotificationPreference(context, request.userId, request.params.kind, request.body.isEnabled),
  );
};
