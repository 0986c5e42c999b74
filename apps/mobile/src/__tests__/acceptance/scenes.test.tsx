import { buildAction, buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { getFocusedInputProps, tapText } from '../../test-utils/fakeKeyboard';
import { openTool, press, renderEditor } from '../../test-utils/renderApp';

async function deleteFirstOfTwoHeadings() {
  await renderEditor(
    buildDocument([
      buildHeading({ text: 'INT. KITCHEN - NIGHT' }),
      buildAction({ text: 'A kettle sings.' }),
      buildHeading({ text: 'EXT. ROOF - DAY' }),
      buildAction({ text: 'Wind.' }),
    ]),
  );
  await tapText('INT. KITCHEN - NIGHT');
  await openTool('Format');
  await press('Delete line');
  await press('Scenes');
}

describe('after the first of two headings is deleted', () => {
  it('numbers the remaining scene 1', async () => {
    await deleteFirstOfTwoHeadings();

    expect(screen.getByRole('button', { name: /^Scene \d/ })).toHaveAccessibleName(
      'Scene 1: EXT. ROOF - DAY',
    );
  });

  it('jumps from the Navigator to the remaining heading', async () => {
    await deleteFirstOfTwoHeadings();

    await press('Scene 1: EXT. ROOF - DAY');
    await press('Write');

    expect(getFocusedInputProps()).toMatchObject({ value: 'EXT. ROOF - DAY' });
  });
});
