/** Regenerates the Licences screen's list. Run it after changing the app's dependencies. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { create as openFont } from 'fontkit';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'apps/mobile/src/components/settings/licenses.json');
const BUNDLED_WORKSPACES = ['apps/mobile', 'packages/screenplay'];
const FONT_SCOPE = '@expo-google-fonts/';

interface Manifest {
  license: string;
  dependencies: Record<string, string>;
}

interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins the lines of each paragraph, so that the text wraps on a phone. */
function readLicenseText(directory: string, fileNamePattern: RegExp): string | undefined {
  const fileName = readdirSync(directory).find(name => fileNamePattern.test(name));
  if (!fileName) return undefined;
  const paragraphs = readFileSync(path.join(directory, fileName), 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/(?:\s|-{5,})+/g, ' ').trim()).join('\n\n');
}

/** A font package without a licence file has its notice inside the font. */
function describeFont(directory: string): LicenseEntry {
  const fontPath = readdirSync(directory, { recursive: true, encoding: 'utf8' }).find(name =>
    name.endsWith('_400Regular.ttf'),
  );
  const font = fontPath ? openFont(readFileSync(path.join(directory, fontPath))) : undefined;
  if (!font || !('familyName' in font)) throw new Error(`${directory} has no regular font file`);
  const text =
    readLicenseText(directory, /^LICENSE_FONT$/) ??
    `${font.copyright}\n\n${font.getName('license', 'en')}`;
  if (!text.includes('Open Font License')) throw new Error(`${directory} is not under the OFL`);
  return { name: font.familyName ?? path.basename(directory), license: 'OFL-1.1', text };
}

function describeLibrary(name: string, directory: string): LicenseEntry {
  const { license } = readManifest(directory);
  const text =
    readLicenseText(directory, /^licen[cs]e/i) ??
    `${name} is distributed under the ${license} license.`;
  return { name, license, text };
}

/** Maps each direct dependency from outside this repository to its installed directory. */
function findDependencies(): Map<string, string> {
  const directories = new Map<string, string>();
  for (const workspace of BUNDLED_WORKSPACES) {
    const workspaceDirectory = path.join(ROOT_DIRECTORY, workspace);
    for (const name of Object.keys(readManifest(workspaceDirectory).dependencies)) {
      if (name.startsWith('@fanoos/')) continue;
      const nestedDirectory = path.join(workspaceDirectory, 'node_modules', name);
      directories.set(
        name,
        existsSync(nestedDirectory)
          ? nestedDirectory
          : path.join(ROOT_DIRECTORY, 'node_modules', name),
      );
    }
  }
  return directories;
}

const entries = [...findDependencies()]
  .sort(([firstName], [secondName]) => firstName.localeCompare(secondName, 'en'))
  .map(([name, directory]) =>
    name.startsWith(FONT_SCOPE) ? describeFont(directory) : describeLibrary(name, directory),
  );

writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
