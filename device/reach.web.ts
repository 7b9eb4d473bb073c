import { desktop } from './desktop';

export const canReadAnyHost: boolean = desktop !== null;
