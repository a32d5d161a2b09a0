export const PHOTO_WIDTH = 600;
export const PHOTO_HEIGHT = 800;

// The trap fits both a square thumbnail and a tall viewfinder crop.
const OPENING = 'x="128" y="178" width="344" height="444"';
const FRAME = 'x="102" y="152" width="396" height="496" rx="12"';

export const TRAP_VARIANTS = [
  {
    seed: 3,
    rotation: -2,
    tile: {size: 132, color: '#7d746b', grout: '#463f39'},
    grease: {light: '#e2c274', dark: '#a87624'},
    baffleY: 486,
  },
  {
    seed: 11,
    rotation: 3,
    tile: {size: 104, color: '#96553f', grout: '#48332b'},
    grease: {light: '#ead9a6', dark: '#b48f45'},
    baffleY: 470,
  },
  {
    seed: 27,
    rotation: 1,
    tile: {size: 168, color: '#b9b4a6', grout: '#6f6a5e'},
    grease: {light: '#d3a04d', dark: '#80501c'},
    baffleY: 496,
  },
];

/** A filter that paints `color` with an opacity of `gain` × noise + `offset`. */
function drawNoiseFilter(id, {frequency, seed, color, gain, offset}) {
  return `
    <filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" seed="${seed}"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  ${gain} 0 0 0 ${offset}" result="mask"/>
      <feFlood flood-color="${color}"/>
      <feComposite operator="in" in2="mask"/>
      <feComposite operator="in" in2="SourceAlpha"/>
    </filter>`;
}

function drawDefinitions({seed, tile, grease}) {
  return `
    <pattern id="tiles" x="30" y="44" width="${tile.size}" height="${tile.size}" patternUnits="userSpaceOnUse">
      <rect width="${tile.size}" height="${tile.size}" fill="${tile.grout}"/>
      <rect x="3" y="3" width="${tile.size - 6}" height="${tile.size - 6}" rx="3" fill="${tile.color}"/>
      <path d="M4 ${tile.size - 5}V4H${tile.size - 5}" fill="none" stroke="#fff" stroke-opacity=".16" stroke-width="2"/>
    </pattern>
    <linearGradient id="steel" x2="1" y2="1">
      <stop stop-color="#e9edef"/><stop offset=".3" stop-color="#a9b1b6"/>
      <stop offset=".55" stop-color="#d9dee1"/><stop offset="1" stop-color="#848d93"/>
    </linearGradient>
    <linearGradient id="base" x2="1" y2=".8">
      <stop stop-color="#6b777e"/><stop offset=".42" stop-color="#9eabb2"/><stop offset=".52" stop-color="#d3dce0"/>
      <stop offset=".62" stop-color="#9aa7ae"/><stop offset="1" stop-color="#7b888f"/>
    </linearGradient>
    <radialGradient id="pipe" cx=".6" cy=".62">
      <stop offset=".5" stop-color="#07090a"/><stop offset="1" stop-color="#343a3e"/>
    </radialGradient>
    <radialGradient id="vignette" cx=".46" cy=".44" r=".78">
      <stop offset=".45" stop-opacity="0"/><stop offset="1" stop-opacity=".55"/>
    </radialGradient>
    <clipPath id="opening"><rect ${OPENING} rx="4"/></clipPath>
    <filter id="blur" x="-.5" y="-.5" width="2" height="2"><feGaussianBlur stdDeviation="7"/></filter>
    ${drawNoiseFilter('speckle', {frequency: 0.35, seed, color: '#000', gain: 0.45, offset: -0.18})}
    ${drawNoiseFilter('wear', {frequency: 0.008, seed, color: '#1c140c', gain: 0.9, offset: -0.33})}
    ${drawNoiseFilter('brushed', {frequency: '0.004 0.7', seed, color: '#fff', gain: 0.8, offset: -0.3})}
    ${drawNoiseFilter('stain', {frequency: 0.022, seed, color: '#6b4510', gain: 3.4, offset: -1.5})}
    <filter id="crust" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency=".016" numOctaves="5" seed="${seed}" result="noise"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 3.6 -1.4" result="peaks"/>
      <feFlood flood-color="${grease.light}"/>
      <feComposite operator="in" in2="peaks"/>
      <feComposite in2="SourceGraphic" result="color"/>
      <feDiffuseLighting in="noise" surfaceScale="13" diffuseConstant="1.12"><feDistantLight azimuth="230" elevation="55"/></feDiffuseLighting>
      <feComposite operator="arithmetic" k1="1" in2="color" result="lit"/>
      <feSpecularLighting in="noise" surfaceScale="13" specularConstant=".4" specularExponent="50"><feDistantLight azimuth="230" elevation="42"/></feSpecularLighting>
      <feComposite in2="lit" result="glossy"/>
      <feColorMatrix in="noise" values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 14 -4.4" result="coverage"/>
      <feComposite in="glossy" operator="in" in2="coverage"/>
    </filter>
    <filter id="droplets" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency=".05" seed="${seed}"/>
      <feColorMatrix values="0 0 0 0 .1  0 0 0 0 .13  0 0 0 0 .15  0 0 0 24 -16.4"/>
      <feGaussianBlur stdDeviation="1" result="water"/>
      <feSpecularLighting surfaceScale="3" specularConstant="1.6" specularExponent="40"><feDistantLight azimuth="230" elevation="25"/></feSpecularLighting>
      <feComposite operator="arithmetic" k2="1" k3=".3" in2="water"/>
    </filter>`;
}

