import { z } from 'zod';

import { languageSchema } from '../languages/language';
import { idSchema, positionSchema } from './element';
import { pageLayoutSchema } from './pageLayout';

/** In the order that productions issue them. */
export const REVISION_COLORS = [
  'white',
  'blue',
  'pink',
  'yellow',
  'green',
  'goldenrod',
  'buff',
  'salmon',
  'cherry',
] as const;

export type RevisionColor = (typeof REVISION_COLORS)[number];

export const FRAME_RATES = [23.976, 24, 25, 29.97, 30] as const;

export type FrameRate = (typeof FRAME_RATES)[number];

export const timestampSchema = z.iso.datetime();

export const revisionSchema = z.object({
  id: idSchema,
  color: z.enum(REVISION_COLORS),
  /** The writer's name for the revision; when empty, the colour names it. */
  label: z.string(),
  date: z.iso.date(),
});

export type Revision = z.infer<typeof revisionSchema>;

/** Each field may hold several lines. A title page whose fields are all empty is not printed. */
const titlePageSchema = z.object({
  title: z.string(),
  credit: z.string(),
  author: z.string(),
  draftDate: z.string(),
  contact: z.string(),
});

export type TitlePage = z.infer<typeof titlePageSchema>;

export const scriptSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  language: languageSchema,
  bilingual: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastPosition: positionSchema.nullable(),
  /** The id of the revision in progress. */
  currentRevision: idSchema.nullable(),
  revisions: z.array(revisionSchema),
  titlePage: titlePageSchema,
  pageLayout: pageLayoutSchema,
  sceneNumbersLocked: z.boolean(),
  frameRate: z.literal(FRAME_RATES),
});

export type Script = z.infer<typeof scriptSchema>;
