// A print view runs no script and cannot measure itself, so the height of a page is estimated.

// An A4 page inside 12 mm margins, in points.
const PAGE_WIDTH = 527;
const PAGE_HEIGHT = 773;

// Android's WebView draws no text under 8 px, which is 6 points.
export const MIN_FONT_SIZE = 6;
const FONT_SIZES = [9, 8, 7, MIN_FONT_SIZE];

// These lengths are in ems, rounded up from the styles in custodyRecord.js.
const LINE_HEIGHT = 1.3;
const ROW_PADDING = 0.5;
const CELL_PADDING = 1;
const TABLE_HEADING_HEIGHT = 4;
const HEADER_AND_FOOTER_HEIGHT = 9;
const ASCII_CHARACTER_WIDTH = 0.65;
const OTHER_CHARACTER_WIDTH = 0.9;

const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);

const estimateTextWidth = (text) =>
  sumBy(Array.from(text), (character) =>
    character <= "~" ? ASCII_CHARACTER_WIDTH : OTHER_CHARACTER_WIDTH,
  );

const estimateTableHeight = ({ columns, rows }, pageWidth) => {
  const countLines = (text, columnIndex) => {
    const cellWidth =
      (pageWidth * columns[columnIndex].widthPercent) / 100 - CELL_PADDING;
    return Math.ceil(estimateTextWidth(text) / cellWidth);
  };
  return (
    TABLE_HEADING_HEIGHT +
    sumBy(
      rows,
      (row) => Math.max(...row.map(countLines)) * LINE_HEIGHT + ROW_PADDING,
    )
  );
};

/** Returns the largest font size, in points, at which `tables` fit one page, or undefined. */
export const findFittingFontSize = (tables) =>
  FONT_SIZES.find((fontSize) => {
    const tablesHeight = sumBy(tables, (table) =>
      estimateTableHeight(table, PAGE_WIDTH / fontSize),
    );
    return (HEADER_AND_FOOTER_HEIGHT + tablesHeight) * fontSize <= PAGE_HEIGHT;
  });
