import { sum } from '../decimal';

const GTIN_LENGTH = 14;

/**
 * Returns the form in which barcodes are compared. EAN-8, UPC-E, UPC-A and EAN-13 become a 14-digit
 * GTIN, because scanners report one symbol at different lengths. Other codes are only upper-cased.
 */
export function normalizeBarcode(barcode: string): string {
  const digits = barcode.replaceAll(/[\s-]/g, '');
  // Eight digits are valid either as UPC-E or as EAN-8, so the check digit decides.
  const candidates = /^0\d{7}$/.test(digits) ? [expandUpcE(digits), digits] : [digits];
  return candidates.find(isGtin)?.padStart(GTIN_LENGTH, '0') ?? barcode.trim().toUpperCase();
}

/** Whether `digits` has the length and the check digit of an EAN or UPC barcode. */
export function isGtin(digits: string): boolean {
  if (!/^\d{8,14}$/.test(digits)) return false;
  const weightedDigits = digits
    .padStart(GTIN_LENGTH, '0')
    .split('')
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
  return sum(weightedDigits) % 10 === 0;
}

/** Restores the zeros that UPC-E omits from UPC-A. The seventh digit encodes their position. */
function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}
