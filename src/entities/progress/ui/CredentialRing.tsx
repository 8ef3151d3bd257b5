import type { ReactNode } from 'react';

import { ProgressRing } from '@/shared/ui/progress/ProgressRing';

import { describeProgress, getProgressTone } from '../lib/statusLabel';
import type { Progress } from '../model';

interface CredentialRingProps {
  progress: Progress;
  size?: number;
  children?: ReactNode;
}

export function CredentialRing({ progress, size, children }: CredentialRingProps) {
  const isDateOnly = progress.cycle.requiredHours === 0;
  const isRunning = progress.today < progress.cycle.cycleEnd;
  return (
    <ProgressRing
      size={size}
      fraction={isDateOnly ? null : progress.earnedFraction}
      paceFraction={isRunning ? progress.expectedFraction : null}
      tone={getProgressTone(progress)}
      accessibilityLabel={describeProgress(progress)}
    >
      {children}
    </ProgressRing>
  );
}
