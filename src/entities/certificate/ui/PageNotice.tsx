import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '@/shared/ui/Icon';
import { Spinner } from '@/shared/ui/Spinner';
import { MAX_BAR_FONT_SCALE, Text } from '@/shared/ui/Text';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

function PageNotice({ icon, message }: { icon: IconName; message: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.notice}>
      {!isLargeText && <Icon name={icon} size={28} tone="secondary" />}
      <Text
        variant="callout"
        tone="secondary"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {message}
      </Text>
    </View>
  );
}

function LoadingNotice() {
  return (
    <View style={styles.notice}>
      <Spinner accessibilityLabel="Loading the certificate" />
    </View>
  );
}

export function FileStatusNotice({ status }: { status: 'loading' | 'missing' }) {
  return status === 'loading' ? (
    <LoadingNotice />
  ) : (
    <PageNotice
      icon="cloudDownload"
      message="This certificate isn’t on this phone yet. Sync to get it, or attach the file again."
    />
  );
}

export function PageStatusNotice({
  page,
}: {
  page: { status: 'failed'; message: string } | { status: 'loading' };
}) {
  return page.status === 'loading' ? (
    <LoadingNotice />
  ) : (
    <PageNotice icon="warning" message={page.message} />
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xl,
  },
}));
