import { computeCheckDigit, scaleRounded, type Item } from '@muselet/domain';
import { buildItem } from '@muselet/domain/testing';
import type { Random } from './random';

type DemoRow = [
  name: string,
  producer: string,
  vintage: number | null,
  priceCents: number,
  stockQty: number,
  volumeMl?: number,
];

// The producers, prices and barcodes are invented.
const DEMO_CATEGORIES: { fields: Partial<Item>; rows: DemoRow[] }[] = [
  {
    fields: { category: 'Rouges', wineColor: 'red' },
    rows: [
      ['Morgon Côte du Py', 'Dom. des Roches', 2022, 1850, 24],
      ['Côtes-du-Rhône', 'Cave des Dentelles', 2021, 890, 72],
      ['Saint-Joseph', 'Dom. du Belvédère', 2021, 2600, 14],
      ['Chinon Les Graviers', 'Dom. de la Vienne', 2021, 1400, 36],
      ['Crozes-Hermitage', 'Dom. des Galets', 2022, 2150, 22],
      ['Pic Saint-Loup', 'Mas de la Garrigue', 2023, 1650, 30],
      ['Fleurie', 'Dom. des Roches', 2023, 1590, 18],
      ['Saint-Émilion Grand Cru', 'Château Haut-Tertre', 2018, 3800, 12],
      ['Cahors Malbec', 'Clos des Causses', 2020, 1250, 27],
      ['Morgon Côte du Py', 'Dom. des Roches', 2023, 1900, 48],
      ['Mercurey', 'Dom. du Vieux Puits', 2021, 2900, 4],
      ['Gigondas', 'Cave des Dentelles', 2020, 2700, 16],
      ['Brouilly', 'Dom. de la Chapelle Bleue', 2023, 2900, 8, 1500],
      ['Châteauneuf-du-Pape', 'Clos des Trois Cyprès', 2019, 4800, 9],
      ['Pauillac', 'Château Bel-Estuaire', 2016, 6200, 7],
      ['Côte-Rôtie', 'Dom. du Belvédère', 2020, 6500, 2],
    ],
  },
  {
    fields: { category: 'Blancs', wineColor: 'white' },
    rows: [
      ['Sancerre Les Caillottes', 'Cave du Coteau', 2023, 2200, 3],
      ['Mâcon-Villages', 'Dom. du Vieux Puits', 2023, 1190, 54],
      ['Chablis Vieilles Vignes', 'Clos du Serein', 2022, 2450, 20],
      ['Muscadet sur Lie', 'Dom. de la Maine', 2023, 950, 40],
      ['Riesling', 'Maison des Cigognes', 2022, 1450, 25],
      ['Saint-Véran', 'Dom. du Vieux Puits', 2022, 1750, 19],
      ['Apremont', 'Cellier du Granier', 2024, 990, 33],
      ['Vouvray Demi-Sec', 'Clos du Tuffeau', 2021, 1550, 15],
      ['Condrieu', 'Dom. du Belvédère', 2022, 4600, 8],
      ['Sauternes', 'Château des Brumes', 2017, 1950, 11, 375],
      ['Meursault', 'Dom. des Murgers', 2021, 6900, 0],
    ],
  },
  {
    fields: { category: 'Rosés', wineColor: 'rose' },
    rows: [
      ['Côtes de Provence', 'Mas des Restanques', 2024, 1290, 44],
      ['Bandol Rosé', 'Mas des Restanques', 2024, 1950, 31],
      ['Tavel', 'Prieuré des Sables', 2023, 1600, 5],
      ['Cœur de Grenache', 'Mas de la Garrigue', 2024, 850, 38],
      ['Patrimonio Rosé', 'Clos du Maquis', 2024, 1700, 12],
    ],
  },
  {
    fields: { category: 'Bulles', wineColor: 'sparkling' },
    rows: [
      ['Champagne Brut', 'Maison Aubry-Noël', null, 3900, 18],
      ['Crémant du Jura', 'Cellier des Reculées', null, 1490, 42],
      ['Cerdon', 'Caveau du Bugey', null, 1150, 26],
      ['Clairette de Die', 'Cave du Vercors', null, 1050, 21],
      ['Champagne Rosé', 'Maison Aubry-Noël', null, 4600, 10],
      ['Champagne Blanc de Blancs', 'Maison Aubry-Noël', 2018, 5800, 9],
    ],
  },
  {
    fields: { category: 'Bières', type: 'beer', wineColor: null, volumeMl: 330 },
    rows: [
      ['IPA des Canuts', 'Brasserie du Plateau', null, 420, 96],
      ['Blonde des Pentes', 'Brasserie du Plateau', null, 360, 120],
      ['Triple d’Abbaye', 'Brasserie des Monts', null, 790, 28, 750],
      ['Blanche aux Agrumes', 'Brasserie du Plateau', null, 380, 64],
      ['Ambrée de Garde', 'Brasserie des Monts', null, 390, 52],
      ['Stout Cacao', 'Brasserie des Monts', null, 480, 30],
      ['Pale Ale sans Alcool', 'Brasserie du Plateau', null, 350, 24],
    ],
  },
  {
    fields: { category: 'Spiritueux', type: 'spirit', wineColor: null, volumeMl: 700, reorderLevel: 2 },
    rows: [
      ['Gin des Alpes', 'Distillerie du Granier', null, 4200, 9],
      ['Rhum Vieux Agricole', 'Habitation des Mornes', null, 4900, 7],
      ['Bas-Armagnac 10 ans', 'Dom. de Lartigole', null, 5400, 0],
      ['Whisky Single Malt', 'Distillerie des Monts', null, 5900, 6],
      ['Pastis Artisanal', 'Distillerie du Port', null, 2900, 12],
      ['Crème de Cassis', 'Maison des Murgers', null, 1650, 14, 500],
      ['Calvados Pays d’Auge', 'Ferme des Pommiers', null, 4400, 5],
    ],
  },
  {
    fields: { category: 'Épicerie', type: 'other', wineColor: null, volumeMl: null, vatRate: 5.5 },
    rows: [
      ['Saucisson Sec', 'Salaisons des Monts', null, 790, 32],
      ['Terrine de Campagne', 'Conserverie du Pilat', null, 650, 26],
      ['Tapenade Noire', 'Moulin des Restanques', null, 590, 18],
      ['Rillettes de Canard', 'Conserverie du Pilat', null, 720, 15],
      ['Pralines Roses', 'Confiserie des Pentes', null, 690, 22],
      ['Jus de Raisin', 'Dom. des Roches', null, 490, 20, 1000],
    ],
  },
];

