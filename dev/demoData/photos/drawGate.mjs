import {PHOTO_HEIGHT, PHOTO_WIDTH} from './drawTrap.mjs';

function drawTankerYard() {
  const wheels = [60, 170, 520].map(
    x =>
      `<circle cx="${x}" cy="450" r="34" fill="#8a8f92" stroke="#151718" stroke-width="30"/>`,
  );
  return `
    <rect x="-40" y="-40" width="680" height="460" fill="url(#sky)"/>
    <path d="M-40 400V150H70V400M110 400V90H210V400M430 400V130H640V400" fill="#8d9aa1"/>
    <rect x="-40" y="400" width="680" height="440" fill="#55575a"/>
    <path d="M90 500L-30 800M510 500L630 800" stroke="#d9b13f" stroke-width="14"/>
    <ellipse cx="300" cy="496" rx="360" ry="24" opacity=".55"/>
    <rect x="-40" y="390" width="660" height="44" fill="#222628"/>
    <rect x="-60" y="200" width="500" height="195" rx="90" fill="url(#tank)"/>
    <rect x="-40" y="285" width="478" height="28" fill="#1f9c6f"/>
    <path d="M455 420V225H570L630 320V420Z" fill="#e9ebe8"/>
    <path d="M485 248H558L600 318H485Z" fill="#27363f"/>
    ${wheels.join('')}`;
}

function drawHandheldPhone(qrCodeSvg) {
  const fingers = [420, 478, 536].map(
    y =>
      `<rect x="140" y="${y}" width="90" height="54" rx="27" fill="url(#glove)"/>`,
  );
  return `
    <path d="M210 600Q220 720 320 750L340 860H560L490 690Q500 580 440 500Z" fill="url(#glove)"/>
    ${fingers.join('')}
    <rect x="172" y="160" width="256" height="510" rx="34" fill="#121212" stroke="#3d4144" stroke-width="6"/>
    <rect x="268" y="176" width="64" height="17" rx="9"/>
    <rect x="194" y="228" width="116" height="13" rx="6" fill="#f3efe0"/>
    <rect x="194" y="250" width="84" height="9" rx="4" fill="#77756d"/>
    <rect x="352" y="232" width="54" height="20" rx="10" fill="#6b5422"/>
    <rect x="190" y="286" width="220" height="262" rx="14" fill="#fff"/>
    <svg x="215" y="312" width="170" height="170">${qrCodeSvg}</svg>
    <path d="M232 512H368" stroke="#1b1b1b" stroke-width="18" stroke-linecap="round" stroke-dasharray="54 28"/>
    <rect x="190" y="560" width="220" height="76" rx="14" fill="#222"/>
    <circle cx="214" cy="582" r="9" fill="#25c088"/><circle cx="214" cy="613" r="9" fill="#ebb13d"/>
    <path d="M238 582H310M238 613H360" stroke="#a9a69b" stroke-width="9" stroke-linecap="round"/>
    <rect x="416" y="470" width="56" height="170" rx="28" transform="rotate(-10 444 555)" fill="url(#glove)"/>`;
}

/** Returns the SVG of a driver who shows a ticket's code at the plant gate. */
export function drawGate(qrCodeSvg) {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
      <defs>
        <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6f95b3"/><stop offset="1" stop-color="#d8d2bf"/></linearGradient>
        <linearGradient id="tank" x2="0" y2="1"><stop stop-color="#c9d0d4"/><stop offset=".25" stop-color="#f4f6f7"/><stop offset="1" stop-color="#6d777d"/></linearGradient>
        <linearGradient id="glove" x2="1" y2="1"><stop stop-color="#4a86c9"/><stop offset="1" stop-color="#1f4478"/></linearGradient>
        <filter id="defocus"><feGaussianBlur stdDeviation="7"/></filter>
      </defs>
      <g filter="url(#defocus)">${drawTankerYard()}</g>
      <rect width="100%" height="100%" opacity=".28"/>
      <g transform="rotate(-4 300 400)">${drawHandheldPhone(qrCodeSvg)}</g>
    </svg>`;
}
