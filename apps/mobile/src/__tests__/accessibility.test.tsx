import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
  buildScene,
} from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { tapText } from '../test-utils/fakeKeyboard';
import { fillField, openScriptRow, press, renderApp } from '../test-utils/renderApp';
import { addReaderNote, inviteReader, runAction, signInWriter } from '../test-utils/reviewSteps';

const PHOTO_ID = '00000000-0000-4000-8000-000000000001';

const document = buildDocument(
  [
    buildHeading({ id: 'line-1' }),
    buildAction({ id: 'line-2', text: 'Omar waits.' }),
    buildCharacter({ text: 'OMAR' }),
    buildDialogue(),
    buildHeading({ text: 'EXT. ROOF - NIGHT' }),
  ],
  { title: 'Ferry' },
  [
    buildScene({ headingElementId: 'line-1', photoIds: [PHOTO_ID] }),
    buildScene({ headingElementId: 'removed-heading', notes: 'Cut for length.' }),
  ],
);

const openEditor = () => openScriptRow('Ferry');

const enterText = (label, text) => () => fillField(label, text);

const selectTab = name => () => press(name, 'tab');

const setPosture =
  kind =>
  ({ services }) =>
    runAction(() => services.posture.setValue({ kind, hingeStart: 191, hingeEnd: 199 }));

async function receiveNote({ store, services }) {
  await signInWriter(store);
  await inviteReader(store, document);
  await addReaderNote(services, 'line-2', 'Why does he wait?');
}

/** Each tour starts in the Library and has a row for each screen. A string presses that button. */
const TOURS = {
  'the Library': [
    ['Search', enterText('Search by title', 'F'), 'Close search'],
    ['New script', 'Dismiss'],
    ['Options for Ferry', 'Rename', 'Dismiss'],
    ['Options for Ferry', 'Delete'],
  ],
  captures: [
    ['Capture', enterText('Your idea', 'A red coat.'), 'Save'],
    [selectTab(/^Captures/), selectTab(/^Scripts/)],
    [openEditor, 'Tools', 'Captures'],
  ],
  Settings: [
    ['Settings', 'App language', 'Dismiss'],
    ['Licences', 'Back'],
    ['Fanoos Pro', 'Close'],
    ['Account', enterText('Your email', 'a@example.com'), 'Send code'],
    [({ store }) => signInWriter(store)],
  ],
  'the Editor': [
    [openEditor, () => tapText('Omar waits.')],
    ['Tools', 'Format', 'Dismiss'],
    ['Tools', 'Polish', 'Dismiss'],
    ['Tools', 'Find'],
  ],
  'line selection': [[openEditor, 'Tools', 'Select']],
  scenes: [
    [openEditor, 'Scenes'],
    ['Options for scene 1', 'Move to…', 'Close'],
    ['View', 'Move to a scene', 'Close', 'Back'],
    ['Options for scene 1', 'Scene panel', 'Photo 1 of 1'],
  ],
  history: [
    [openEditor, 'Tools', 'Checkpoint', 'New checkpoint', 'Save'],
    ['Checkpoint 1', 'Back'],
    [selectTab('Revisions'), 'Mark revision', 'Start revision'],
  ],
  'statistics and characters': [
    [openEditor, 'Tools', 'Statistics', 'Back'],
    ['Tools', 'Rename character', 'OMAR'],
  ],
  review: [
    [openEditor, receiveNote, 'Tools', 'Send review', 'Back'],
    ['1 note', 'All notes'],
  ],
  export: [
    [openEditor, 'Tools', 'Export', 'Share nearby', 'Dismiss'],
    ['Preview all pages', 'Back'],
    ['Title page and paper'],
  ],
  'a foldable': [[openEditor, setPosture('tabletop'), setPosture('book'), setPosture('cover')]],
};

function isPressable({ type, props }) {
  return (
    typeof type === 'string' &&
    props.accessible !== false &&
    Boolean(props.onClick ?? props.onPress)
  );
}

/** A TextInput has its role from the platform. */
function isControl(element) {
  return isPressable(element) || element.type === 'TextInput';
}

/** VoiceOver treats an accessible view as one element, and cannot reach a control inside it. */
function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (parent.type === 'View' && parent.props.accessible) || hasAccessibleAncestor(parent);
}

function listViolations(control) {
  const { props } = control;
  const name = props['aria-label'] ?? props.accessibilityLabel;
  const role = props.role ?? props.accessibilityRole;
  return [
    !name && `${role ?? control.type} has no name`,
    isPressable(control) && !role && `"${name}" has no role`,
    hasAccessibleAncestor(control) && `"${name}" is inside an accessible view`,
  ].filter(Boolean);
}

it.each(Object.entries(TOURS))(
  'exposes every control of %s to a screen reader',
  async (_tourName, rows) => {
    const app = await renderApp({ scripts: [document] });

    for (const step of rows.flat()) {
      await (typeof step === 'string' ? press(step) : step(app));

      const controls = screen.UNSAFE_root.findAll(isControl);
      expect(controls).not.toHaveLength(0);
      expect(controls.flatMap(listViolations)).toEqual([]);
    }
  },
);
