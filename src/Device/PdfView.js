import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/**
 * Shows a local PDF as a vertical list of pages, with pinch and double-tap zoom.
 *
 * @param {object} props
 * @param {number} props.scale 1 fits a page's width.
 * @param {(pageCount: number) => void} props.onLoad
 * @param {(pageNumber: number) => void} props.onPageChange pageNumber starts at 1.
 * @param {(error: Error) => void} props.onError
 */
export const PdfView = ({
  uri,
  label,
  scale,
  maxScale,
  style,
  onLoad,
  onPageChange,
  onError,
}) => (
  <Pdf
    source={{ uri }}
    accessibilityLabel={label}
    fitPolicy={FIT_WIDTH}
    scale={scale}
    maxScale={maxScale}
    trustAllCerts={false}
    style={style}
    onLoadComplete={pageCount => onLoad(pageCount)}
    onPageChanged={pageNumber => onPageChange(pageNumber)}
    onError={onError}
  />
);
