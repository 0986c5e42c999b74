const EXTENSION_PATTERN = /\([^()]*\)?/g;

/** Arabic cues can mark a voice-over with this abbreviation before the name. */
const ARABIC_VOICE_OVER_PREFIX = 'ص.';

interface ParsedCue {
  /** As typed, without surrounding spaces. */
  name: string;
  /** As typed, with their parentheses. */
  extensions: string[];
}

/** Splits a character cue such as `MAYA (V.O.) (CONT'D)` into its name and its extensions. */
export function parseCue(text: string): ParsedCue {
  const extensionStart = text.indexOf('(');
  const name = (extensionStart === -1 ? text : text.slice(0, extensionStart)).trim();
  const extensions = extensionStart === -1 ? [] : (text.match(EXTENSION_PATTERN) ?? []);
  if (!name.startsWith(ARABIC_VOICE_OVER_PREFIX)) return { name, extensions };
  return {
    name: name.slice(ARABIC_VOICE_OVER_PREFIX.length).trim(),
    extensions: [ARABIC_VOICE_OVER_PREFIX, ...extensions],
  };
}
