import type { PickedPhoto } from '../src/types/photo';

export interface LandscapeColors {
  sky: [top: string, horizon: string];
  ridges: [far: string, middle: string, near: string];
}

export function drawLandscape({ sky, ridges }: LandscapeColors): PickedPhoto {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300">
    <linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <rect width="400" height="300" fill="url(#sky)"/>
    <circle cx="268" cy="128" r="52" fill="#fff" opacity="0.2"/>
    <circle cx="268" cy="128" r="28" fill="#fff8e7"/>
    <path d="M0 178 62 122 98 150 142 104 214 172 262 152 318 180 366 142 400 166V300H0Z" fill="${ridges[0]}"/>
    <path d="M0 214Q70 164 150 200T290 198T400 204V300H0Z" fill="${ridges[1]}"/>
    <path d="M0 246Q110 276 220 240T400 250V300H0Z" fill="${ridges[2]}"/>
  </svg>`;
  const mimeType = 'image/svg+xml';
  return { temporaryUri: URL.createObjectURL(new Blob([svg], { type: mimeType })), mimeType };
}
