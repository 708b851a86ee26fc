import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers the worker on the main thread, so no separate script has to be served.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';

import type { PdfViewerProps } from '@/services/types';

import { readEntry, type FileEntries } from './fileStorage';

const RENDER_SCALE = 2;
const ZOOM_FACTOR = 2.5;

async function renderPages(base64: string): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument({ data: atob(base64) }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.width = '100%';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

/** Stands in for react-native-pdf. A double click toggles the zoom. */
export function createPdfViewer(entries: FileEntries): ComponentType<PdfViewerProps> {
  return function PdfViewer(props: PdfViewerProps): ReactNode {
    const { uri, width, height, backgroundColor, onLoad, onPageChange, onError } = props;
    const pagesRef = useRef<HTMLDivElement>(null);
    const [isZoomed, setIsZoomed] = useState(false);

    useEffect(() => {
      readEntry(entries, uri)
        .then(renderPages)
        .then((canvases) => {
          pagesRef.current?.replaceChildren(...canvases);
          onLoad(canvases.length);
        }, onError);
    }, [uri, onLoad, onError]);

    return (
      <div
        role="document"
        aria-label="PDF pages"
        tabIndex={0}
        style={{ width, height, backgroundColor, overflow: 'auto' }}
        onDoubleClick={() => setIsZoomed(!isZoomed)}
        onScroll={({ currentTarget: { scrollTop, scrollHeight } }) => {
          const pageCount = pagesRef.current?.childElementCount ?? 1;
          const middleFraction = (scrollTop + height / 2) / scrollHeight;
          onPageChange(Math.floor(middleFraction * pageCount) + 1);
        }}
      >
        <div
          ref={pagesRef}
          style={{ display: 'grid', gap: 10, width: isZoomed ? width * ZOOM_FACTOR : '100%' }}
        />
      </div>
    );
  };
}
