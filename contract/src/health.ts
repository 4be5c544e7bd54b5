import * as z from 'zod';
import { defineEndpoint } from './endpoint';

export const healthApi = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Check the database connection',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
