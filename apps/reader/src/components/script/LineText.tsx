import { getDirection, isolateText, splitStyledRuns } from '@fanoos/screenplay';
import { Fragment, type ReactElement } from 'react';

import type { Line } from './layoutSnapshot';
import { PageRule } from './PageRule';

/** The line's text with its emphasis, divided by a rule wherever a page ends inside it. */
export function LineText({ line }: { line: Line }): ReactElement {
  const { element, displayText, style } = line;
  const direction = getDirection(element.lang);
  const innerBreaks = line.pageBreaks.filter(pageBreak => pageBreak.offset > 0);

  function renderSegment(start: number, end?: number): ReactElement {
    return (
      <div
        className="line-text script-text"
        lang={element.lang}
        dir={direction}
        style={{ textAlign: style.alignment }}
      >
        {splitStyledRuns(displayText, element.emphasisRanges, start, end).map(run => (
          <span
            key={run.start}
            style={{
              fontWeight: run.bold || style.isBold ? 'bold' : undefined,
              fontStyle: run.italic ? 'italic' : undefined,
              textDecoration: run.underline ? 'underline' : undefined,
            }}
          >
            {isolateText(run.text, direction)}
          </span>
        ))}
      </div>
    );
  }

  return (
    <>
      {renderSegment(0, innerBreaks[0]?.offset)}
      {innerBreaks.map(({ pageNumber, offset }, index) => (
        <Fragment key={pageNumber}>
          <PageRule pageNumber={pageNumber} />
          {renderSegment(offset, innerBreaks[index + 1]?.offset)}
        </Fragment>
      ))}
    </>
  );
}
