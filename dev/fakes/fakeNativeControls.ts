import type { ConfirmationRequest, NativeControls } from '@/shared/services/nativeControls';

export interface FakeNativeControls extends NativeControls {
  confirmationRequests: ConfirmationRequest[];
  /** Sets the answer to every later confirmation request; initially true. */
  setConfirmationResponse(isConfirmed: boolean): void;
}

type Components = Pick<NativeControls, 'DatePicker' | 'TabNavigator'>;

const EMPTY_COMPONENTS: Components = { DatePicker: () => null, TabNavigator: () => null };

export function createFakeNativeControls(components = EMPTY_COMPONENTS): FakeNativeControls {
  const confirmationRequests: ConfirmationRequest[] = [];
  let confirmationResponse = true;

  return {
    ...components,
    confirmationRequests,
    setConfirmationResponse(isConfirmed) {
      confirmationResponse = isConfirmed;
    },
    async requestConfirmation(request) {
      confirmationRequests.push(request);
      return confirmationResponse;
    },
  };
}
