/** WCAG's contrast ratio between two colours, each `#rrggbb` or `rgb(r, g, b)`. */
export function contrast(one: string, other: string) {
  const [light, dark] = [luminance(one), luminance(other)].sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

function luminance(colour: string) {
  const channels = colour.startsWith('#')
    ? colour.match(/\w\w/g).map((pair) => parseInt(pair, 16))
    : colour.match(/\d+/g).map(Number);
  const [r, g, b] = channels.map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}
