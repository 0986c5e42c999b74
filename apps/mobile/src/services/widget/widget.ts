import { z } from 'zod';

/** What the widget shows, already translated, so that it can be drawn without the app running. */
export const widgetContentSchema = z.object({
  direction: z.enum(['ltr', 'rtl']),
  caption: z.string(),
  title: z.string(),
  detail: z.string(),
  captureLabel: z.string(),
  /** Null in the empty state. */
  scriptLink: z.string().nullable(),
});

export type WidgetContent = z.infer<typeof widgetContentSchema>;

export interface WidgetService {
  showContent: (content: WidgetContent) => Promise<void>;
}
