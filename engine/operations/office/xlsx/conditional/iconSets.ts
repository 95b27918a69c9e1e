import type { CellIcon } from '../styles/readStyles';

const RED = '#d13438';
const PINK = '#f1a7a1';
const YELLOW = '#e8a800';
const GREEN = '#3a9b5c';
const BLUE = '#3b6fb6';
const GRAY = '#808080';
const BLACK = '#404040';

/** Excel's icon sets as text symbols, from the lowest value to the highest (ECMA-376, 18.18.42). */
const ICON_SETS: Partial<Record<string, { symbols: string; colors: string[] }>> = {
  '3Arrows': { symbols: '▼►▲', colors: [RED, YELLOW, GREEN] },
  '3ArrowsGray': { symbols: '▼►▲', colors: [GRAY] },
  '3Flags': { symbols: '⚑⚑⚑', colors: [RED, YELLOW, GREEN] },
  '3TrafficLights1': { symbols: '●●●', colors: [RED, YELLOW, GREEN] },
  '3TrafficLights2': { symbols: '●●●', colors: [RED, YELLOW, GREEN] },
  '3Signs': { symbols: '◆▲●', colors: [RED, YELLOW, GREEN] },
  '3Symbols': { symbols: '✗!✓', colors: [RED, YELLOW, GREEN] },
  '3Symbols2': { symbols: '✗!✓', colors: [RED, YELLOW, GREEN] },
  '3Stars': { symbols: '☆★★', colors: [GRAY, GRAY, YELLOW] },
  '3Triangles': { symbols: '▼▬▲', colors: [RED, YELLOW, GREEN] },
  '4Arrows': { symbols: '▼◢◥▲', colors: [RED, YELLOW, YELLOW, GREEN] },
  '4ArrowsGray': { symbols: '▼◢◥▲', colors: [GRAY] },
  '4RedToBlack': { symbols: '●●●●', colors: [BLACK, GRAY, PINK, RED] },
  '4Rating': { symbols: '▂▄▆█', colors: [BLUE] },
  '4TrafficLights': { symbols: '●●●●', colors: [BLACK, RED, YELLOW, GREEN] },
  '5Arrows': { symbols: '▼◢►◥▲', colors: [RED, YELLOW, YELLOW, YELLOW, GREEN] },
  '5ArrowsGray': { symbols: '▼◢►◥▲', colors: [GRAY] },
  '5Rating': { symbols: '▁▂▄▆█', colors: [BLUE] },
  '5Quarters': { symbols: '○◔◑◕●', colors: [BLACK] },
  '5Boxes': { symbols: '▁▂▄▆█', colors: [BLUE] },
};

/** Returns undefined for the set "NoIcons". */
export function findIcon(setName: string, iconIndex: number): CellIcon | undefined {
  const iconSet = ICON_SETS[setName];
  return (
    iconSet && {
      symbol: iconSet.symbols.charAt(iconIndex),
      color: iconSet.colors.at(iconIndex) ?? iconSet.colors[0],
    }
  );
}
