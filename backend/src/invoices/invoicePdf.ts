import { sumBy, type Invoice } from '@muselet/domain';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { BRAND_COLOR } from '../mail/mailLayout';
import type { InvoiceContent } from './invoiceContent';

type Pdf = PDFKit.PDFDocument;

// The standard PDF fonts lack the minus sign and most accented letters outside French.
const resolveModule = createRequire(import.meta.url).resolve;
const FONT_FILES = {
  regular: resolveModule('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolveModule('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  title: resolveModule('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
};

const TEXT_STYLES = {
  title: { font: 'title', size: 21, color: BRAND_COLOR },
  seller: { font: 'title', size: 15, color: '#1F2937' },
  strong: { font: 'bold', size: 11, color: '#1F2937' },
  total: { font: 'bold', size: 11, color: '#FFFFFF' },
  body: { font: 'regular', size: 9.5, color: '#1F2937' },
  label: { font: 'bold', size: 8, color: BRAND_COLOR },
  note: { font: 'regular', size: 8, color: '#6B7280' },
};
type TextStyle = keyof typeof TEXT_STYLES;

const ROW_BACKGROUNDS: Partial<Record<TextStyle, string>> = { label: '#F8EEF1', total: BRAND_COLOR };

// Lengths are in points. An A4 page is 595 wide.
const MARGIN = 50;
const CONTENT_WIDTH = 495;
const RIGHT_COLUMN_X = 305;
const COLUMN_TEXT_OPTIONS = { width: 230, lineGap: 2 };
const ROW_PADDING = 5;
const SUMMARY_ROW_HEIGHT = 22;
/** Room for the total, the terms and the space around them. */
const SUMMARY_BASE_HEIGHT = 100;

interface TableLayout {
  x: number;
  widths: number[];
}
const LINE_TABLE: TableLayout = { x: MARGIN, widths: [210, 30, 75, 48, 42, 80] };
const SIDE_TABLE: TableLayout = { x: RIGHT_COLUMN_X, widths: [135, 95] };

function applyStyle(pdf: Pdf, style: TextStyle): Pdf {
  const { font, size, color } = TEXT_STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** Starts a page if `height` does not fit on this one, and returns whether it did. */
function reserveHeight(pdf: Pdf, height: number): boolean {
  if (pdf.y + height <= pdf.page.maxY()) return false;
  pdf.addPage();
  return true;
}

/** Draws one row at `pdf.y`. `onNewPage` runs first if the row has to start a page. */
function drawRow(
  pdf: Pdf,
  { x, widths }: TableLayout,
  cells: string[],
  style: TextStyle,
  onNewPage?: () => void,
): void {
  applyStyle(pdf, style);
  const height =
    2 * ROW_PADDING +
    Math.max(...cells.map((cell, index) => pdf.heightOfString(cell, { width: widths[index] })));
  if (reserveHeight(pdf, height)) onNewPage?.();

  const top = pdf.y;
  const rowWidth = 2 * ROW_PADDING + sumBy(widths, (width) => width);
  const background = ROW_BACKGROUNDS[style];
  if (background === undefined) pdf.rect(x, top + height, rowWidth, 0.5).fill('#E5E7EB');
  else pdf.roundedRect(x, top, rowWidth, height, 3).fill(background);

  let left = x + ROW_PADDING;
  for (const [index, width] of widths.entries()) {
    applyStyle(pdf, style).text(cells[index] ?? '', left, top + ROW_PADDING, {
      width,
      align: index === 0 ? 'left' : 'right',
    });
    left += width;
  }
  pdf.y = top + height;
}

function drawHeading(pdf: Pdf, invoice: Invoice, content: InvoiceContent): void {
  const rightTextX = RIGHT_COLUMN_X + ROW_PADDING;
  applyStyle(pdf, 'title').text(content.title, rightTextX, MARGIN).moveDown(0.2);
  for (const row of content.referenceRows) drawRow(pdf, SIDE_TABLE, row, 'body');
  const referencesBottom = pdf.y;

  applyStyle(pdf, 'seller')
    .text(invoice.seller.name, MARGIN, MARGIN + 6, COLUMN_TEXT_OPTIONS)
    .moveDown(0.5);
  applyStyle(pdf, 'body').text(content.sellerLines.join('\n'), COLUMN_TEXT_OPTIONS);

  const buyerTop = Math.max(pdf.y, referencesBottom) + 22;
  applyStyle(pdf, 'label').text(content.buyerHeading.toUpperCase(), rightTextX, buyerTop).moveDown(0.5);
  applyStyle(pdf, 'strong').text(invoice.buyer.name, COLUMN_TEXT_OPTIONS);
  applyStyle(pdf, 'body').text(content.buyerLines.join('\n'), COLUMN_TEXT_OPTIONS).moveDown(2);
}

function drawLines(pdf: Pdf, content: InvoiceContent): void {
  const drawHeaders = (): void => drawRow(pdf, LINE_TABLE, content.lineHeaders, 'label');
  drawHeaders();
  for (const row of content.lineRows) drawRow(pdf, LINE_TABLE, row, 'body', drawHeaders);
}

/** Draws the totals, the payments and the terms, together on one page. */
function drawSummary(pdf: Pdf, content: InvoiceContent): void {
  reserveHeight(pdf, SUMMARY_BASE_HEIGHT + SUMMARY_ROW_HEIGHT * content.subtotalRows.length);
  const top = pdf.moveDown(1.5).y;
  for (const row of content.subtotalRows) drawRow(pdf, SIDE_TABLE, row, 'body');
  drawRow(pdf, SIDE_TABLE, content.totalRow, 'total');
  const totalsBottom = pdf.y;

  applyStyle(pdf, 'label')
    .text(content.paymentHeading.toUpperCase(), MARGIN, top + ROW_PADDING)
    .moveDown(0.5);
  applyStyle(pdf, 'body').text(content.paymentLines.join('\n'), COLUMN_TEXT_OPTIONS);
  applyStyle(pdf, 'note').text(content.terms, MARGIN, Math.max(pdf.y, totalsBottom) + 24, {
    width: CONTENT_WIDTH,
  });
}

function drawPageNumbers(pdf: Pdf, title: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index += 1) {
    pdf.switchToPage(index);
    // With a height, text in the bottom margin does not start a new page.
    applyStyle(pdf, 'note').text(`${title} · ${index + 1}/${count}`, MARGIN, pdf.page.maxY() + 12, {
      align: 'center',
      width: CONTENT_WIDTH,
      height: 20,
    });
  }
}

/** Uses only the stored invoice and sale, so every rendering has the same content. */
export function renderInvoicePdf(invoice: Invoice, content: InvoiceContent): Promise<Buffer> {
  const info = {
    Title: content.title,
    Author: invoice.seller.name,
    CreationDate: new Date(invoice.issuedAt),
  };
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: invoice.language,
    info,
  });
  for (const [name, file] of Object.entries(FONT_FILES)) pdf.registerFont(name, file);

  drawHeading(pdf, invoice, content);
  drawLines(pdf, content);
  drawSummary(pdf, content);
  drawPageNumbers(pdf, content.title);
  pdf.end();
  return buffer(pdf);
}
