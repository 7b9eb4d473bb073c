import { createWidget } from 'expo-widgets';

import type { Glance } from '@/domain/glance';
import { IosWidget, iosTimeline } from '@/widgets/IosWidget';

import { sendToWatch } from './watch';

/** The name is the one in app.json. */
async function sendToWidgets(glance: Glance): Promise<void> {
  createWidget('FireWeatherWidget', IosWidget).updateTimeline(iosTimeline(glance));
}

/** Those of iOS; Android has its own file. */
export const publishers = [sendToWidgets, sendToWatch];
