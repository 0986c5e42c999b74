import { z } from 'zod';

export const PAPER_SIZES = ['letter', 'a4'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

export const alignmentSchema = z.enum(['start', 'center', 'end']);

export type Alignment = z.infer<typeof alignmentSchema>;

/** Lengths are in points. Indents are measured from the paper's binding edge. */
export const paragraphStyleSchema = z.object({
  startIndent: z.number(),
  endIndent: z.number(),
  firstLineIndent: z.number(),
  spaceBefore: z.number().nonnegative(),
  lineSpacing: z.number().positive(),
  alignment: alignmentSchema,
  isUppercase: z.boolean(),
  isBold: z.boolean(),
  /** The paragraph never ends a page, as with a heading or a Shot. */
  keepsWithNext: z.boolean(),
});

export type ParagraphStyle = z.infer<typeof paragraphStyleSchema>;

export const pageLayoutSchema = z.object({
  paper: z.enum(PAPER_SIZES),
  topMargin: z.number().nonnegative(),
  bottomMargin: z.number().nonnegative(),
  showsSceneNumbers: z.boolean(),
  /** Imported styles by Final Draft type name. A missing name takes the built-in style. */
  paragraphStyles: z.record(z.string(), paragraphStyleSchema),
});

export type PageLayout = z.infer<typeof pageLayoutSchema>;
