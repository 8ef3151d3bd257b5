import { z } from 'zod';

const permissionSchema = z.enum(['denied', 'granted', 'undetermined']);

export const scenarioSchema = z.enum(['empty', 'sample', 'large']);

/** The URL parameters of the preview. */
export const launchOptionsSchema = z
  .object({
    scenario: scenarioSchema,
    today: z.iso.date(),
    fontScale: z.coerce.number<number>().min(0.5).max(4),
    offline: z.stringbool(),
    camera: permissionSchema,
    notifications: permissionSchema,
    tier: z.enum(['free', 'pro']),
    billing: z.enum(['purchased', 'cancelled', 'refused', 'pending', 'unreachable']),
    failure: z.enum(['render', 'startup']),
    devMenu: z.enum(['hidden', 'visible']),
  })
  .partial();

export type Scenario = z.infer<typeof scenarioSchema>;

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;
