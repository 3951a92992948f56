import { create } from 'qrcode';

// The standard asks for this many blank modules around a code.
const QUIET_ZONE = 4;

/** A QR code as one SVG path, with enough error correction for a sheet creased in a school bag. */
export function qrDrawing(text) {
  const { size, data } = create(text, { errorCorrectionLevel: 'Q' }).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z` : '',
  );
  const side = size + 2 * QUIET_ZONE;
  return { viewBox: `0 0 ${side} ${side}`, path: squares.join('') };
}
