import { emailSchema } from '@semt/domain';
import { z } from 'zod';

import { appleEnvironmentSchema } from './adapters/apple-environment';
import { photoStoreEnvironmentSchema } from './adapters/photo-store';
import { pushEnvironmentSchema } from './adapters/push-environment';
import { smtpEnvironmentSchema } from './adapters/smtp-mailer';
import { databaseUrlSchema, LOOPBACK_HOSTS, portSchema } from './environment';
import { appAssociationEnvironmentSchema } from './web-pages/app-associations';

// Sign-in links and session tokens travel over this origin.
const publicUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be a URL such as https://semt.example' })
  .transform((url) => new URL(url))
  .refine((url) => url.protocol === 'https:' || LOOPBACK_HOSTS.includes(url.hostname), 'must use https')
  .refine((url) => url.pathname === '/', 'must not have a path')
  .transform((url) => url.origin);

/** The environment variables of the production server. `.env.example` describes each. */
export const configurationSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  LISTEN_HOST: z.string().optional(),
  PORT: portSchema.default(3000),
  PUBLIC_URL: publicUrlSchema,
  SUPPORT_EMAIL: emailSchema,
  DATA_CONTROLLER: z.string(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).max(10).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  ...smtpEnvironmentSchema.shape,
  ...photoStoreEnvironmentSchema.shape,
  ...appleEnvironmentSchema.shape,
  ...pushEnvironmentSchema.shape,
  ...appAssociationEnvironmentSchema.shape,
});

export type Configuration = z.infer<typeof configurationSchema>;
