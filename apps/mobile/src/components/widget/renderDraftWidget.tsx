import {
  COLORS,
  RADII,
  SIZES,
  SPACING,
  type ColorScheme,
  type TextVariant,
} from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type TextWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { CAPTURE_LINK } from '../../services/links';
import type { WidgetContent } from '../../services/widget/widget';
import { getInterfaceFont } from '../../theme/interfaceFonts';

/** app.config.ts copies the semibold and serif fonts into the widget's assets. */
function getFont(variant: TextVariant, text: string): TextWidgetStyle {
  const { fontFamily, fontSize } = getInterfaceFont(variant, text);
  return { fontFamily, fontSize };
}

/** The widget library calls this as a plain function to build Android views, so it uses no hook. */
function renderScheme(content: WidgetContent, scheme: ColorScheme): ReactElement {
  const colors = COLORS[scheme];
  const isRightToLeft = content.direction === 'rtl';
  const line = { width: 'match_parent', textAlign: isRightToLeft ? 'right' : 'left' } as const;
  return (
    <FlexWidget
      accessibilityLabel={`${content.caption}, ${content.title}`}
      clickAction={content.scriptLink ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={content.scriptLink ? { uri: content.scriptLink } : {}}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        alignItems: isRightToLeft ? 'flex-start' : 'flex-end',
        padding: SPACING.lg,
        borderRadius: RADII.card,
        backgroundColor: colors.cardBackground,
      }}
    >
      <FlexWidget style={{ width: 'match_parent', flexGap: SPACING.xs }}>
        <TextWidget
          text={content.caption}
          maxLines={1}
          truncate="END"
          style={{
            ...line,
            ...getFont('captionStrong', content.caption),
            color: colors.accentText,
          }}
        />
        <TextWidget
          text={content.title}
          maxLines={1}
          truncate="END"
          style={{ ...line, ...getFont('sheetTitle', content.title), color: colors.primaryText }}
        />
        <TextWidget
          text={content.detail}
          maxLines={1}
          truncate="END"
          style={{
            ...line,
            ...getFont('captionStrong', content.detail),
            color: colors.tertiaryText,
          }}
        />
      </FlexWidget>
      <FlexWidget
        accessibilityLabel={content.captureLabel}
        clickAction="OPEN_URI"
        clickActionData={{ uri: CAPTURE_LINK }}
        style={{
          height: SIZES.touchTarget,
          justifyContent: 'center',
          paddingHorizontal: SPACING.xl,
          borderRadius: SIZES.touchTarget / 2,
          backgroundColor: colors.accentFill,
        }}
      >
        <TextWidget
          text={content.captureLabel}
          style={{ ...getFont('bodyStrong', content.captureLabel), color: colors.onAccentText }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function renderDraftWidget(content: WidgetContent): WidgetRepresentation {
  return { light: renderScheme(content, 'light'), dark: renderScheme(content, 'dark') };
}
