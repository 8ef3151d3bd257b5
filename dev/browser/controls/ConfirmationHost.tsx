import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';

import type { ConfirmationRequest } from '@/shared/services/nativeControls';

import { Dialog } from './Dialog';

interface PendingRequest extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

const useRequestQueue = create(() => ({ requests: [] as PendingRequest[] }));

export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) =>
    useRequestQueue.setState(({ requests }) => ({
      requests: [...requests, { ...request, resolve }],
    })),
  );
}

function answerRequest(request: PendingRequest, isConfirmed: boolean) {
  useRequestQueue.setState(({ requests }) => ({ requests: requests.slice(1) }));
  request.resolve(isConfirmed);
}

/** Shows the oldest unanswered `requestConfirmation` call. */
export function ConfirmationHost() {
  const request = useRequestQueue(({ requests }) => requests[0]);
  if (request === undefined) {
    return null;
  }

  return (
    <Dialog
      {...request}
      onCancel={() => answerRequest(request, false)}
      onConfirm={() => answerRequest(request, true)}
    >
      <Text style={styles.message}>{request.message}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create(({ colors, typography }) => ({
  message: { ...typography.callout, color: colors.textSecondary },
}));
