import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { memberParamsSchema } from '../members/params.js';
import { deleteExperience, deleteQualification, saveExperience, saveQualification } from './career.js';
import { getPrivacySettings, updatePrivacySettings } from './privacy.js';
import {
  careerEntryParamsSchema,
  experienceBodySchema,
  photoBodySchema,
  privacyBodySchema,
  privacySettingsSchema,
  profileBodySchema,
  profileSchema,
  qualificationBodySchema,
} from './schemas.js';
import { getProfile, setProfilePhoto, updateProfile } from './service.js';

export const profileRoutes: Routes = async (app, { context }) => {
  const careerEntrySchema = { params: careerEntryParamsSchema, response: noContentResponse };

  app.get(
    '/members/:memberId',
    { schema: { operationId: 'getProfile', params: memberParamsSchema, response: { 200: profileSchema } } },
    (request) => getProfile(context, request.userId, request.params.memberId),
  );

  app.put(
    '/profile',
    { schema: { operationId: 'updateProfile', body: profileBodySchema, response: { 200: profileSchema } } },
    (request) => updateProfile(context, request.userId, request.body),
  );

  app.put(
    '/profile/photo',
    { schema: { operationId: 'setProfilePhoto', body: photoBodySchema, response: noContentResponse } },
    (request) => setProfilePhoto(context, request.userId, request.body.uploadId),
  );

  app.delete(
    '/profile/photo',
    { schema: { operationId: 'removeProfilePhoto', response: noContentResponse } },
    (request) => setProfilePhoto(context, request.userId, null),
  );

  app.put(
    '/profile/qualifications/:entryId',
    { schema: { operationId: 'saveQualification', body: qualificationBodySchema, ...careerEntrySchema } },
    (request) => saveQualification(context, request.userId, request.params.entryId, request.body),
  );

  app.delete(
    '/profile/qualifications/:entryId',
    { schema: { operationId: 'deleteQualification', ...careerEntrySchema } },
    (request) => deleteQualification(context, request.userId, request.params.entryId),
  );

  app.put(
    '/profile/experiences/:entryId',
    { schema: { operationId: 'saveExperience', body: experienceBodySchema, ...careerEntrySchema } },
    (request) => saveExperience(context, request.userId, request.params.entryId, request.body),
  );

  app.delete(
    '/profile/experiences/:entryId',
    { schema: { operationId: 'deleteExperience', ...careerEntrySchema } },
    (request) => deleteExperience(context, request.userId, request.params.entryId),
  );

  app.get(
    '/profile/privacy',
    { schema: { operationId: 'getPrivacySettings', response: { 200: privacySettingsSchema } } },
    (request) => getPrivacySettings(context, request.userId),
  );

  app.patch(
    '/profile/privacy',
    {
      schema: {
        operationId: 'updatePrivacySettings',
        body: privacyBodySchema,
        response: { 200: privacySettingsSchema },
      },
    },
    (request) => updatePrivacySettings(context, request.userId, request.body),
  );
};
