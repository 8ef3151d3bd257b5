import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Icon, type IconName } from '@/shared/ui/Icon';

import { loadThumbnailUri } from '../lib/thumbnails';
import { useCertificateFile } from '../lib/useCertificateFile';
import type { Certificate } from '../model';

/** Decorative: the enclosing row carries the label. */
export function CertificateThumbnail({ certificateId }: { certificateId: null | string }) {
  return (
    <View aria-hidden style={[styles.frame, certificateId === null && styles.emptyFrame]}>
      {certificateId === null ? (
        <Placeholder icon="paperclip" />
      ) : (
        <StoredThumbnail key={certificateId} certificateId={certificateId} />
      )}
    </View>
  );
}

function StoredThumbnail({ certificateId }: { certificateId: string }) {
  const file = useCertificateFile(certificateId);
  if (file.status === 'present') {
    return <FirstPage certificate={file.certificate} />;
  }
  return file.status === 'missing' ? <Placeholder icon="cloudDownload" /> : <BlankPage />;
}

function FirstPage({ certificate }: { certificate: Certificate }) {
  const runtime = useRuntime();
  const [uri, setUri] = useState<null | string>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    loadThumbnailUri(runtime, certificate, controller.signal).then(setUri, () =>
      setIsUnreadable(true),
    );
    return () => controller.abort();
  }, [certificate, runtime]);

  if (isUnreadable) {
    return <Placeholder icon="warning" />;
  }
  if (uri === null) {
    return <BlankPage />;
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="cover"
      contentPosition="top"
      style={{ flex: 1 }}
    />
  );
}

function BlankPage() {
  return (
    <View style={styles.page}>
      <View style={styles.line('56%')} />
      <View style={styles.line('40%')} />
      <View style={styles.line('48%')} />
    </View>
  );
}

function Placeholder({ icon }: { icon: IconName }) {
  return (
    <View style={styles.page}>
      <Icon name={icon} size={20} tone="secondary" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    width: 54,
    height: 42,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.separator,
    borderRadius: theme.radii.small,
    backgroundColor: theme.colors.inset,
  },
  emptyFrame: {
    borderStyle: 'dashed',
    borderColor: theme.colors.outline,
    backgroundColor: 'transparent',
    opacity: 0.6,
  },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: theme.spacing.xs },
  line: (width: `${number}%`) => ({
    width,
    height: 2,
    opacity: 0.5,
    backgroundColor: theme.colors.outline,
  }),
}));
