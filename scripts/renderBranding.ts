// Renders the app icons from the logo: an R whose bowl is a timer ring.
import sharp from 'sharp';
import { accent, colors } from '../src/constants/theme';

const OUTPUT_DIRECTORY = 'src/assets/branding';

interface IconSpec {
  fileName: string;
  sizePx: number;
  logoScale: number;
  color: string;
  backgroundColor?: string;
}

const ICONS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    logoScale: 1,
    color: accent.color,
    backgroundColor: colors.background,
  },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    logoScale: 0.7,
    color: accent.color,
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    logoScale: 1.4,
    color: colors.text,
  },
];

function createLogoSvg({ logoScale, color }: IconSpec): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" width="1024" height="1024">
      <g transform="scale(${logoScale})" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
        <path d="M-190 268V-82A186 186 0 1 1-30 102M72 92L196 268" fill="none" stroke-width="100"/>
        <path d="M-34-138L60-82L-34-26Z" fill="${color}" stroke-width="26"/>
      </g>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  for (const icon of ICONS) {
    const background = icon.backgroundColor;
    await sharp(Buffer.from(createLogoSvg(icon)))
      .resize(icon.sizePx)
      .flatten(background ? { background } : false)
      .toFile(`${OUTPUT_DIRECTORY}/${icon.fileName}`);
  }
}

renderIcons();
