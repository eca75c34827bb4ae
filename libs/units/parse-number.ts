export interface TypedNumber {
  amount: number;
  /** The digits after the decimal mark, as typed. */
  fraction: string;
  /** What followed the number, in lower case with no spaces or degree sign. */
  suffix: string;
  /** The other meaning, where the one mark could also stand between thousands: "1,000". */
  asThousands: number | null;
}

const SHAPE = /^([+-]?)\s*([\d.,' ]*[\d.,])\s*([a-z%][a-z%/\s]*)?\.?$/;
const PLAIN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}(?:([.,' ])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function tidy(text: string): string {
  return text
    .replace(/[°º˚]/g, '')
    .normalize('NFKC')
    .replace(/[°\u200b-\u200f]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066b·]/g, '.')
    .replace(/’/g, "'")
    .replace(/[−–—]/g, '-')
    .trim()
    .toLowerCase()
    .replace(/^([sof]g)[\s:=]*(.*)/, '$2 $1');
}

/** Reads a number as people type it, with either decimal mark. Null when it is no number. */
export function parseNumber(text: string, groupMark: string): TypedNumber | null {
  const [, sign, digits = '', tail = ''] = SHAPE.exec(tidy(text)) ?? [];
  if (!/\d/.test(digits)) return null;
  const suffix = tail.replace(/\s/g, '');
  const signed = (whole: string, fraction = ''): number =>
    Number(`${sign}0${whole}.${fraction}`) + 0;

  const plain = PLAIN.exec(digits);
  if (plain) {
    const [, whole = '', mark, fraction = ''] = plain;
    const ambiguous = mark === groupMark && GROUPED.test(digits);
    const asThousands = ambiguous ? signed(whole + fraction) : null;
    return { amount: signed(whole, fraction), fraction, suffix, asThousands };
  }

  const [, whole, , fraction = ''] = GROUPED.exec(digits) ?? [];
  if (whole === undefined) return null;
  return {
    amount: signed(whole.replace(/\D/g, ''), fraction),
    fraction,
    suffix,
    asThousands: null,
  };
}
