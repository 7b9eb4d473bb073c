import { deferred } from '@/components/kit/deferred';

export default deferred(async () => (await import('@/components/records/RecordsScreen')).RecordsScreen);
