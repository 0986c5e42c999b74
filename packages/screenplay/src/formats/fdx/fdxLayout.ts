import type { Alignment, PageLayout, PaperSize, ParagraphStyle } from '../../document/pageLayout';
import { PAPER_SIZES } from '../../document/pageLayout';
import type { ScriptDocument } from '../../document/scriptDocument';
import { clampNumber, PAPER_DIMENSIONS } from '../../pagination/pageGeometry';
import {
  getNamedStyle,
  getStyleName,
  POINTS_PER_INCH,
  STYLE_NAMES,
} from '../../pagination/paragraphStyles';
import {
  findChild,
  listChildren,
  parseNumber,
  type XmlAttributes,
  type XmlElement,
} from './xmlReader';
import { writeElement, type AttributeValues } from './xmlWriter';

/** One `ElementSettings` entry: the defaults of every paragraph of its type. */
export interface TypeSettings {
  style: ParagraphStyle;
  /** A `+` list that applies to runs with no `Style` of their own. */
  fontStyle: string;
  startsNewPage: boolean;
}

const ALIGNMENT_NAMES: Record<Alignment, string> = {
  start: 'Left',
  center: 'Center',
  end: 'Right',
};
const PAPER_HEIGHT_TOLERANCE = 6;
const MAX_INCHES = 100;

function readInches(value: string | undefined): number | undefined {
  const inches = parseNumber(value);
  if (inches === undefined) return undefined;
  return Math.round(clampNumber(inches, -MAX_INCHES, MAX_INCHES) * POINTS_PER_INCH * 100) / 100;
}

function formatInches(points: number): string {
  return (points / POINTS_PER_INCH).toFixed(2);
}

function readAlignment(name: string): Alignment {
  if (name === ALIGNMENT_NAMES.center) return 'center';
  return name === ALIGNMENT_NAMES.end ? 'end' : 'start';
}

/** Applies the attributes of a `Paragraph` or `ParagraphSpec` to `baseStyle`. */
export function readParagraphStyle(
  attributes: XmlAttributes,
  baseStyle: ParagraphStyle,
): ParagraphStyle {
  return {
    ...baseStyle,
    startIndent: readInches(attributes.LeftIndent) ?? baseStyle.startIndent,
    endIndent: readInches(attributes.RightIndent) ?? baseStyle.endIndent,
    firstLineIndent: readInches(attributes.FirstIndent) ?? baseStyle.firstLineIndent,
    spaceBefore: Math.max(0, parseNumber(attributes.SpaceBefore) ?? baseStyle.spaceBefore),
    lineSpacing: Math.max(1, parseNumber(attributes.Spacing) ?? baseStyle.lineSpacing),
    alignment: attributes.Alignment ? readAlignment(attributes.Alignment) : baseStyle.alignment,
  };
}

export function formatParagraphStyle(style: ParagraphStyle): AttributeValues {
  return {
    Alignment: ALIGNMENT_NAMES[style.alignment],
    FirstIndent: formatInches(style.firstLineIndent),
    Leading: 'Regular',
    LeftIndent: formatInches(style.startIndent),
    RightIndent: formatInches(style.endIndent),
    SpaceBefore: style.spaceBefore,
    Spacing: style.lineSpacing,
  };
}

export function readTypeSettings(root: XmlElement): Map<string, TypeSettings> {
  const settingsByType = new Map<string, TypeSettings>();
  for (const settings of listChildren(root, 'ElementSettings')) {
    const typeName = settings.attributes.Type;
    if (!typeName) continue;
    const paragraphSpec = findChild(settings, 'ParagraphSpec')?.attributes ?? {};
    const fontStyle = findChild(settings, 'FontSpec')?.attributes.Style;
    const paginateAs = findChild(settings, 'Behavior')?.attributes.PaginateAs;
    const style = readParagraphStyle(paragraphSpec, getNamedStyle({}, typeName));
    settingsByType.set(typeName, {
      style: {
        ...style,
        isUppercase: fontStyle?.includes('AllCaps') ?? style.isUppercase,
        isBold: fontStyle?.includes('Bold') ?? style.isBold,
        keepsWithNext: style.keepsWithNext || paginateAs === STYLE_NAMES.heading,
      },
      fontStyle: fontStyle ?? '',
      startsNewPage: paragraphSpec.StartsNewPage === 'Yes',
    });
  }
  return settingsByType;
}

/** Returns undefined when the file names no size, and null for a size that is not supported. */
export function readPaperSize(root: XmlElement): PaperSize | null | undefined {
  const height = readInches(findChild(root, 'PageLayout', 'PageSize')?.attributes.Height);
  if (height === undefined) return undefined;
  const paper = PAPER_SIZES.find(
    size => Math.abs(PAPER_DIMENSIONS[size].height - height) < PAPER_HEIGHT_TOLERANCE,
  );
  return paper ?? null;
}

export function readMargins(root: XmlElement): Partial<PageLayout> {
  const attributes = findChild(root, 'PageLayout')?.attributes;
  const topMargin = parseNumber(attributes?.TopMargin);
  const bottomMargin = parseNumber(attributes?.BottomMargin);
  if (topMargin === undefined || bottomMargin === undefined) return {};
  return { topMargin: Math.max(0, topMargin), bottomMargin: Math.max(0, bottomMargin) };
}

/** Lists the names that `style` contributes to a `Style` attribute. */
export function listFontStyles(style: ParagraphStyle): string[] {
  return [...(style.isBold ? ['Bold'] : []), ...(style.isUppercase ? ['AllCaps'] : [])];
}

function getPaginateAs(typeName: string, style: ParagraphStyle): string {
  if (style.keepsWithNext) return STYLE_NAMES.heading;
  return Object.values(STYLE_NAMES).includes(typeName) ? typeName : STYLE_NAMES.action;
}

/** Writes `PageLayout` and one `ElementSettings` for each type that the script defines or uses. */
export function writeLayout({ script: { pageLayout }, elements }: ScriptDocument): string[] {
  const { width, height } = PAPER_DIMENSIONS[pageLayout.paper];
  const lines = writeElement(
    'PageLayout',
    {
      BottomMargin: pageLayout.bottomMargin,
      BreakDialogueAndActionAtSentences: 'Yes',
      DocumentLeading: 'Normal',
      FooterMargin: 36,
      HeaderMargin: 36,
      TopMargin: pageLayout.topMargin,
    },
    writeElement('PageSize', { Height: formatInches(height), Width: formatInches(width) }),
  );
  const typeNames = new Set([
    ...Object.values(STYLE_NAMES),
    ...Object.keys(pageLayout.paragraphStyles),
    ...elements.map(getStyleName),
  ]);
  for (const typeName of typeNames) {
    const style = getNamedStyle(pageLayout.paragraphStyles, typeName);
    const fontStyle = listFontStyles(style).join('+');
    lines.push(
      ...writeElement('ElementSettings', { Type: typeName }, [
        ...writeElement('FontSpec', { Font: 'Courier Final Draft', Size: 12, Style: fontStyle }),
        ...writeElement('ParagraphSpec', { ...formatParagraphStyle(style), StartsNewPage: 'No' }),
        ...writeElement('Behavior', { PaginateAs: getPaginateAs(typeName, style) }),
      ]),
    );
  }
  return lines;
}
