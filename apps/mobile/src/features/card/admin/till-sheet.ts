import { escapeHtml } from '../../../device/escape-html';
import { currentLanguage, joined } from '../../../i18n';
import { t } from '../locales';

interface TillSheet {
  clubName: string;
  partnerName: string;
  link: string;
  /** The link as a QR code, in a data URL. */
  qrImage: string;
  /** Known only just after it was made. Without it, the sheet leaves a line to write it on. */
  pin: string | undefined;
  offers: { title: string; conditions: string; terms: string }[];
}

const STYLE = `
  @page { margin: 16mm }
  body { font: 11pt/1.4 system-ui, sans-serif; color: #000; background: #fff; margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 26pt; margin: 0; letter-spacing: -.02em }
  h2 { font-size: 13pt; margin: 7mm 0 2mm; padding-top: 4mm; border-top: 1px solid #000 }
  p, li { margin: 1.5mm 0 }
  ol, ul { margin: 0; padding-left: 6mm }
  section { display: flex; gap: 8mm; justify-content: space-between; align-items: flex-start }
  img { width: 42mm; height: 42mm }
  small { display: block; font-size: 9pt; white-space: pre-line }
  footer { margin-top: 10mm; padding: 4mm 6mm; border: 1px dashed #000; break-inside: avoid }
  footer b { font-size: 20pt; letter-spacing: .12em }`;

const steps = (texts: string[]): string =>
  `<ol>${texts.map((text) => `<li>${escapeHtml(text)}</li>`).join('')}</ol>`;

/** One page of instructions, to lie beside a partner's till. */
export function tillSheetHtml(sheet: TillSheet): string {
  const offers = sheet.offers.map(
    ({ title, conditions, terms }) =>
      `<li><b>${escapeHtml(title)}</b> · ${escapeHtml(conditions)}<small>${escapeHtml(terms)}</small></li>`,
  );
  return `<!doctype html>
<html lang="${currentLanguage()}">
<head><meta charset="utf-8"><title>${escapeHtml(sheet.partnerName)}</title><style>${STYLE}</style></head>
<body>
  <p>${escapeHtml(joined(sheet.clubName, sheet.partnerName))}</p>
  <h1>${escapeHtml(t('sheet.title'))}</h1>
  <h2>${escapeHtml(t('sheet.once'))}</h2>
  <section>
    <div>
      ${steps([t('sheet.openLink'), t('sheet.enterPin'), t('sheet.sameBrowser')])}
      <p><small>${escapeHtml(sheet.link)}</small></p>
    </div>
    <img alt="" src="${escapeHtml(sheet.qrImage)}">
  </section>
  <h2>${escapeHtml(t('sheet.each'))}</h2>
  ${steps([t('sheet.scanCard'), t('sheet.readVerdict'), t('sheet.redeem')])}
  <h2>${escapeHtml(t('admin.offers'))}</h2>
  <ul>${offers.join('')}</ul>
  <footer>
    <b>${escapeHtml(t('till.pin'))} ${escapeHtml(sheet.pin ?? '______')}</b>
    <p>${escapeHtml(t('sheet.cutOff'))}</p>
  </footer>
</body>
</html>`;
}
