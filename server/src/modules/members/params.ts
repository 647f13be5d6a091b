import { z } from 'zod';
import { idSchema } from '../../utils/schemas.js';

export const memberParamsSchema = z.object({ memberId: idSchema });
