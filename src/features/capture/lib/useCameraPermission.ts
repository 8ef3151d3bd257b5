import { useEffect, useState } from 'react';

import { logError } from '@/shared/lib/logError';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { PermissionStatus } from '@/shared/services/permission';

/** Reads the permission again on each foreground, since the user can change it in Settings. */
export function useCameraPermission() {
  const runtime = useRuntime();
  const { filePicker } = runtime.services;
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    const refreshStatus = () => void filePicker.getCameraPermission().then(setStatus, logError);
    refreshStatus();
    return runtime.subscribeToForeground(refreshStatus);
  }, [filePicker, runtime]);

  /** Resolves to true when the camera can be used. */
  async function requestPermission(): Promise<boolean> {
    const requestedStatus = await filePicker.requestCameraPermission();
    setStatus(requestedStatus);
    return requestedStatus === 'granted';
  }

  return { isDenied: status === 'denied', requestPermission };
}
