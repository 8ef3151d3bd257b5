import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { SwipeDirection } from 'react-native-zoom-toolkit';

import { selectCertificate } from '@/entities/certificate/lib/queries';
import { useCertificateFile } from '@/entities/certificate/lib/useCertificateFile';
import { FileStatusNotice } from '@/entities/certificate/ui/PageNotice';
import { ZoomablePage } from '@/entities/certificate/ui/ZoomablePage';
import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';
import { IconButton } from '@/shared/ui/IconButton';
import { NotFoundScreen } from '@/shared/ui/screens/NotFoundScreen';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { MAX_BAR_FONT_SCALE, Text } from '@/shared/ui/Text';

const SWIPE_PAGE_OFFSETS: Record<SwipeDirection, number> = { left: 1, right: -1, up: 0, down: 0 };

export function CertificateScreen() {
  const parameters = useLocalSearchParams<{ id: string; pageIndex?: string }>();
  const { id } = parameters;
  const pageCount = useDatabaseQuery((database) => selectCertificate(database, id)?.pageCount);
  const file = useCertificateFile(id);
  const [requestedIndex, setRequestedIndex] = useState(
    Math.trunc(Number(parameters.pageIndex)) || 0,
  );
  if (pageCount === undefined) {
    return <NotFoundScreen title="We can’t find that certificate" />;
  }
  const pageIndex = Math.max(0, Math.min(requestedIndex, pageCount - 1));
  const turnPage = (offset: number) => setRequestedIndex(pageIndex + offset);

  return (
    <StackScreen
      title="Certificate"
      leading="close"
      isScrollable={false}
      footer={
        pageCount > 1 && (
          <View style={styles.pager}>
            <IconButton
              isFilled
              icon="chevronLeft"
              accessibilityLabel="Previous page"
              isDisabled={pageIndex === 0}
              onPress={() => turnPage(-1)}
            />
            <Text
              aria-live="polite"
              variant="calloutStrong"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              Page {pageIndex + 1} of {pageCount}
            </Text>
            <IconButton
              isFilled
              icon="chevronRight"
              accessibilityLabel="Next page"
              isDisabled={pageIndex === pageCount - 1}
              onPress={() => turnPage(1)}
            />
          </View>
        )
      }
    >
      {file.status === 'present' ? (
        <ZoomablePage
          key={pageIndex}
          certificate={file.certificate}
          pageIndex={pageIndex}
          onSwipe={(direction) => turnPage(SWIPE_PAGE_OFFSETS[direction])}
        />
      ) : (
        <FileStatusNotice status={file.status} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
