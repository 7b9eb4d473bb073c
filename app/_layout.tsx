import { CrashScreen } from '@/components/shell/DeadEnd';

export { ScreenStack as default } from '@/components/shell/Navigators';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };
