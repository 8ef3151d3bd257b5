import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useReviewCount } from '@/entities/staged/lib/useReviewCount';
import { logError } from '@/shared/lib/logError';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { PickedFile } from '@/shared/services/filePicker';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { StateView } from '@/shared/ui/StateView';
import { TextButton } from '@/shared/ui/TextButton';
import { showToast } from '@/shared/ui/toast/toastStore';

import { openImportedFiles } from '../lib/openImportedFiles';
import { useCameraPermission } from '../lib/useCameraPermission';
import { CaptureIntroduction } from './CaptureIntroduction';

function reportPickerError(error: unknown): void {
  logError(error);
  showToast({ message: 'That couldn’t be opened. Try again, or choose another way to add it.' });
}

export function CaptureScreen() {
  const runtime = useRuntime();
  const { filePicker, linkOpener } = runtime.services;
  const { source } = useLocalSearchParams<{ source?: string }>();
  const navigation = useNavigation<{ setParams(params: { source: undefined }): void }>();
  const { isDenied, requestPermission } = useCameraPermission();
  const reviewCount = useReviewCount();

  const importSelection = (selection: Promise<PickedFile[]>) =>
    selection.then(
      (files) => openImportedFiles(runtime, files, { replacesScreen: true }),
      reportPickerError,
    );
  const openCamera = () =>
    importSelection(
      requestPermission().then((isGranted) => (isGranted ? filePicker.capturePhoto() : [])),
    );
  const openLibrary = () => importSelection(filePicker.pickPhotos({ allowsMultiple: true }));
  const openFiles = () =>
    importSelection(filePicker.pickDocuments({ kind: 'certificate', allowsMultiple: true }));

  const openRequestedCamera = useEffectEvent(() => {
    // Clearing the parameter lets the same shortcut open the camera again. Unlike
    // `router.setParams`, this also works at a cold start, before the root navigator is ready.
    navigation.setParams({ source: undefined });
    void openCamera();
  });
  useEffect(() => {
    if (source === 'camera') {
      openRequestedCamera();
    }
  }, [source]);

  return (
    <StackScreen
      title="Add CE"
      leading="close"
      trailing={
        reviewCount > 0 && (
          <TextButton
            label={`${reviewCount} to review`}
            onPress={() => router.dismissTo('/review')}
          />
        )
      }
    >
      {isDenied ? (
        <StateView
          isCompact
          illustration="cameraDenied"
          title="Camera access is off"
          message="Turn it on in Settings to photograph a certificate. Library and Files still work."
          primaryAction={{
            label: 'Open Settings',
            onPress: () => linkOpener.openAppSettings().catch(reportPickerError),
          }}
        />
      ) : (
        <CaptureIntroduction />
      )}
      <ActionList>
        {!isDenied && (
          <ListRow
            isEmphasized
            icon="camera"
            title="Camera"
            subtitle="Photograph a paper certificate"
            onPress={openCamera}
          />
        )}
        <ListRow
          isEmphasized
          icon="photo"
          title="Library"
          subtitle="One or more photos or screenshots"
          onPress={openLibrary}
        />
        <ListRow
          isEmphasized
          icon="directory"
          title="Files"
          subtitle="One or more PDFs"
          onPress={openFiles}
        />
      </ActionList>
      <ActionList>
        <ListRow
          isEmphasized
          icon="edit"
          title="Enter manually"
          subtitle="Attach the certificate later"
          onPress={() => router.replace('/activities/new')}
        />
      </ActionList>
    </StackScreen>
  );
}
