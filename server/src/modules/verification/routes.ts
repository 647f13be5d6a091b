import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { getVerification, submitVerification } from './requests.js';
import { decideVerification, listVerificationReviews } from './review.js';
import {
  decisionBodySchema,
  requestParamsSchema,
  reviewQuerySchema,
  verificationBodySchema,
  verificationReviewPageSchema,
  verificationSchema,
} from './schemas.js';

export const verificationRoutes: Routes = async (app, { context }) => {
  app.get(
    '/verification',
    { schema: { operationId: 'getVerification', response: { 200: verificationSchema } } },
    (request) => getVerification(context, request.userId),
  );

  app.put(
    '/verification',
    {
      schema: {
        operationId: 'submitVerification',
        body: verificationBodySchema,
        response: { 200: verificationSchema },
      },
    },
    (request) => submitVerification(context, request.userId, request.body),
  );

  app.get(
    '/review/verification-requests',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'listVerificationReviews',
        querystring: reviewQuerySchema,
        response: { 200: verificationReviewPageSchema },
      },
    },
    (request) => listVerificationReviews(context, request.userId, request.query),
  );

  app.post(
    '/review/verification-requests/:requestId/decision',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'decideVerification',
        params: requestParamsSchema,
        body: decisionBodySchema,
        response: noContentResponse,
      },
    },
    (request) => decideVerification(context, request.userId, request.params.requestId, request.body),
  );
};
