export type RgbChannels = [red: number, green: number, blue: number];
export type RgbaColor = `rgba(${number}, ${number}, ${number}, ${number})`;

/** `hexColor` is #RRGGBB. */
export function parseHexColor(hexColor: string): RgbChannels {
  const parseChannel = (index: number): number => parseInt(hexColor.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function formatHexColor(channels: readonly number[]): string {
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): RgbaColor {
  const [red, green, blue] = parseHexColor(hexColor);
  return `rgba(${red}, ${green}, ${blue}, ${opacity})`;
}

function computeLuminance(hexColor: string): number {
  const [red, green, blue] = parseHexColor(hexColor).map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function computeContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Converts a typed color code, such as "5a6b52" or "#fff", to #RRGGBB. Returns null for other text. */
export function normalizeHexColor(text: string): string | null {
  const digits = /^#?([0-9A-F]{6}|[0-9A-F]{3})$/.exec(
    text.normalize('NFKC').trim().toUpperCase(),
  )?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
