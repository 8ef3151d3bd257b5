import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import type { Box } from '@/shared/services/documentReader';
import { IconTile } from '@/shared/ui/IconTile';
import { PRESSED_OPACITY } from '@/shared/ui/touchTarget';

import { getPageFrame, type PageFrame, type Size } from '../lib/pageFrame';
import { useCertificateFile } from '../lib/useCertificateFile';
import { usePageImage } from '../lib/usePageImage';
import type { Certificate } from '../model';
import { FileStatusNotice, PageStatusNotice } from './PageNotice';

const PREVIEW_LONG_EDGE_PX = 1800;
const HIGHLIGHT_PADDING = 5;

export interface Highlight {
  pageIndex: number;
  box: Box;
  isDoubtful: boolean;
}

interface CertificatePreviewProps {
  certificateId: string;
  height: number;
  /** Outlines a region and zooms to it. Without one, the whole first page is shown. */
  highlight?: Highlight | null;
}

/** One page of a certificate. A press opens the full viewer at that page. */
export function CertificatePreview({
  certificateId,
  height,
  highlight = null,
}: CertificatePreviewProps) {
  const file = useCertificateFile(certificateId);
  const [width, setWidth] = useState(0);

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.viewport(height)}
    >
      {file.status === 'present' ? (
        <PreviewPage
          certificate={file.certificate}
          viewport={{ width, height }}
          highlight={highlight}
        />
      ) : (
        <FileStatusNotice status={file.status} />
      )}
    </View>
  );
}

interface PreviewPageProps {
  certificate: Certificate;
  viewport: Size;
  highlight: Highlight | null;
}

function PreviewPage({ certificate, highlight, viewport }: PreviewPageProps) {
  const pageIndex = highlight?.pageIndex ?? 0;
  const page = usePageImage(certificate, pageIndex, PREVIEW_LONG_EDGE_PX);
  if (page.status !== 'ready') {
    return <PageStatusNotice page={page} />;
  }

  return (
    <Pressable
      role="button"
      aria-label="View certificate"
      onPress={() =>
        router.navigate({
          pathname: '/certificates/[id]',
          params: { id: certificate.id, pageIndex },
        })
      }
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {viewport.width > 0 && (
        <AnimatedPage
          uri={page.image.uri}
          frame={getPageFrame(viewport, page.image, highlight?.box ?? null)}
          highlight={highlight}
        />
      )}
      <View style={styles.zoomHint}>
        <IconTile icon="zoom" size={30} />
      </View>
    </Pressable>
  );
}

interface AnimatedPageProps {
  uri: string;
  frame: PageFrame;
  highlight: Highlight | null;
}

function AnimatedPage({ frame, highlight, uri }: AnimatedPageProps) {
  const frameStyle = useAnimatedStyle(() => ({
    left: withTiming(frame.left),
    top: withTiming(frame.top),
    width: withTiming(frame.width),
    height: withTiming(frame.height),
  }));

  return (
    <Animated.View style={[{ position: 'absolute' }, frameStyle]}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        allowDownscaling={false}
        cachePolicy="none"
        style={{ flex: 1, borderRadius: 4 }}
      />
      {highlight && (
        <View style={styles.region(highlight.box)}>
          <View style={styles.outline(highlight.isDoubtful)} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  viewport: (height: number) => ({
    height,
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.inset,
  }),
  target: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  zoomHint: { position: 'absolute', right: theme.spacing.sm, bottom: theme.spacing.sm },
  region: (box: Box) => ({
    position: 'absolute',
    left: `${box.x * 100}%`,
    top: `${box.y * 100}%`,
    width: `${box.width * 100}%`,
    height: `${box.height * 100}%`,
  }),
  outline: (isDoubtful: boolean) => ({
    flex: 1,
    margin: -HIGHLIGHT_PADDING,
    borderWidth: 2,
    borderColor: isDoubtful ? theme.colors.warningRing : theme.colors.accent,
    borderRadius: 6,
  }),
}));
