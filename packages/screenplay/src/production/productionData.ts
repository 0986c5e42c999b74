import { z } from 'zod';

import { idSchema } from '../document/element';
import { timestampSchema } from '../document/script';

export const BREAKDOWN_CATEGORIES = [
  'prop',
  'wardrobe',
  'cast',
  'location',
  'vehicle',
  'sfx',
  'other',
] as const;

export type BreakdownCategory = (typeof BREAKDOWN_CATEGORIES)[number];

export const TAKE_STATUSES = ['good', 'nogood', 'falsestart'] as const;

export type TakeStatus = (typeof TAKE_STATUSES)[number];

const shootDateSchema = z.iso.date();

const timecodeSchema = z.string().regex(/^\d\d:\d\d:\d\d:\d\d$/);

const coverageLineSchema = z.object({
  id: idSchema,
  sceneId: idSchema,
  shotId: idSchema,
  color: z.string().regex(/^#[0-9A-F]{6}$/),
  elementIds: z.array(idSchema),
  offCameraElementIds: z.array(idSchema),
});

export type CoverageLine = z.infer<typeof coverageLineSchema>;

const breakdownItemSchema = z.object({
  id: idSchema,
  sceneId: idSchema,
  elementId: idSchema.nullable(),
  category: z.enum(BREAKDOWN_CATEGORIES),
  label: z.string(),
});

export type BreakdownItem = z.infer<typeof breakdownItemSchema>;

const shotSchema = z.object({
  id: idSchema,
  sceneId: idSchema,
  code: z.string(),
  camera: z.string(),
  lens: z.string(),
  description: z.string(),
  shootDate: shootDateSchema,
  preferredTakeId: idSchema.nullable(),
});

export type Shot = z.infer<typeof shotSchema>;

const takeSchema = z.object({
  id: idSchema,
  shotId: idSchema,
  number: z.int().positive(),
  tcIn: timecodeSchema.nullable(),
  tcOut: timecodeSchema.nullable(),
  crossesMidnight: z.boolean(),
  status: z.enum(TAKE_STATUSES),
  comment: z.string(),
  cameraRoll: z.string(),
  soundRoll: z.string(),
  clipName: z.string(),
  shootDate: shootDateSchema,
  createdAt: timestampSchema,
});

export type Take = z.infer<typeof takeSchema>;

const shootDaySchema = z.object({
  date: shootDateSchema,
  dayNumber: z.int().positive(),
  editorNotes: z.string(),
});

export type ShootDay = z.infer<typeof shootDaySchema>;

export const productionDataSchema = z.object({
  coverageLines: z.array(coverageLineSchema),
  breakdownItems: z.array(breakdownItemSchema),
  shots: z.array(shotSchema),
  takes: z.array(takeSchema),
  shootDays: z.array(shootDaySchema),
});

export type ProductionData = z.infer<typeof productionDataSchema>;

export const EMPTY_PRODUCTION_DATA: ProductionData = {
  coverageLines: [],
  breakdownItems: [],
  shots: [],
  takes: [],
  shootDays: [],
};
