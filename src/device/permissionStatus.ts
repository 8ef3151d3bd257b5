import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/shared/services/permission';

/**
 * Android 13 reports notifications as denied before the first request, so "undetermined" is
 * derived from whether the system would still show its prompt.
 */
export function getPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === 'granted') {
    return 'granted';
  }
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

export function getRequestStatus(response: PermissionResponse): PermissionStatus {
  return response.status === 'granted' ? 'granted' : 'denied';
}
