import * as z from 'zod';
import {LANGUAGES} from '../lib/Domain/entities';
import {SCENARIO_NAMES} from './sampleData/scenarios';

const optionsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  today: z.iso.date().optional(),
  language: z
    .enum(LANGUAGES)
    .default(navigator.language.startsWith('ja') ? 'ja' : 'en'),
  permission: z.enum(['granted', 'denied']).default('granted'),
  failWrites: z.stringbool().default(false),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

export const readPreviewOptions = (): PreviewOptions => {
  const result = optionsSchema.safeParse(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  if (!result.success) {
    document.body.innerText = z.prettifyError(result.error);
    throw result.error;
  }
  return result.data;
};
