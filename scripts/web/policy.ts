import { createHash } from 'node:crypto';

import { ALLOWED_HOSTS } from '@/device/hosts';

/** Lets the page run only its own scripts and reach only the allowed hosts. */
export const contentSecurityPolicy = (inlineScript: string): string =>
  [
    // The map and opened files use blob: and data: addresses.
    "default-src 'self' blob: data:",
    `connect-src 'self' blob: data: ${ALLOWED_HOSTS.map((host) => `https://${host}`).join(' ')}`,
    `script-src 'self' 'sha256-${createHash('sha256').update(inlineScript).digest('base64')}'`,
    "worker-src 'self' blob:",
    // React Native for Web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    ...['frame-src', 'object-src', 'base-uri', 'form-action'].map((directive) => `${directive} 'none'`),
  ].join('; ');
