import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CertificatePreview, type Highlight } from '@/entities/certificate/ui/CertificatePreview';

const WINDOW_HEIGHT_FRACTIONS = { keyboardHidden: 0.21, keyboardVisible: 0.11 };

interface PinnedCertificateProps {
  certificateId: string;
  highlight: Highlight | null;
}

/** Shrinks while the keyboard is open, so that the focused field stays visible on a small phone. */
export function PinnedCertificate(props: PinnedCertificateProps) {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const fraction =
    WINDOW_HEIGHT_FRACTIONS[isKeyboardVisible ? 'keyboardVisible' : 'keyboardHidden'];

  return <CertificatePreview {...props} height={Math.round(height * fraction)} />;
}
