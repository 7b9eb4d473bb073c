import 'expo-router/entry';

import { runInBackground } from '@/device/background';
import { refreshInBackground } from '@/stores/scheduler';
import { loadStoredState } from '@/stores/startup';

void loadStoredState();
runInBackground(refreshInBackground);
