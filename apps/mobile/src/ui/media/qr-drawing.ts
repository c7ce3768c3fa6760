import { create } from 'qrcode';

/** The white margin that a scanner needs on a dark screen. */
const MARGIN_MODULES = 4;

/** Measured in modules. */
interface QrDrawing {
  value: string;
  side: number;
  path: string;
}

function draw(value: string): QrDrawing {
  const { size, data } = create(value, { errorCorrectionLevel: 'M' }).modules;
  let path = '';
  for (let row = 0; row < size; row += 1) {
    const modules = data.subarray(row * size, (row + 1) * size).join('');
    for (const { 0: run, index } of modules.matchAll(/1+/g)) {
      path += `M${index + MARGIN_MODULES} ${row + MARGIN_MODULES}h${run.length}v1h-${run.length}z`;
    }
  }
  return { value, side: size + 2 * MARGIN_MODULES, path };
}

let latest: QrDrawing | undefined;

/** The latest drawing is kept, so a code that must show at once can be worked out beforehand. */
export function qrDrawing(value: string): QrDrawing {
  if (latest?.value !== value) latest = draw(value);
  return latest;
}
