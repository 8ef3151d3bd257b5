import { useState } from 'react';

import type { Activity } from '@/entities/activity/model';
import { useCertificateFile } from '@/entities/certificate/lib/useCertificateFile';
import { CertificatePreview } from '@/entities/certificate/ui/CertificatePreview';
import { formatCount } from '@/shared/lib/formatCount';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Button } from '@/shared/ui/Button';
import { Columns } from '@/shared/ui/Columns';
import { playSaveHaptic } from '@/shared/ui/playSaveHaptic';
import { Section } from '@/shared/ui/Section';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';
import { showUndoToast } from '@/shared/ui/toast/writeWithUndo';

import { attachCertificate, type Attachment } from '../../lib/attachments';
import { shareCertificate } from '../../lib/shareCertificate';
import { CertificatePicker } from '../CertificatePicker';

const PREVIEW_HEIGHT = 220;

export function CertificateSection({ activity }: { activity: Activity }) {
  const runtime = useRuntime();
  const { certificateId } = activity;

  const attachFile = async (attachment: Attachment) => {
    const undoAttachment = await attachCertificate(runtime, activity, attachment);
    playSaveHaptic();
    const message = certificateId === null ? 'Certificate attached' : 'Certificate replaced';
    showUndoToast(runtime.store, message, undoAttachment);
  };

  return certificateId === null ? (
    <Section title="Certificate" footnote="None attached yet. An audit asks for the original.">
      <CertificatePicker onAttach={attachFile} />
    </Section>
  ) : (
    <AttachedCertificate
      key={certificateId}
      activity={activity}
      certificateId={certificateId}
      onReplace={attachFile}
    />
  );
}

interface AttachedCertificateProps {
  activity: Activity;
  certificateId: string;
  onReplace: (attachment: Attachment) => Promise<void>;
}

function AttachedCertificate({ activity, certificateId, onReplace }: AttachedCertificateProps) {
  const { services } = useRuntime();
  const file = useCertificateFile(certificateId);
  const certificate = file.status === 'present' ? file.certificate : null;
  const pageCount = certificate?.pageCount ?? 0;
  const [isReplacing, setIsReplacing] = useState(false);

  const shareOriginal = () =>
    certificate && shareCertificate(services, certificate, activity).catch(showErrorToast);

  return (
    <Section
      title="Certificate"
      trailingText={pageCount > 1 ? formatCount(pageCount, 'page') : undefined}
    >
      <CertificatePreview certificateId={certificateId} height={PREVIEW_HEIGHT} />
      <Columns>
        <Button
          label="Share original"
          icon="share"
          variant="tonal"
          size="small"
          isDisabled={certificate === null}
          onPress={shareOriginal}
        />
        <Button
          label={isReplacing ? 'Keep this one' : 'Replace'}
          icon={isReplacing ? 'close' : 'refresh'}
          variant="tonal"
          size="small"
          onPress={() => setIsReplacing(!isReplacing)}
        />
      </Columns>
      {/* `certificate` is null for a missing file, so picking the same file restores it. */}
      {isReplacing && (
        <CertificatePicker currentCertificateId={certificate?.id} onAttach={onReplace} />
      )}
    </Section>
  );
}
