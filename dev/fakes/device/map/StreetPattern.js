import { useTheme } from '@podmoga/mobile/core/theme/index.js';
import { useId } from 'react';

const TILE_SIZE = 800;
const ROTATION_DEGREES = -8;
const LIGHT_PALETTE = { land: '#EDF1F6', road: '#FFFFFF', park: '#D1F5E1', water: '#BAE3FB' };
const DARK_PALETTE = { land: '#131D31', road: '#26334A', park: '#123A35', water: '#10405F' };

const STREET_OFFSETS = [30, 95, 180, 245, 330, 420, 480, 565, 650, 735];
const STREETS = STREET_OFFSETS.map((offset) => `M${offset} 0v800M0 ${offset}h800`).join('');
const AVENUES = 'M180 0v800M565 0v800M0 330h800M0 735h800';
const RIVER = 'M-400 560Q-200 690 0 560T400 560T800 560T1200 560';
const PARKS = [
  { x: 38, y: 188, width: 134, height: 134 },
  { x: 428, y: 103, width: 129, height: 69 },
  { x: 253, y: 658, width: 159, height: 69 },
  { x: 658, y: 338, width: 69, height: 134 },
];

function getPatternTransform(camera, viewport) {
  // The pattern restarts at each zoom level, so that streets keep a readable size.
  const tileScale = 2 ** ((Math.log2(camera.scale) % 1) - 0.5);
  // Offsets are taken modulo the tile, along its rotated axes, to stay within SVG's precision.
  const getOffset = (world) => -((world * camera.scale) / tileScale) % TILE_SIZE;
  const angle = (ROTATION_DEGREES * Math.PI) / 180;
  const offsetX = getOffset(camera.x * Math.cos(angle) + camera.y * Math.sin(angle));
  const offsetY = getOffset(camera.y * Math.cos(angle) - camera.x * Math.sin(angle));
  return [
    `translate(${viewport.x} ${viewport.y})`,
    `rotate(${ROTATION_DEGREES})`,
    `scale(${tileScale})`,
    `translate(${offsetX} ${offsetY})`,
  ].join(' ');
}

/**
 * An invented town that repeats across the world and moves with the camera.
 * @param {object} props
 * @param {import('./projection.js').Camera} props.camera
 * @param {import('./projection.js').Viewport} props.viewport
 * @returns {import('react').ReactElement} SVG elements.
 */
export function StreetPattern({ camera, viewport }) {
  const patternId = useId();
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={getPatternTransform(camera, viewport)}
      >
        {PARKS.map((park) => (
          <rect key={park.x} {...park} rx={16} fill={palette.park} />
        ))}
        <g fill="none" stroke={palette.road}>
          <path d={STREETS} strokeWidth={4} />
          <path d={RIVER} strokeWidth={38} stroke={palette.water} />
          <path d={AVENUES} strokeWidth={9} />
          <circle cx={400} cy={400} r={290} strokeWidth={10} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={palette.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
