import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';

import { getPageFrame, type Size } from '../lib/pageFrame';
import { usePageImage } from '../lib/usePageImage';
import type { Certificate } from '../model';
import { PageStatusNotice } from './PageNotice';

const VIEWER_LONG_EDGE_PX = 2400;

interface ZoomablePageProps {
  certificate: Certificate;
  pageIndex: number;
  onSwipe: (direction: SwipeDirection) => void;
}

export function ZoomablePage({ certificate, onSwipe, pageIndex }: ZoomablePageProps) {
  const page = usePageImage(certificate, pageIndex, VIEWER_LONG_EDGE_PX);
  const [viewport, setViewport] = useState<null | Size>(null);
  const frame = page.status === 'ready' && viewport && getPageFrame(viewport, page.image, null);

  return (
    <View onLayout={(event) => setViewport(event.nativeEvent.layout)} style={styles.viewport}>
      {page.status !== 'ready' && <PageStatusNotice page={page} />}
      {page.status === 'ready' && frame && (
        <ResumableZoom extendGestures onSwipe={onSwipe}>
          <Image
            accessible
            accessibilityLabel={`Certificate, page ${pageIndex + 1}`}
            source={{ uri: page.image.uri }}
            allowDownscaling={false}
            cachePolicy="none"
            style={{ width: frame.width, height: frame.height }}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.inset },
}));
