export type { AdvanceTable } from './measureText';
export { getPageGeometry, PAPER_DIMENSIONS, type PageGeometry } from './pageGeometry';
export { paginateScript, type Page, type PageBreak, type Pagination } from './paginateScript';
export { resolveParagraphStyle } from './paragraphStyles';
export { toTextAlign, type TextAlign } from './positionLines';
export { formatEighths, type SceneExtent } from './sceneExtents';
export { findDualDialogue } from './speeches';
export { TYPEFACE_RANGES, type ProportionalTypeface } from './typefaces';
