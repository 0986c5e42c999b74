import type { ElementExtent, ScriptElement } from '@fanoos/screenplay';
import { useCallback, useMemo, useState } from 'react';

/** A row holds its text below the space before it and any page rule. */
interface RowHeights {
  rowHeight: number;
  textHeight: number;
}

export type ReportHeights = (elementId: string, heights: Partial<RowHeights>) => void;

const ESTIMATED_HEIGHTS: RowHeights = { rowHeight: 34, textHeight: 20 };

/** Returns where the text of each stacked row lies, from the heights that the rows report. */
export function useElementExtents(
  elements: readonly ScriptElement[],
  firstRowTop: number,
): { extents: ElementExtent[]; reportHeights: ReportHeights } {
  const [measuredHeights, setMeasuredHeights] = useState<Record<string, Partial<RowHeights>>>({});

  const reportHeights = useCallback<ReportHeights>(
    (elementId, heights) =>
      setMeasuredHeights(all => ({ ...all, [elementId]: { ...all[elementId], ...heights } })),
    [],
  );

  const extents = useMemo(() => {
    let bottom = firstRowTop;
    return elements.map(({ id }) => {
      const { rowHeight, textHeight } = { ...ESTIMATED_HEIGHTS, ...measuredHeights[id] };
      bottom += rowHeight;
      return { elementId: id, top: bottom - textHeight, bottom };
    });
  }, [elements, firstRowTop, measuredHeights]);

  return { extents, reportHeights };
}
