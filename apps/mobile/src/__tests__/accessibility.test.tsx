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

const TOOLS = [openEditor, 'Tools'];
const SAVED_CAPTURE = ['Capture', enterText('Your idea', 'A red coat.'), 'Save'];

/** The steps from the Library to each screen. A string presses the button of that name. */
const STEPS_BY_SCREEN = {
  Library: [],
  'Library search': ['Search', enterText('Search by title', 'F')],
  'New Script': ['New script'],
  'script menu': ['Options for Ferry'],
  'rename prompt': ['Options for Ferry', 'Rename'],
  'delete confirmation': ['Options for Ferry', 'Delete'],
  'Quick Capture': ['Capture'],
  'capture inbox': [...SAVED_CAPTURE, selectTab(/^Captures/)],
  Settings: ['Settings'],
  'language picker': ['Settings', 'App language'],
  Licences: ['Settings', 'Licences'],
  Pro: ['Settings', 'Fanoos Pro'],
  'sign-in form': ['Settings', 'Account'],
  'code form': ['Settings', 'Account', enterText('Your email', 'a@example.com'), 'Send code'],
  Account: [({ store }) => signInWriter(store), 'Settings', 'Account'],
  Editor: [openEditor, receiveNote],
  'keyboard bar': [openEditor, () => tapText('Omar waits.')],
  'tools sheet': TOOLS,
  'find bar': [...TOOLS, 'Find'],
  'line selection': [...TOOLS, 'Select'],
  'format sheet': [...TOOLS, 'Format'],
  'captures sheet': [...SAVED_CAPTURE, ...TOOLS, 'Captures'],
  'Polish sheet': [...TOOLS, 'Polish'],
  'Scene Navigator': [openEditor, 'Scenes'],
  'scene destination list': [openEditor, 'Scenes', 'Options for scene 1', 'Move to…'],
  'unattached data list': [openEditor, 'Scenes', 'View'],
  'data destination list': [openEditor, 'Scenes', 'View', 'Move to a scene'],
  'Scene Panel': [...TOOLS, 'Scene panel'],
  'photo viewer': [...TOOLS, 'Scene panel', 'Photo 1 of 1'],
  'checkpoint list': [...TOOLS, 'Checkpoint', 'New checkpoint', 'Save'],
  'checkpoint preview': [...TOOLS, 'Checkpoint', 'New checkpoint', 'Save', 'Checkpoint 1'],
  'revision form': [...TOOLS, 'Revision', 'Mark revision'],
  'revision list': [...TOOLS, 'Revision', 'Mark revision', 'Start revision'],
  'character list': [...TOOLS, 'Rename character'],
  'character rename form': [...TOOLS, 'Rename character', 'OMAR'],
  Statistics: [...TOOLS, 'Statistics'],
  'Review Manager': [openEditor, receiveNote, 'Tools', 'Send review'],
  'note sheet': [openEditor, receiveNote, '1 note'],
  'note list': [openEditor, receiveNote, '1 note', 'All notes'],
  Export: [...TOOLS, 'Export'],
  'Share nearby': [...TOOLS, 'Export', 'Share nearby'],
  Preview: [...TOOLS, 'Preview'],
  'title page form': [...TOOLS, 'Title page and paper'],
  'cover display': [setPosture('cover')],
  'tabletop posture': [openEditor, setPosture('tabletop')],
  'book posture': [openEditor, setPosture('book')],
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

it.each(Object.entries(STEPS_BY_SCREEN))(
  'exposes every control to a screen reader: %s',
  async (_screenName, steps) => {
    const app = await renderApp({ scripts: [document] });

    for (const step of steps) await (typeof step === 'string' ? press(step) : step(app));

    const controls = screen.UNSAFE_root.findAll(isControl);
    expect(controls).not.toHaveLength(0);
    expect(controls.flatMap(listViolations)).toEqual([]);
  },
);
