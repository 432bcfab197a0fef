import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

const RENDER_SCALE = 2;
const SCROLLER_STYLE = { position: 'absolute', inset: 0, overflow: 'auto' };
const PAGE_STYLE = 'display: block; width: 100%; margin-bottom: 10px';

const renderPage = async page => {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = PAGE_STYLE;
  await page.render({ canvasContext: canvas.getContext('2d'), viewport })
    .promise;
  return canvas;
};

/** Returns one canvas per page. pdf.js loads on first use. */
const renderPages = async uri => {
  const [pdfjs, worker] = await Promise.all([
    import('pdfjs-dist'),
    import('pdfjs-dist/build/pdf.worker.min.mjs?url'),
  ]);
  pdfjs.GlobalWorkerOptions.workerSrc = worker.default;
  const pdf = await pdfjs.getDocument(uri).promise;
  const canvases = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) =>
      pdf.getPage(index + 1).then(renderPage),
    ),
  );
  await pdf.destroy();
  return canvases;
};

/** Has the props of src/Device/PdfView. */
export const BrowserPdfView = ({
  uri,
  label,
  scale,
  style,
  onLoad,
  onPageChange,
  onError,
}) => {
  const pageList = useRef(null);
  const showPages = useEffectEvent(canvases => {
    pageList.current.replaceChildren(...canvases);
    onLoad(canvases.length);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      canvases => isCurrent && showPages(canvases),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  const reportPage = ({ currentTarget: scroller }) => {
    const progress =
      scroller.scrollTop / (scroller.scrollHeight - scroller.clientHeight || 1);
    const lastIndex = pageList.current.childElementCount - 1;
    onPageChange(Math.round(progress * lastIndex) + 1);
  };

  return (
    <View style={style}>
      <div
        role="document"
        aria-label={label}
        style={SCROLLER_STYLE}
        onScroll={reportPage}
      >
        <div ref={pageList} style={{ width: `${scale * 100}%` }} />
      </div>
    </View>
  );
};