function drawFloor() {
  const bounds = 'x="-40" y="-40" width="680" height="880"';
  return `
    <rect ${bounds} fill="url(#tiles)"/>
    <rect ${bounds} filter="url(#speckle)"/>
    <rect ${bounds} filter="url(#wear)"/>`;
}

function drawFrame() {
  const bolts = [115, 485].flatMap(x =>
    [166, 400, 634].map(
      y =>
        `<circle cx="${x}" cy="${y}" r="5" fill="#3a4145" stroke="#eef1f2" stroke-opacity=".7" stroke-width="1.5"/>`,
    ),
  );
  return `
    <rect ${FRAME} transform="translate(4 6)" opacity=".6" filter="url(#blur)"/>
    <rect ${FRAME} fill="url(#steel)" stroke="#4d5458" stroke-width="1.5"/>
    <rect ${FRAME} filter="url(#brushed)"/>
    ${bolts.join('')}`;
}

function drawWalls() {
  return `
    <path d="M128 178H472L300 372Z" fill="#39434a"/>
    <path d="M128 178V622L300 428V372Z" fill="#4b565d"/>
    <path d="M472 178V622L300 428V372Z" fill="#86929a"/>
    <path d="M128 622H472L300 428Z" fill="#9aa5ab"/>
    <rect ${OPENING} filter="url(#brushed)" opacity=".5"/>`;
}

function drawGrease({grease}) {
  const surface = 'x="140" y="192" width="320" height="416"';
  return `
    <rect ${OPENING} fill="#553510" opacity=".62"/>
    <rect ${surface} fill="#472c0e"/>
    <rect ${surface} fill="${grease.dark}" filter="url(#crust)"/>`;
}

function drawCleanBase() {
  const base = 'x="168" y="223" width="264" height="354" rx="6"';
  return `
    <rect ${base} fill="url(#base)" stroke="#2f383d" stroke-opacity=".6" stroke-width="2"/>
    <rect ${base} filter="url(#brushed)" opacity=".7"/>
    <rect ${base} filter="url(#droplets)"/>`;
}

function drawPipe({x, y, wallY, color}) {
  return `
    <circle cx="${x + 9}" cy="${y + 11}" r="35" opacity=".5" filter="url(#blur)"/>
    <path d="M${x} ${y}V${wallY}" stroke="${color}" stroke-width="46"/>
    <path d="M${x} ${y}V${wallY}" stroke="#000" stroke-opacity=".3" stroke-width="46"/>
    <path d="M${x - 8} ${y}V${wallY}" stroke="#fff" stroke-opacity=".2" stroke-width="12"/>
    <circle cx="${x}" cy="${y}" r="29" fill="url(#pipe)" stroke="${color}" stroke-width="9"/>`;
}

function drawFittings({baffleY}, isDirty) {
  const baffle = `x="128" y="${baffleY}" width="344" height="13"`;
  const color = isDirty ? '#c4b595' : '#e0e4e6';
  return `
    <rect x="128" y="${baffleY + 6}" width="344" height="24" opacity=".5" filter="url(#blur)"/>
    <rect ${baffle} fill="url(#steel)"/>
    ${isDirty ? `<rect ${baffle} filter="url(#stain)"/>` : ''}
    ${drawPipe({x: 300, y: 568, wallY: 622, color})}
    ${drawPipe({x: 392, y: 232, wallY: 178, color})}
    <path d="M128 640V178H490" fill="none" stroke="#000" stroke-opacity=".55" stroke-width="30" filter="url(#blur)"/>`;
}

function drawSuctionHose() {
  const path = 'd="M-30 690C120 780 330 690 640 770" fill="none"';
  return `
    <path ${path} transform="translate(4 12)" stroke="#000" stroke-opacity=".55" stroke-width="44" filter="url(#blur)"/>
    <path ${path} stroke="#17694f" stroke-width="44"/>
    <path ${path} transform="translate(0 -8)" stroke="#6fe0b5" stroke-opacity=".7" stroke-width="10" filter="url(#blur)"/>
    <path ${path} stroke="#052219" stroke-opacity=".55" stroke-width="44" stroke-dasharray="4 8"/>`;
}

/** Returns the SVG of an open trap seen from above, before or after cleaning. */
export function drawTrap(variant, {isDirty}) {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
      <defs>${drawDefinitions(variant)}</defs>
      <g transform="rotate(${variant.rotation} 300 400)">
        ${drawFloor()}
        ${drawFrame()}
        ${isDirty ? `<rect ${FRAME} filter="url(#stain)" opacity=".8"/>` : drawSuctionHose()}
        <g clip-path="url(#opening)">
          ${drawWalls()}
          ${isDirty ? drawGrease(variant) : drawCleanBase()}
          ${drawFittings(variant, isDirty)}
        </g>
        <rect ${OPENING} rx="4" fill="none" stroke="#20262a" stroke-width="3"/>
      </g>
      <rect width="100%" height="100%" fill="url(#vignette)"/>
    </svg>`;
}
