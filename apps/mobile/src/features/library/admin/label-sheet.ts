import { escapeHtml } from '../../../device/escape-html';

interface Label {
  name: string;
  /** The QR code, as a data URL. */
  image: string;
}

const LABELS_A_PAGE = 6;

// Six labels fit both A4 and Letter. Paper is black on white, whatever the app's own colours.
const STYLE = `
  @page { margin: 10mm }
  body { margin: 0; font-family: system-ui, sans-serif; text-align: center }
  section { display: grid; grid-template-columns: 90mm 90mm; justify-content: center }
  section + section { break-before: page }
  figure { box-sizing: border-box; height: 82mm; margin: 0; padding: 4mm; border: 0.2mm dashed gray;
    display: flex; flex-direction: column; align-items: center; justify-content: center }
  h1 { margin: 0; font-size: 15pt; line-height: 1.1; overflow-wrap: anywhere }
  img { width: 50mm; height: 50mm }
  figcaption { font-size: 10pt }`;

/** A page of machine labels to cut out. */
export function labelSheet(labels: readonly Label[], invitation: string): string {
  const figures = labels.map(
    ({ name, image }) =>
      `<figure><h1>${escapeHtml(name)}</h1><img src="${escapeHtml(image)}" alt="">` +
      `<figcaption>${escapeHtml(invitation)}</figcaption></figure>`,
  );
  const pages: string[] = [];
  for (let first = 0; first < figures.length; first += LABELS_A_PAGE) {
    pages.push(`<section>${figures.slice(first, first + LABELS_A_PAGE).join('')}</section>`);
  }
  return `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>${pages.join('')}`;
}
