import type { Item } from '@muselet/domain';

/** A drawing in a 40 × 100 box. The parts are separate paths, so it needs no clip path. */
export interface BottleDesign {
  background: string;
  glassColor: string;
  capColor: string;
  bodyPath: string;
  capPath: string;
  /** The left edge of the body at the label. */
  inset: number;
}

const BURGUNDY_SHAPE = {
  bodyPath: 'M16.5 17h7v4c0 14 10.5 20 10.5 36v39a3 3 0 0 1-3 3H9a3 3 0 0 1-3-3V57c0-16 10.5-22 10.5-36z',
  capPath: 'M16.5 2h7v16h-7z',
  inset: 6,
};

export const BOTTLE_LABEL_COLORS = { paper: '#FFFCF5', ink: '#3A2A2A' };

export const BOTTLE_DESIGNS = {
  red: {
    background: '#F8E9ED',
    glassColor: '#3E1022',
    capColor: '#A32648',
    bodyPath: 'M16.5 19h7v9c0 6 9.5 6 9.5 17v51a3 3 0 0 1-3 3H10a3 3 0 0 1-3-3V45c0-11 9.5-11 9.5-17z',
    capPath: 'M16.5 2h7v18h-7z',
    inset: 7,
  },
  white: { background: '#F5F5DF', glassColor: '#B5B457', capColor: '#55673A', ...BURGUNDY_SHAPE },
  rose: { background: '#FDEDE9', glassColor: '#F0A396', capColor: '#FFFFFF', ...BURGUNDY_SHAPE },
  sparkling: {
    background: '#FAF2DC',
    glassColor: '#21382B',
    capColor: '#D4A94A',
    bodyPath: 'M27.7 33.8C31 40.5 35 47.7 35 59v36a4 4 0 0 1-4 4H9a4 4 0 0 1-4-4V59c0-11.3 4-18.5 7.3-25.2z',
    capPath: 'M15.5 4q0-3 4.5-3t4.5 3v4l-1 2v9c0 6 1.9 10.6 4.3 15H12.2c2.4-4.4 4.3-9 4.3-15v-9l-1-2z',
    inset: 5,
  },
  beer: {
    background: '#FCEEDA',
    glassColor: '#7C4210',
    capColor: '#D9A441',
    bodyPath: 'M16.3 25h7.4L25 44c.5 6 6 8 6 15v37a3 3 0 0 1-3 3H12a3 3 0 0 1-3-3V59c0-7 5.5-9 6-15z',
    capPath: 'M16.5 22h7l.3 4h-7.6z',
    inset: 9,
  },
  spirit: {
    background: '#EFEAE4',
    glassColor: '#B9661B',
    capColor: '#2B2320',
    bodyPath: 'M15.5 25h9v7c0 5 12.5 4 12.5 13v50a4 4 0 0 1-4 4H7a4 4 0 0 1-4-4V45c0-9 12.5-8 12.5-13z',
    capPath: 'M15.5 14h9v12h-9z',
    inset: 3,
  },
  other: {
    background: '#EAF0E6',
    glassColor: '#A5673F',
    capColor: '#55673A',
    bodyPath: 'M6 41h28v2c3 1 5 3 5 7v44a5 5 0 0 1-5 5H6a5 5 0 0 1-5-5V50c0-4 2-6 5-7z',
    capPath: 'M6 32h28a2 2 0 0 1 2 2v8H4v-8a2 2 0 0 1 2-2z',
    inset: 1,
  },
} satisfies Record<string, BottleDesign>;

export function getBottleDesign({ type, wineColor }: Pick<Item, 'type' | 'wineColor'>): BottleDesign {
  return BOTTLE_DESIGNS[type === 'wine' ? (wineColor ?? 'red') : type];
}
