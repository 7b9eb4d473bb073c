import { CrashScreen } from '@/components/shell/DeadEnd';

export { AppFrame as default } from '@/components/shell/AppFrame';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };
