import { registerWidgetTaskHandler } from 'react-native-android-widget';

/** Call from the entry file: Android asks each half hour, and on adding or resizing, with no screen mounted. */
export function answerWidgetRequests(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const [{ readGlanceFile }, { androidWidget }] = await Promise.all([
      import('./file'),
      import('@/widgets/AndroidWidget'),
    ]);
    renderWidget(androidWidget(readGlanceFile(), widgetInfo, Date.now()));
  });
}
