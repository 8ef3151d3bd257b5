import { useEffect, useState } from 'react';

import { getErrorMessage } from '@/shared/lib/errorMessage';
import { logError } from '@/shared/lib/logError';
import { createSerialQueue } from '@/shared/lib/serialQueue';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { RenderedImage } from '@/shared/services/documentReader';

import type { Certificate } from '../model';
import { renderCertificatePage } from './renderCertificatePage';

export type PageImage =
  | { status: 'failed'; message: string }
  | { status: 'loading' }
  | { status: 'ready'; image: RenderedImage };

const LOADING: PageImage = { status: 'loading' };

const getPageQueue = memoizeByRuntime(createSerialQueue);

/** Renders one page and deletes its image when the page changes or the component unmounts. */
export function usePageImage(
  certificate: Certificate,
  pageIndex: number,
  longEdgePx: number,
): PageImage {
  const runtime = useRuntime();
  const [pageImage, setPageImage] = useState(LOADING);

  useEffect(() => {
    const { services } = runtime;
    let isActive = true;
    const rendering = getPageQueue(runtime)(async () =>
      isActive ? renderCertificatePage(services, certificate, pageIndex, longEdgePx) : null,
    ).then(
      (image) => {
        if (isActive && image) {
          setPageImage({ status: 'ready', image });
        }
        return image;
      },
      (error: unknown) => {
        if (isActive) {
          setPageImage({ status: 'failed', message: getErrorMessage(error) });
        }
        return null;
      },
    );

    return () => {
      isActive = false;
      setPageImage(LOADING);
      rendering
        .then((image) => image && services.fileStore.deleteTemporaryFile(image.uri))
        .catch(logError);
    };
  }, [certificate, longEdgePx, pageIndex, runtime]);

  return pageImage;
}
