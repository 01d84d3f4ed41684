import type { Invoice } from '@muselet/domain';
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
  title: { font: 'title', size: 20, color: BRAND_COLOR },
  strong: { font: 'bold', size: 11, color: '#1F2937' },
  body: { font: 'regular', size: 9.5, color: '#1F2937' },
  label: { font: 'bold', size: 8, color: '#6B7280' },
  note: { font: 'regular', size: 8, color: '#6B7280' },
};
type TextStyle = keyof typeof TEXT_STYLES;

// Lengths are in points. An A4 page is 595 wide.
const MARGIN = 50;
const CONTENT_WIDTH = 495;
const RIGHT_COLUMN_X = 335;
const ROW_PADDING = 5;

interface TableLayout {
  x: number;
  widths: number[];
}
const LINE_TABLE: TableLayout = { x: MARGIN, widths: [190, 35, 85, 50, 45, 90] };
const SIDE_TABLE: TableLayout = { x: RIGHT_COLUMN_X, widths: [125, 85] };

function applyStyle(pdf: Pdf, style: TextStyle): Pdf {
  const { font, size, color } = TEXT_STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** Draws one ruled row at `pdf.y`. `onNewPage` runs first if the row has to start a page. */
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
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
    onNewPage?.();
  }
  const top = pdf.y;
  let left = x;
  for (const [index, width] of widths.entries()) {
    applyStyle(pdf, style).text(cells[index] ?? '', left, top + ROW_PADDING, {
      width,
      align: index === 0 ? 'left' : 'right',
    });
    left += width;
  }
  pdf.y = top + height;
  pdf.moveTo(x, pdf.y).lineTo(left, pdf.y).lineWidth(0.5).stroke('#E5E7EB');
}

function drawHeading(pdf: Pdf, invoice: Invoice, content: InvoiceContent): void {
  applyStyle(pdf, 'title').text(content.title, RIGHT_COLUMN_X, MARGIN, { align: 'right' }).moveDown(0.4);
  for (const row of content.referenceRows) drawRow(pdf, SIDE_TABLE, row, 'body');
  const referencesBottom = pdf.y;

  const options = { width: RIGHT_COLUMN_X - MARGIN - 30, lineGap: 2 };
  applyStyle(pdf, 'title').text(invoice.seller.name, MARGIN, MARGIN, options).moveDown(0.3);
  applyStyle(pdf, 'body').text(content.sellerLines.join('\n'), options).moveDown(2.5);
  applyStyle(pdf, 'label').text(content.buyerHeading.toUpperCase(), options).moveDown(0.3);
  applyStyle(pdf, 'strong').text(invoice.buyer.name, options);
  applyStyle(pdf, 'body').text(content.buyerLines.join('\n'), options);
  pdf.y = Math.max(pdf.y, referencesBottom) + 28;
}

function drawAmounts(pdf: Pdf, content: InvoiceContent): void {
  const drawHeaders = (): void => drawRow(pdf, LINE_TABLE, content.lineHeaders, 'label');
  drawHeaders();
  for (const row of content.lineRows) drawRow(pdf, LINE_TABLE, row, 'body', drawHeaders);
  pdf.moveDown();
  for (const row of content.subtotalRows) drawRow(pdf, SIDE_TABLE, row, 'body');
  drawRow(pdf, SIDE_TABLE, content.totalRow, 'strong');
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
  drawAmounts(pdf, content);
  applyStyle(pdf, 'body')
    .text(content.paymentLines.join('\n'), MARGIN, pdf.y + 24, { width: CONTENT_WIDTH, lineGap: 2 })
    .moveDown();
  applyStyle(pdf, 'note').text(content.terms, { width: CONTENT_WIDTH });
  drawPageNumbers(pdf, content.title);
  pdf.end();
  return buffer(pdf);
}
