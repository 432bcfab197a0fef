// The size of a 12-megapixel photo, and of the drawing's own coordinate space.
const PHOTO_SIZE = [3024, 4032];
const DRAWING_WIDTH = 756;

const EARNINGS = [
  ['Regular', '76.0', '$15.00', '$1,140.00'],
  ['Overtime', '2.5', '$22.50', '$56.25'],
  ['Holiday', '8.0', '$15.00', '$120.00'],
];
const DEDUCTIONS = [
  ['Federal income tax', '', '', '$68.40'],
  ['Social Security', '', '', '$81.61'],
  ['Medicare', '', '', '$19.09'],
];
const COLUMN_POSITIONS = [110, 340, 440, 560];

const drawText = (context, text, x, y, font = '17px sans-serif') => {
  context.font = font;
  context.fillStyle = '#23262B';
  context.fillText(text, x, y);
};

const drawTable = (context, top, headings, rows) => {
  context.fillStyle = '#DDE2E8';
  context.fillRect(100, top - 23, 556, 33);
  [headings, ...rows].forEach((cells, rowIndex) =>
    cells.forEach((text, columnIndex) =>
      drawText(
        context,
        text,
        COLUMN_POSITIONS[columnIndex],
        top + rowIndex * 38,
        rowIndex === 0 ? 'bold 17px sans-serif' : undefined,
      ),
    ),
  );
};

/** Draws a fictional pay stub that lies on a table, and resolves to it as a JPEG Blob. */
export const drawSamplePage = photoNumber => {
  const canvas = new OffscreenCanvas(...PHOTO_SIZE);
  const context = canvas.getContext('2d');
  const scale = canvas.width / DRAWING_WIDTH;
  context.fillStyle = '#857663';
  context.fillRect(0, 0, ...PHOTO_SIZE);
  context.scale(scale, scale);
  context.rotate(photoNumber % 2 === 0 ? 0.012 : -0.015);

  context.fillStyle = '#6A5D4D';
  context.fillRect(66, 68, 636, 886);
  const lighting = context.createLinearGradient(0, 0, 700, 950);
  lighting.addColorStop(0, '#FDFCF8');
  lighting.addColorStop(1, '#E9E6DD');
  context.fillStyle = lighting;
  context.fillRect(60, 60, 636, 886);

  drawText(context, 'Río Verde Market', 100, 140, 'bold 34px sans-serif');
  drawText(context, 'Earnings statement (sample)', 100, 172);
  drawText(context, `No. ${1040 + photoNumber}`, 570, 140);
  drawText(context, 'Employee: Marisol P.', 100, 240);
  drawText(context, 'Pay period: every 2 weeks', 100, 268);
  drawTable(context, 350, ['Earnings', 'Hours', 'Rate', 'Amount'], EARNINGS);
  drawTable(context, 550, ['Deductions', '', '', 'Amount'], DEDUCTIONS);
  drawTable(context, 760, ['Net pay', '', '', '$1,147.15'], []);
  drawText(context, 'Keep this statement for your records.', 100, 890);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
};
