import { requestWidgetUpdate } from 'react-native-android-widget';

import type { Glance } from '@/domain/glance';
import { ANDROID_WIDGETS, androidWidget } from '@/widgets/AndroidWidget';

export const publishers = ANDROID_WIDGETS.map(
  (widgetName) =>
    (glance: Glance): Promise<void> =>
      requestWidgetUpdate({ widgetName, renderWidget: (info) => androidWidget(glance, info, Date.now()) }),
);
