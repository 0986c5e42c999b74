import {
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
} from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { openTool, press, renderEditor } from '../../../test-utils/renderApp';

async function openStatistics(speakerNames) {
  const speeches = speakerNames.flatMap(text => [buildCharacter({ text }), buildDialogue()]);
  await renderEditor(
    buildDocument([buildHeading(), ...speeches, buildHeading({ text: 'EXT. KITCHEN - NIGHT' })]),
  );
  await openTool('Statistics');
}

it('draws a labelled bar for each figure of the script', async () => {
  await openStatistics(['SAM', 'MAYA', 'MAYA']);

  const labels = screen
    .getAllByLabelText(/^(?!Typical).*: \d/)
    .map(node => node.props['aria-label']);

  expect(labels).toEqual([
    'Pages: 1',
    'Scenes: 2',
    'Words: 18',
    'This script: 1 min',
    'MAYA: 2',
    'SAM: 1',
    'KITCHEN: 2',
    'Interior: 1',
    'Exterior: 1',
    'Night: 2',
  ]);
});

it('shows the rest of a long cast on request', async () => {
  await openStatistics([...'ABCDEFGHI']);
  expect(screen.queryByLabelText('I: 1')).toBeNull();

  await press('Show more');

  expect(screen.getByLabelText('I: 1')).toBeOnTheScreen();
});
