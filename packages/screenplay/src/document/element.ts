import { z } from 'zod';

import { languageSchema } from '../languages/language';
import { alignmentSchema, paragraphStyleSchema } from './pageLayout';

export const ELEMENT_TYPES = [
  'heading',
  'action',
  'character',
  'parenthetical',
  'dialogue',
  'transition',
] as const;

export type ElementType = (typeof ELEMENT_TYPES)[number];

export const EMPHASIS_STYLES = ['bold', 'italic', 'underline'] as const;

export type EmphasisStyle = (typeof EMPHASIS_STYLES)[number];

export const idSchema = z.string().min(1);

/** A half-open range of UTF-16 offsets. Ranges of one style neither overlap nor touch. */
const emphasisRangeSchema = z.object({
  style: z.enum(EMPHASIS_STYLES),
  start: z.int().nonnegative(),
  end: z.int().positive(),
});

export type EmphasisRange = z.infer<typeof emphasisRangeSchema>;

/** Optional fields are absent unless they differ from the default, which keeps records small. */
export const elementSchema = z.object({
  id: idSchema,
  type: z.enum(ELEMENT_TYPES),
  /** As typed. Capitals are a display style. A parenthetical includes its brackets. */
  text: z.string(),
  lang: languageSchema,
  /** The id of the revision during which the element last changed. */
  revisionMark: idSchema.nullable(),
  emphasisRanges: z.array(emphasisRangeSchema).optional(),
  /** On a cue: its speech prints beside the speech before it. */
  isDualDialogue: z.boolean().optional(),
  startsNewPage: z.boolean().optional(),
  alignment: alignmentSchema.optional(),
  /** An imported paragraph type outside the six, such as "Shot"; a key of `paragraphStyles`. */
  styleName: z.string().optional(),
  styleOverrides: paragraphStyleSchema.partial().optional(),
  /** On a heading: the scene was deleted while scene numbers were locked. */
  isOmitted: z.boolean().optional(),
});

export type ScriptElement = z.infer<typeof elementSchema>;

export const positionSchema = z.object({
  elementId: idSchema,
  /** A UTF-16 offset into the element's text. */
  offset: z.int().nonnegative(),
});

export type Position = z.infer<typeof positionSchema>;
