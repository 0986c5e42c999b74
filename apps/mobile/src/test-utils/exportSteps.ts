import { buildAction, buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';

import { createTestServices } from './createTestServices';
import { openTool, renderEditor } from './renderApp';

export const TWO_PAGE_SCRIPT = buildDocument(
  [buildHeading(), buildAction({ startsNewPage: true })],
  {
    title: 'Ёлка',
  },
);

export async function renderExport(script = TWO_PAGE_SCRIPT, services = createTestServices()) {
  const app = await renderEditor(script, { services });
  await openTool('Export');
  return app;
}

/** Returns, for each page of the last print job, whether it has a watermark. */
export function listWatermarks(services) {
  const pages = services.printing.jobs.at(-1).html.split('<section class="page">').slice(1);
  return pages.map(page => page.includes('class="watermark"'));
}