/** Returns an EAN-13 in the range that GS1 reserves for in-store use. */
export function buildInStoreBarcode(serialNumber: number): string {
  const digits = `200${String(serialNumber).padStart(9, '0')}`;
  return `${digits}${computeCheckDigit(digits)}`;
}

/** Returns the demo's stocked items, most popular first. `stockQty` is the stock that the seed ends with. */
export function buildDemoItems(random: Random): Item[] {
  const names = DEMO_CATEGORIES.flatMap(({ rows }) => rows.map(([name]) => name));
  return DEMO_CATEGORIES.flatMap(({ fields, rows }) =>
    rows.map(([name, producer, vintage, basePriceCents, stockQty, volumeMl], index) => ({
      rank: index / rows.length,
      item: buildItem({
        reorderLevel: 6,
        ...fields,
        ...(volumeMl !== undefined && { volumeMl }),
        name,
        producer,
        vintage,
        basePriceCents,
        stockQty,
        costCents: scaleRounded(basePriceCents, random.nextInteger(46, 58), 100),
        // The vintages of one wine share a barcode.
        barcode: buildInStoreBarcode(names.indexOf(name) + 1),
      }),
    })),
  )
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}

export function buildOpenPriceItems(): Item[] {
  const fields: Partial<Item> = {
    type: 'other',
    wineColor: null,
    vintage: null,
    volumeMl: null,
    category: 'Services',
    hasOpenPrice: true,
    basePriceCents: 0,
    costCents: 0,
  };
  return ['Coffret cadeau', 'Livraison'].map((name) => buildItem({ ...fields, name }));
}
