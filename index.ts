import '@/components/shell/register';

import { runInBackground } from '@/device/background';
import { answerWidgetRequests } from '@/device/glance/widgetTask';
import { refreshInBackground } from '@/stores/scheduler';
import { loadStoredState } from '@/stores/startup';

void loadStoredState();
runInBackground(refreshInBackground);
answerWidgetRequests();
