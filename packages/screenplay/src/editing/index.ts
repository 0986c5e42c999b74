export * from './applySuggestion';
export * from './clipboard';
export { compareElements, type ElementChange } from './compareElements';
export * from './compareWords';
export * from './deletion';
export * from './dualDialogue';
export * from './editLimitError';
export { splitElement } from './elementEdits';
export { convertActionToHeading, setElementType } from './elementType';
export { coversEmphasisRange } from './emphasisRanges';
export * from './enter';
export * from './formatting';
export { insertText, replaceTextRange } from './insertion';
export * from './languageSettings';
export * from './insertPassage';
export * from './moveScene';
export * from './nameIndex';
export * from './positions';
export * from './reconcileSceneNumbers';
export * from './renameCharacter';
export * from './restore';
export {
  endRevision,
  getCurrentRevision,
  getNextRevisionColor,
  hasRevisionStar,
  markRevision,
} from './revisions';
export * from './sceneData';
export { lockSceneNumbers, unlockSceneNumbers } from './sceneNumbers';
export { findMatches, replaceMatches, type SearchMatch } from './search';
export * from './statistics';
export * from './suggestions';
export * from './typing';
export * from './undoHistory';
