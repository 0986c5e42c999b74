import type { Line } from './layoutSnapshot';

export function getLineDomId(elementId: string): string {
  return `line-${elementId}`;
}

export function focusLine(elementId: string, scrollPosition: ScrollLogicalPosition): void {
  const node = document.getElementById(getLineDomId(elementId));
  node?.focus({ preventScroll: true });
  node?.scrollIntoView({ block: scrollPosition });
}

/** Returns the line that `key` moves the focus to from the line of `elementId`, if any. */
export function findLineForKey(lines: Line[], elementId: string, key: string): Line | undefined {
  const index = lines.findIndex(line => line.element.id === elementId);
  switch (key) {
    case 'ArrowDown':
      return lines[index + 1];
    case 'ArrowUp':
      return lines[index - 1];
    case 'Home':
      return lines[0];
    case 'End':
      return lines.at(-1);
    default:
      return undefined;
  }
}
