import { matchLanguage } from '@fanoos/screenplay';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { deviceLocale } from '../locale';
import { deviceStorage } from '../storage/keyValueStorage';
import { parseJson } from '../storage/parseJson';
import { widgetContentSchema, type WidgetContent, type WidgetService } from './widget';
import { buildWidgetContent } from './widgetContent';

/** Must equal the widget's name in app.config.ts. */
const WIDGET_NAME = 'LastDraft';

/** A cache that each start of the app rewrites, so it is not a versioned record. */
const CONTENT_KEY = 'widget-content';

/** The library does nothing on iOS, and throws in Expo Go. */
export function createDeviceWidget(
  renderContent: (content: WidgetContent) => WidgetRepresentation,
): WidgetService {
  // Android runs this task, with no screen mounted, when the widget is added or resized.
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    const content = parseJson(
      (await deviceStorage.getItem(CONTENT_KEY)) ?? '',
      widgetContentSchema,
    );
    renderWidget(
      renderContent(
        content ?? buildWidgetContent(undefined, matchLanguage(deviceLocale.getLanguageTags())),
      ),
    );
  });

  return {
    showContent: async content => {
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => renderContent(content),
      });
      await deviceStorage.setItem(CONTENT_KEY, JSON.stringify(content));
    },
  };
}
