import type { BrowserServices } from '@dev/browser/createBrowserServices';
import { readSampleCertificate } from '@dev/launch/readSampleCertificate';

import { MenuAction, MenuSection } from '../MenuControls';

const FILE_NAMES_BY_LABEL = {
  'One clean PDF': ['clean-1.pdf'],
  'Smudged photo': ['smudged-date.jpg'],
  'Batch of five': ['clean-1.pdf', 'clean-2.pdf', 'clean-3.pdf', 'blurred-1.pdf', 'blurred-2.pdf'],
  'Three pages': ['three-pages.pdf'],
  'Damaged PDF': ['truncated.pdf'],
};

export function CertificateSection({ services }: { services: BrowserServices }) {
  async function shareCertificates(fileNames: string[]) {
    const files = await Promise.all(
      fileNames.map((name) =>
        readSampleCertificate(services, location.origin, `acceptance/${name}`),
      ),
    );
    services.launchIntentSource.emitIntent({ type: 'files', files });
  }

  return (
    <MenuSection title="Import sample certificates">
      {Object.entries(FILE_NAMES_BY_LABEL).map(([label, fileNames]) => (
        <MenuAction key={label} label={label} onPress={() => shareCertificates(fileNames)} />
      ))}
    </MenuSection>
  );
}
