import { useState } from 'react';

import { useCameraPermission } from '@/features/capture/lib/useCameraPermission';
import { getErrorMessage } from '@/shared/lib/errorMessage';
import { logError } from '@/shared/lib/logError';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { PickedFile } from '@/shared/services/filePicker';
import { Banner } from '@/shared/ui/Banner';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';

import { type Attachment, readAttachment } from '../lib/attachments';

interface CertificatePickerProps {
  currentCertificateId?: null | string;
  onAttach: (attachment: Attachment) => Promise<void> | void;
}

type Problem =
  | { type: 'cameraDenied' }
  | { type: 'error'; message: string }
  | { type: 'warning'; message: string; attachment: Attachment };

/** Inline rather than a sheet, because iOS cannot present a picker while a modal is closing. */
export function CertificatePicker({
  currentCertificateId = null,
  onAttach,
}: CertificatePickerProps) {
  const runtime = useRuntime();
  const { filePicker, linkOpener } = runtime.services;
  const { isDenied, requestPermission } = useCameraPermission();
  const [problem, setProblem] = useState<null | Problem>(null);

  const showError = (error: unknown) =>
    setProblem({ type: 'error', message: getErrorMessage(error) });
  const acceptAttachment = async (attachment: Attachment) => {
    setProblem(null);
    await onAttach(attachment);
  };
  const readSelection = async ([file]: PickedFile[]) => {
    if (file === undefined) {
      return;
    }
    const attachment = await readAttachment(runtime, file, currentCertificateId);
    if (attachment.warning === null) {
      await acceptAttachment(attachment);
    } else {
      setProblem({ type: 'warning', message: attachment.warning, attachment });
    }
  };
  const attachSelection = (selection: Promise<PickedFile[]>) =>
    selection.then(readSelection).catch(showError);
  const capturePhoto = async () => {
    if (await requestPermission()) {
      return filePicker.capturePhoto();
    }
    setProblem({ type: 'cameraDenied' });
    return [];
  };

  return (
    <>
      {problem?.type === 'error' && (
        <Banner tone="danger" title="Not attached" message={problem.message} />
      )}
      {problem?.type === 'warning' && (
        <Banner
          tone="warning"
          title="Not attached yet"
          message={problem.message}
          action={{
            label: 'Attach anyway',
            onPress: () => acceptAttachment(problem.attachment).catch(showError),
          }}
        />
      )}
      {problem?.type === 'cameraDenied' && isDenied && (
        <Banner
          tone="warning"
          title="Camera access is off"
          message="Turn it on in Settings. Library and Files still work."
          action={{
            label: 'Open Settings',
            onPress: () => linkOpener.openAppSettings().catch(logError),
          }}
        />
      )}
      <ActionList>
        <ListRow
          icon="camera"
          title="Take a photo"
          onPress={() => attachSelection(capturePhoto())}
        />
        <ListRow
          icon="photo"
          title="Choose from Library"
          onPress={() => attachSelection(filePicker.pickPhotos({ allowsMultiple: false }))}
        />
        <ListRow
          icon="directory"
          title="Choose from Files"
          onPress={() =>
            attachSelection(
              filePicker.pickDocuments({ kind: 'certificate', allowsMultiple: false }),
            )
          }
        />
      </ActionList>
    </>
  );
}
